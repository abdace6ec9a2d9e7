import { View, type ViewProps } from 'react-native';

import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { IconName } from '@/lib/catalog/tool';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { RadioTouchable } from './RadioTouchable';

/** The part of the touch target above and below the visible pill. */
export const CHIP_INSET = 6;

type ChipProps = Pick<ViewProps, 'onLayout'> & {
  label: string;
  icon?: IconName;
  isSelected: boolean;
  /** Takes a share of the row's free width in place of padding. */
  isStretched?: boolean;
  onPress: () => void;
};

export function Chip({ label, icon, isSelected, isStretched, ...touchableProps }: ChipProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const color = isSelected ? 'onPrimary' : 'secondaryText';
  return (
    <RadioTouchable
      {...touchableProps}
      label={label}
      isSelected={isSelected}
      style={[styles.target, isStretched && styles.stretchedTarget]}
    >
      <View
        style={[
          styles.pill,
          isStretched && styles.stretchedPill,
          isSelected && styles.selectedPill,
        ]}
      >
        {icon && <Icon name={icon} size={16} color={colors[color]} />}
        <AppText variant="strong" color={color}>
          {label}
        </AppText>
      </View>
    </RadioTouchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minWidth: TOUCH_TARGET_SIZE, paddingVertical: CHIP_INSET },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET_SIZE - 2 * CHIP_INSET,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  stretchedTarget: { flexGrow: 1 },
  stretchedPill: { paddingHorizontal: SPACING.sm },
  selectedPill: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
