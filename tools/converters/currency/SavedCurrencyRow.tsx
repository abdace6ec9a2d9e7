import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useAppTheme } from '@/hooks/useAppTheme';

type SavedCurrencyRowProps = {
  name: string;
  amountText: string;
  onSelect: () => void;
  onRemove: () => void;
};

export function SavedCurrencyRow({ name, amountText, onSelect, onRemove }: SavedCurrencyRowProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <Touchable
        label={`${name}: ${amountText}`}
        accessibilityHint="Converts to this currency"
        onPress={onSelect}
        style={styles.content}
      >
        <AppText variant="value">{amountText}</AppText>
        <AppText variant="caption" color="secondaryText">
          {name}
        </AppText>
      </Touchable>
      <IconButton
        icon="close-outline"
        label={`Remove ${name}`}
        color={colors.secondaryText}
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  content: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
}));
