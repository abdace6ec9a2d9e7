import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenScrollView } from '@/components/ScreenScrollView';
import { RADII, SPACING } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

type ToolColumnProps = {
  /** Shown while the column is scrolled beyond `primaryValueOffset`. */
  resultBar: ReactNode;
  primaryValueOffset: number;
  children: ReactNode;
};

/** A scrolling column of a ToolLayout. */
export function ToolColumn({ resultBar, primaryValueOffset, children }: ToolColumnProps) {
  const { isWide } = useWindowLayout();
  const [isResultHidden, setIsResultHidden] = useState(false);
  return (
    <View style={styles.column}>
      <ScreenScrollView
        onScroll={({ nativeEvent }) =>
          setIsResultHidden(nativeEvent.contentOffset.y > primaryValueOffset)
        }
      >
        {children}
      </ScreenScrollView>
      {isResultHidden && <View style={[styles.bar, isWide && styles.insetBar]}>{resultBar}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  bar: { position: 'absolute', top: 0, left: 0, right: 0 },
  insetBar: {
    marginHorizontal: SPACING.lg,
    borderBottomLeftRadius: RADII.lg,
    borderBottomRightRadius: RADII.lg,
    overflow: 'hidden',
  },
});
