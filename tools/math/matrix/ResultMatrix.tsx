import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ON_GRADIENT, SPACING } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { Matrix } from '@/lib/matrix/matrix';

const MAX_LARGE_TEXT_DIMENSION = 3;

/** A matrix in brackets for the result panel. It scrolls sideways when it is wider than the panel. */
export function ResultMatrix({ cells }: { cells: Matrix<string> }) {
  const { width, onLayout } = useLayoutSize();
  const [contentWidth, setContentWidth] = useState(0);
  const isOverflowing = contentWidth - width > SPACING.lg;
  const isLarge = Math.max(cells.length, cells[0].length) <= MAX_LARGE_TEXT_DIMENSION;
  return (
    <>
      <ScrollView
        onLayout={onLayout}
        onContentSizeChange={(newWidth) => setContentWidth(newWidth)}
        horizontal
        persistentScrollbar
        indicatorStyle="white"
        style={styles.scrollView}
        contentContainerStyle={styles.matrix}
      >
        <View style={[styles.bracket, styles.leftBracket]} />
        {cells[0].map((_, columnIndex) => (
          <View key={columnIndex} style={[styles.column, isLarge && styles.largeColumn]}>
            {cells.map((row, rowIndex) => (
              <AppText key={rowIndex} variant={isLarge ? 'title' : 'strong'} color="onGradient">
                {row[columnIndex]}
              </AppText>
            ))}
          </View>
        ))}
        <View style={[styles.bracket, styles.rightBracket]} />
      </ScrollView>
      {isOverflowing && (
        <AppText variant="caption" color="onGradient">
          Swipe sideways to see every column
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A number clipped inside the panel's padding would look complete, so it scrolls to the edges.
  scrollView: { marginHorizontal: -SPACING.lg },
  matrix: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  column: {
    alignItems: 'flex-end',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  largeColumn: { paddingHorizontal: SPACING.md },
  bracket: { width: SPACING.sm, borderWidth: 2, borderColor: ON_GRADIENT.text },
  leftBracket: { borderRightWidth: 0 },
  rightBracket: { borderLeftWidth: 0 },
});
