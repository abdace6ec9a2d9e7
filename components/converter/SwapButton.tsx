import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useAppTheme } from '@/hooks/useAppTheme';

/** A round button on the line that divides the two sides of a converter. */
export function SwapButton({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <View style={styles.line} />
      <Touchable label="Swap" onPress={onPress} style={styles.button}>
        <Icon name="swap-vertical" size={22} color={colors.onPrimary} />
      </Touchable>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.md,
    marginBottom: SPACING.xs,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
