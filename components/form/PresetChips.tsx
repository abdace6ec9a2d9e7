import { StyleSheet, View } from 'react-native';

import { Chip, CHIP_INSET } from '@/components/Chip';
import type { SelectionProps } from '@/components/option';
import { useWindowLayout } from '@/hooks/useWindowLayout';

type PresetChipsProps<Value extends string> = SelectionProps<Value> & { isStretched?: boolean };

/** Chips that wrap, so that all of them are visible. */
export function PresetChips<Value extends string>({
  label,
  options,
  value,
  isStretched = true,
  onChange,
}: PresetChipsProps<Value>) {
  const { hasLargeFont } = useWindowLayout();
  if (options.length === 0) return null;
  return (
    <View role="radiogroup" aria-label={`${label} options`} style={styles.row}>
      {options.map((option) => (
        <Chip
          key={option.value}
          // Large text wraps the row, and a stretched chip would fill the last line alone.
          isStretched={isStretched && !hasLargeFont}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginTop: -4,
    marginBottom: -CHIP_INSET,
  },
});
