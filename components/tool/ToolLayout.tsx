import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { ScreenScrollView } from '@/components/ScreenScrollView';
import { RADII, SPACING } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useWindowLayout } from '@/hooks/useWindowLayout';

const PANEL_VALUE_OFFSET = 80;

type ToolLayoutProps = {
  header: ReactNode;
  resultPanel: ReactNode;
  /** Shown while the primary value is scrolled out of view. */
  resultBar: ReactNode;
  /** The distance from the end of `header` to the primary value. The default is a ResultPanel's. */
  primaryValueOffset?: number;
  inputs: ReactNode;
  details: ReactNode;
  /** Fixed above the scrolling content. */
  banner?: ReactNode;
};

/** Arranges a tool in one column, or with inputs and results side by side on a wide screen. */
export function ToolLayout({
  header,
  resultPanel,
  resultBar,
  primaryValueOffset = PANEL_VALUE_OFFSET,
  inputs,
  details,
  banner,
}: ToolLayoutProps) {
  const { isWide, isShort } = useWindowLayout();
  const { height: headerHeight, onLayout } = useLayoutSize();
  const [isResultHidden, setIsResultHidden] = useState(false);

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    setIsResultHidden(nativeEvent.contentOffset.y > headerHeight + primaryValueOffset);
  }

  // In a short window, a bar over the inputs would cover the one field above the keyboard.
  const hasRoomForBar = isWide || !isShort;

  return (
    <>
      {banner && <View style={[styles.banner, isShort && styles.shortBanner]}>{banner}</View>}
      <View style={styles.column}>
        <ScreenScrollView onScroll={trackScroll}>
          {header && <View onLayout={onLayout}>{header}</View>}
          {/* `inputs` has the same parent in both arrangements, so a rotation keeps the focus. */}
          <View style={[styles.stack, isWide && styles.row]}>
            <View style={[styles.stack, isWide && styles.column]}>
              {!isWide && resultPanel}
              {inputs}
            </View>
            <View style={[styles.stack, isWide && styles.column]}>
              {isWide && resultPanel}
              {details}
            </View>
          </View>
        </ScreenScrollView>
        {isResultHidden && hasRoomForBar && (
          <View style={[styles.bar, isWide && styles.resultColumnBar]}>{resultBar}</View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  shortBanner: { paddingTop: SPACING.xs, paddingBottom: 0 },
  stack: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
  bar: { position: 'absolute', top: 0, left: 0, right: 0 },
  resultColumnBar: {
    left: '50%',
    right: SPACING.lg,
    marginLeft: SPACING.md / 2,
    borderBottomLeftRadius: RADII.lg,
    borderBottomRightRadius: RADII.lg,
    overflow: 'hidden',
  },
});
