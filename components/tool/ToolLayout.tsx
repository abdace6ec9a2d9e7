import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { ScreenScrollView } from '@/components/ScreenScrollView';
import { RADII, SPACING } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useWindowLayout } from '@/hooks/useWindowLayout';

/** The distance from the end of the header slot to the middle of the panel's primary value. */
const PRIMARY_VALUE_OFFSET = 80;

type ToolLayoutProps = {
  header: ReactNode;
  resultPanel: ReactNode;
  /** Shown while the primary value of the result panel is scrolled out of view. */
  resultBar: ReactNode;
  inputs: ReactNode;
  details: ReactNode;
  /** Fixed above the scrolling content. A short window has no room there and shows it with the result. */
  banner?: ReactNode;
};

/** Arranges a tool in one column, or with inputs and results side by side on a wide screen. */
export function ToolLayout({
  header,
  resultPanel,
  resultBar,
  inputs,
  details,
  banner,
}: ToolLayoutProps) {
  const { isWide, isShort } = useWindowLayout();
  const { height: headerHeight, onLayout } = useLayoutSize();
  const [isResultHidden, setIsResultHidden] = useState(false);

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    setIsResultHidden(nativeEvent.contentOffset.y > headerHeight + PRIMARY_VALUE_OFFSET);
  }

  const result = (
    <>
      {isShort && banner}
      {resultPanel}
    </>
  );
  // In a short window, a bar over the inputs would cover the one field above the keyboard.
  const hasRoomForBar = isWide || !isShort;

  return (
    <>
      {!isShort && banner && <View style={styles.banner}>{banner}</View>}
      <View style={styles.column}>
        <ScreenScrollView onScroll={trackScroll}>
          {header && <View onLayout={onLayout}>{header}</View>}
          {/* `inputs` has the same parent in both arrangements, so a rotation keeps the focus. */}
          <View style={[styles.stack, isWide && styles.row]}>
            <View style={[styles.stack, isWide && styles.column]}>
              {!isWide && result}
              {inputs}
            </View>
            <View style={[styles.stack, isWide && styles.column]}>
              {isWide && result}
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
