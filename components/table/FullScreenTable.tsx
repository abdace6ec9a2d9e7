import { useRef } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';

import { AppModal } from '@/components/AppModal';
import { HeaderButton } from '@/components/HeaderButton';
import { ScreenLayout } from '@/components/ScreenLayout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { createRange } from '@/lib/createRange';

import { CopyTableButton } from './CopyTableButton';
import type { Table } from './table';
import { getRowHeight, TableRow } from './TableRow';
import { TableScrollView } from './TableScrollView';
import { useColumnWidths } from './useColumnWidths';

/** Column widths come from this many rows, spread evenly from the first to the last. */
const SAMPLE_ROW_COUNT = 25;

export function FullScreenTable({ table, onClose }: { table: Table; onClose: () => void }) {
  const { title, columns, rowCount, formatRow, highlightedRowIndex } = table;
  const { colors } = useAppTheme();
  const formatter = useNumberFormatter();
  const sampleRows = createRange(SAMPLE_ROW_COUNT).map((sampleIndex) =>
    formatRow(Math.round((sampleIndex * (rowCount - 1)) / (SAMPLE_ROW_COUNT - 1)), formatter),
  );
  const layout = { columns, columnWidths: useColumnWidths(columns, sampleRows) };
  const listRef = useRef<FlatList<number>>(null);
  const rowHeight = getRowHeight(useWindowDimensions().fontScale);

  function scrollToHighlightedRow() {
    if (
      highlightedRowIndex === undefined ||
      highlightedRowIndex < 0 ||
      highlightedRowIndex >= rowCount
    ) {
      return;
    }
    listRef.current?.scrollToIndex({
      index: highlightedRowIndex,
      viewPosition: 0.5,
      animated: false,
    });
  }

  return (
    <AppModal onClose={onClose}>
      <ScreenLayout
        title={title}
        hasTabBar={false}
        headerLeft={<HeaderButton icon="close" label="Close" onPress={onClose} />}
        headerRight={<CopyTableButton table={table} />}
      >
        <TableScrollView>
          <TableRow {...layout} />
          <FlatList
            ref={listRef}
            testID="full-table"
            data={createRange(rowCount)}
            keyExtractor={String}
            initialNumToRender={24}
            windowSize={7}
            getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
            onLayout={scrollToHighlightedRow}
            style={{ backgroundColor: colors.card }}
            renderItem={({ index }) => (
              <TableRow
                {...layout}
                cells={formatRow(index, formatter)}
                isHighlighted={index === highlightedRowIndex}
              />
            )}
          />
        </TableScrollView>
      </ScreenLayout>
    </AppModal>
  );
}
