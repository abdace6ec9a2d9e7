import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { ON_GRADIENT, RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { CalculatorText } from './CalculatorText';
import { FIELD_PADDING } from './expressionLayout';

const MAX_LARGE_TEXT_LENGTH = 17;

type ResultLineProps = {
  /** The preview, the fraction or all digits of the value. */
  text: string | null;
  isRounded: boolean;
  isExpanded: boolean;
  onToggle: () => void;
};

/** The bottom row of the display. For a rounded value it is a button that shows all digits. */
export function ResultLine({ text, isRounded, isExpanded, onToggle }: ResultLineProps) {
  const textElement = text && (
    <CalculatorText
      testID="calculator-result-line"
      style={[styles.text, text.length > MAX_LARGE_TEXT_LENGTH && styles.longText]}
    >
      {text}
    </CalculatorText>
  );
  if (!isRounded) return <View style={styles.row}>{textElement}</View>;

  return (
    <Touchable
      label={text ? `${text}. All digits` : 'All digits'}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={styles.row}
    >
      {!isExpanded && (
        <View style={styles.expandIcon}>
          <Icon name="ellipsis-horizontal" size={16} color={ON_GRADIENT.text} />
        </View>
      )}
      {textElement}
    </Touchable>
  );
}

export function ErrorLine({ message }: { message: string }) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <View style={[styles.error, { backgroundColor: colors.errorContainer }]}>
        <CalculatorText variant="strong" color="error">
          {message}
        </CalculatorText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingRight: FIELD_PADDING,
  },
  expandIcon: {
    marginRight: 'auto',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: ON_GRADIENT.border,
  },
  text: { flexShrink: 1, minWidth: 0, fontSize: 22, textAlign: 'right', opacity: 0.85 },
  longText: { fontSize: 13, lineHeight: 18 },
  error: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.md,
  },
});
