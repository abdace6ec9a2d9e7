import { View } from 'react-native';

import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { AppText } from './AppText';
import type { SelectionProps } from './option';
import { RadioTouchable } from './RadioTouchable';

/** A choice among a few short options. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  const styles = useStyles();
  const { hasLargeFont } = useWindowLayout();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, hasLargeFont && styles.wrappingTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioTouchable
            key={option.value}
            label={option.label}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="strong"
                color={isSelected ? 'onPrimary' : 'secondaryText'}
                style={styles.text}
              >
                {option.label}
              </AppText>
            </View>
          </RadioTouchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inputBackground,
  },
  wrappingTrack: { flexWrap: 'wrap', borderRadius: RADII.xl },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: TOUCH_TARGET_SIZE,
    padding: SPACING.xs,
  },
  segment: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE - 2 * SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.inputBackground,
  },
  selectedSegment: { backgroundColor: colors.primary },
  text: { textAlign: 'center' },
}));
