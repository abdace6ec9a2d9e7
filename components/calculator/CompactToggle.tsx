import { StyleSheet, View } from 'react-native';

import type { SelectionProps } from '@/components/option';
import { RadioTouchable } from '@/components/RadioTouchable';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';

import { CalculatorText } from './CalculatorText';

type CompactToggleProps<Value extends string> = SelectionProps<Value> & {
  colors: { track: string; accent: string; onAccent: string };
};

/** A segmented control that is drawn smaller than its touch targets, for the header and the display. */
export function CompactToggle<Value extends string>({
  label,
  options,
  value,
  colors,
  onChange,
}: CompactToggleProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.toggle}>
      <View style={[styles.track, { backgroundColor: colors.track }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        const backgroundColor = isSelected ? colors.accent : 'transparent';
        const color = isSelected ? colors.onAccent : colors.accent;
        return (
          <RadioTouchable
            key={option.value}
            label={option.label}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, { backgroundColor }]}>
              <CalculatorText style={[styles.text, { color }]}>{option.label}</CalculatorText>
            </View>
          </RadioTouchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', height: TOUCH_TARGET_SIZE },
  track: {
    position: 'absolute',
    top: SPACING.sm,
    bottom: SPACING.sm,
    width: '100%',
    borderRadius: RADII.pill,
  },
  target: { minWidth: TOUCH_TARGET_SIZE, paddingVertical: SPACING.sm },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  text: { fontSize: 13 },
});
