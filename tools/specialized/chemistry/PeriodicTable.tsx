import { useEffect, useRef, useState } from 'react';
import { Animated, ScrollView, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { ChemicalElement } from '@/lib/chemistry/elements';
import { getTablePosition } from '@/lib/chemistry/tablePosition';

import { ElementGrid } from './ElementGrid';
import { GroupAxis, PeriodAxis } from './TableAxes';
import { useTableLayout } from './useTableLayout';

/** Where the highlighted cell is scrolled to: near the top, which the keyboard does not cover. */
const HIGHLIGHT_INSET = { left: 120, top: 32 };

type PeriodicTableProps = {
  /** Outlined and scrolled into view. */
  highlightedElement?: ChemicalElement;
  /** Must keep its identity between renders, or every cell renders again. */
  onSelect: (element: ChemicalElement) => void;
};

/**
 * A ScrollView has one axis on Android, so a horizontal one is nested in a vertical one. Both need
 * `keyboardShouldPersistTaps`: either would otherwise take the first tap to close the keyboard.
 */
export function PeriodicTable({ highlightedElement, onSelect }: PeriodicTableProps) {
  const styles = useStyles();
  const { getCellFrame, gridSize } = useTableLayout();
  const verticalScrollRef = useRef<ScrollView>(null);
  const horizontalScrollRef = useRef<ScrollView>(null);
  const [scrollX] = useState(() => new Animated.Value(0));

  const highlightFrame = highlightedElement && getCellFrame(getTablePosition(highlightedElement));
  const { left, top } = highlightFrame ?? {};

  useEffect(() => {
    if (left === undefined || top === undefined) return;
    horizontalScrollRef.current?.scrollTo({ x: Math.max(left - HIGHLIGHT_INSET.left, 0) });
    verticalScrollRef.current?.scrollTo({ y: Math.max(top - HIGHLIGHT_INSET.top, 0) });
  }, [left, top]);

  return (
    <View style={styles.table}>
      <GroupAxis scrollX={scrollX} />
      <ScrollView
        ref={verticalScrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <PeriodAxis />
        <Animated.ScrollView
          ref={horizontalScrollRef}
          horizontal
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
            useNativeDriver: true,
          })}
        >
          <View testID="periodic-table" style={gridSize}>
            <ElementGrid onSelect={onSelect} />
            {highlightFrame && <View style={[styles.highlight, highlightFrame]} />}
          </View>
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The opaque background keeps the legend's contrast above the screen's accent circles.
  table: {
    flex: 1,
    marginTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { flexDirection: 'row' },
  highlight: {
    borderRadius: RADII.sm,
    borderWidth: 3,
    borderColor: colors.text,
    pointerEvents: 'none',
  },
}));
