import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SPACING } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';

/** Stretches rows to the available width, and scrolls sideways when they need more. */
export function TableScrollView({ children }: { children: ReactNode }) {
  const { width, onLayout } = useLayoutSize();
  const [contentWidth, setContentWidth] = useState(0);
  // An overflow within the padding of a row hides no text.
  const hasHiddenText = width > 0 && contentWidth > width + SPACING.md;

  return (
    <>
      {hasHiddenText && (
        <View aria-hidden style={styles.hint}>
          <AppText variant="caption" color="secondaryText">
            Swipe for more columns
          </AppText>
          <Icon name="arrow-forward" size={14} />
        </View>
      )}
      <ScrollView
        horizontal
        persistentScrollbar
        contentContainerStyle={styles.stretched}
        onLayout={onLayout}
        onContentSizeChange={(newWidth) => setContentWidth(newWidth)}
      >
        <View style={styles.stretched}>{children}</View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  stretched: { flexGrow: 1 },
});
