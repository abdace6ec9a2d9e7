import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { ScreenScrollView } from '@/components/ScreenScrollView';
import { BREAKPOINTS, SPACING } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';

/** The distance from the end of the header slot to the middle of the panel's primary value. */
const PRIMARY_VALUE_OFFSET = 80;

type ToolLayoutProps = {
  header: ReactNode;
  resultPanel: ReactNode;
  /** Shown while the primary value of the result panel is scrolled out of view. */
  resultBar: ReactNode;
  inputs: ReactNode;
  details: ReactNode;
  /** Fixed above the scrolling content, where the keyboard cannot cover it. */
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
  const isWide = useWindowDimensions().width >= BREAKPOINTS.medium;
  const { height: headerHeight, onLayout } = useLayoutSize();
  const [isResultHidden, setIsResultHidden] = useState(false);

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    setIsResultHidden(nativeEvent.contentOffset.y > headerHeight + PRIMARY_VALUE_OFFSET);
  }

  return (
    <>
      {banner && <View style={styles.banner}>{banner}</View>}
      <View style={styles.column}>
        <ScreenScrollView onScroll={trackScroll}>
          {header && <View onLayout={onLayout}>{header}</View>}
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
        {isResultHidden && resultBar}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  stack: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
