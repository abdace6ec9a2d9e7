import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { ToolColumn } from './ToolColumn';

const PANEL_VALUE_OFFSET = 80;

type ToolLayoutProps = {
  header?: ReactNode;
  /** Without a panel, the primary value is part of `inputs`. */
  resultPanel?: ReactNode;
  /** Shown while the primary value is scrolled out of view. */
  resultBar: ReactNode;
  /** The distance from the end of `header` to the primary value. The default is a ResultPanel's. */
  primaryValueOffset?: number;
  inputs: ReactNode;
  details: ReactNode;
  /** "How it's calculated". On a wide screen it ends the shorter column. */
  method: ReactNode;
  /** Fixed above the scrolling content. */
  banner?: ReactNode;
};

/** Arranges a tool in one column, or on a wide screen in two columns that scroll separately. */
export function ToolLayout({
  header,
  resultPanel,
  resultBar,
  primaryValueOffset = PANEL_VALUE_OFFSET,
  inputs,
  details,
  method,
  banner,
}: ToolLayoutProps) {
  const { isWide, isShort } = useWindowLayout();
  const headerSize = useLayoutSize();
  const firstColumnSize = useLayoutSize();
  const secondColumnSize = useLayoutSize();
  const isValueInSecondColumn = isWide && resultPanel !== undefined;
  const isMethodInSecondColumn = isWide && secondColumnSize.height <= firstColumnSize.height;

  return (
    <>
      {banner && <View style={[styles.banner, isShort && styles.shortBanner]}>{banner}</View>}
      <View style={styles.columns}>
        <ToolColumn
          // In a short window, the bar would cover the one field above the keyboard.
          resultBar={!isValueInSecondColumn && !isShort && resultBar}
          primaryValueOffset={headerSize.height + primaryValueOffset}
        >
          <View onLayout={firstColumnSize.onLayout} style={styles.stack}>
            {header && <View onLayout={headerSize.onLayout}>{header}</View>}
            {!isWide && resultPanel}
            {/* `inputs` has the same parent in both arrangements, so a rotation keeps the focus. */}
            {inputs}
            {!isWide && details}
          </View>
          {!isMethodInSecondColumn && method}
        </ToolColumn>
        {isWide && (
          <ToolColumn
            resultBar={isValueInSecondColumn && resultBar}
            primaryValueOffset={primaryValueOffset}
          >
            <View onLayout={secondColumnSize.onLayout} style={styles.stack}>
              {resultPanel}
              {details}
            </View>
            {isMethodInSecondColumn && method}
          </ToolColumn>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  shortBanner: { paddingTop: SPACING.xs, paddingBottom: 0 },
  stack: { gap: SPACING.md },
  columns: { flex: 1, flexDirection: 'row' },
});
