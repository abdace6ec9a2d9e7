import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useAppTheme } from '@/hooks/useAppTheme';

type SwapButtonProps = { isAtEdge: boolean; onPress: () => void };

/** A round button on the line that divides the two sides of a converter, or at their right edge. */
export function SwapButton({ isAtEdge, onPress }: SwapButtonProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View style={isAtEdge ? styles.edge : styles.row}>
      {!isAtEdge && <View style={styles.line} />}
      <Touchable label="Swap" onPress={onPress} style={styles.button}>
        <Icon name="swap-vertical" size={22} color={colors.onPrimary} />
      </Touchable>
      {!isAtEdge && <View style={styles.line} />}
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
  edge: {
    position: 'absolute',
    top: TOUCH_TARGET_SIZE,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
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
