import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useFittingFontSize } from '@/hooks/useFittingFontSize';
import { convertSeparators } from '@/lib/number/numberFormat';
import { MAX_NUMBER_TEXT_LENGTH } from '@/lib/number/parseDecimal';
import { toggleSign } from '@/lib/number/toggleSign';
import { useAppSelector } from '@/store/hooks';
import { selectNumberFormat } from '@/store/settingsSlice';

import { TextBox, type TextBoxProps } from './TextBox';

const MIN_FONT_SIZE = 12;

type NumberInputProps = Omit<TextBoxProps, 'characterLimit'> & {
  /** Adds a ± button, because the iOS number pad has no minus key. */
  isSigned?: boolean;
  suffix?: string;
  /** The text shrinks from this size to fit the box. */
  maxFontSize?: number;
};

/** A number box. `value` and `onChangeText` use the dot format; the user sees their own format. */
export function NumberInput({
  value,
  onChangeText,
  isSigned = false,
  suffix,
  maxFontSize = 16,
  style,
  children,
  ...boxProps
}: NumberInputProps) {
  const numberFormat = useAppSelector(selectNumberFormat);
  const { fontSize, onLayout } = useFittingFontSize(value || (boxProps.placeholder ?? ''), {
    minSize: MIN_FONT_SIZE,
    maxSize: maxFontSize,
    horizontalPadding: SPACING.md,
  });
  return (
    <TextBox
      keyboardType="decimal-pad"
      {...boxProps}
      characterLimit={MAX_NUMBER_TEXT_LENGTH}
      value={convertSeparators(value, numberFormat)}
      onChangeText={(text) => onChangeText(convertSeparators(text, numberFormat))}
      onLayout={onLayout}
      style={[style, { fontSize }]}
    >
      {suffix !== undefined && (
        <AppText variant="strong" color="secondaryText" style={!isSigned && styles.suffix}>
          {suffix}
        </AppText>
      )}
      {isSigned && (
        <Touchable
          label={`Change sign of ${boxProps.label}`}
          onPress={() => onChangeText(toggleSign(value))}
          style={styles.signButton}
        >
          <AppText variant="title" color="primary">
            ±
          </AppText>
        </Touchable>
      )}
      {children}
    </TextBox>
  );
}

const styles = StyleSheet.create({
  suffix: { paddingRight: SPACING.md },
  signButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
