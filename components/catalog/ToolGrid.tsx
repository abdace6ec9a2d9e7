import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SectionHeading } from '@/components/SectionHeading';
import { BREAKPOINTS, SPACING } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { buildCatalogRows, type CatalogRow, type CatalogSection } from '@/lib/catalog/catalogRows';
import { formatCount } from '@/lib/text/formatCount';

import { ToolCard } from './ToolCard';

function getColumnCount(windowWidth: number): number {
  if (windowWidth >= BREAKPOINTS.large) return 4;
  return windowWidth >= BREAKPOINTS.medium ? 3 : 2;
}

type ToolGridProps = {
  header?: ReactElement;
  sections: readonly CatalogSection[];
  onOpenTool: (toolId: string) => void;
};

export function ToolGrid({ header, sections, onOpenTool }: ToolGridProps) {
  const { width } = useWindowDimensions();
  const { hasLargeFont } = useWindowLayout();
  const columnCount = getColumnCount(width) - (hasLargeFont ? 1 : 0);

  function renderRow({ item: row }: { item: CatalogRow }) {
    if (row.kind === 'heading') {
      return <SectionHeading title={row.title} detail={formatCount(row.toolCount, 'tool')} />;
    }
    return (
      <View style={styles.row}>
        {Array.from({ length: columnCount }, (_, columnIndex) => (
          <View key={columnIndex} style={styles.cell}>
            {columnIndex < row.tools.length && (
              <ToolCard tool={row.tools[columnIndex]} onOpen={onOpenTool} />
            )}
          </View>
        ))}
      </View>
    );
  }

  return (
    <FlatList
      data={buildCatalogRows(sections, columnCount)}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      initialNumToRender={8}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  header: { paddingTop: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md },
  cell: { flex: 1 },
});
