import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Chip, CHIP_INSET } from './Chip';
import type { SelectionProps } from './option';

/** The distance of the selected chip from the left edge, which keeps its predecessor in view. */
const SELECTED_CHIP_OFFSET = 96;

function scrollToChip(scrollView: ScrollView | null, chipX: number | undefined, animated: boolean) {
  if (chipX === undefined) return;
  scrollView?.scrollTo({ x: Math.max(0, chipX - SELECTED_CHIP_OFFSET), animated });
}

/** A scrolling choice of chips. It extends over its parent's horizontal padding of SPACING.lg. */
export function ChipRow<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const chipPositions = useRef(new Map<Value | undefined, number>());

  useEffect(() => {
    scrollToChip(scrollViewRef.current, chipPositions.current.get(value), true);
  }, [value]);

  function recordPosition(chipValue: Value, chipX: number) {
    chipPositions.current.set(chipValue, chipX);
    if (chipValue === value) scrollToChip(scrollViewRef.current, chipX, false);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={(event) => recordPosition(option.value, event.nativeEvent.layout.x)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.lg,
    marginVertical: -CHIP_INSET,
  },
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
