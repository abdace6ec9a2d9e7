import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { Card } from '@/components/Card';
import { Label } from '@/components/Label';
import { SPACING } from '@/constants/theme';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { useSheet } from '@/hooks/useSheet';
import { createRange } from '@/lib/createRange';
import { clampNumber } from '@/lib/number/clampNumber';

import { CopyTableButton } from './CopyTableButton';
import { FullScreenTable } from './FullScreenTable';
import type { Table } from './table';
import { TableRow } from './TableRow';
import { TableScrollView } from './TableScrollView';
import { useColumnWidths } from './useColumnWidths';

const MAX_INLINE_ROWS = 12;

/** Shows the first rows, or those around the highlighted one. `children` stand above the rows. */
export function TableCard({ children, ...table }: Table & { children?: ReactNode }) {
  const { title, columns, rowCount, formatRow, highlightedRowIndex } = table;
  const formatter = useNumberFormatter();
  const { isSheetOpen, openSheet, closeSheet } = useSheet();

  const inlineCount = Math.min(rowCount, MAX_INLINE_ROWS);
  const firstIndex = clampNumber(
    (highlightedRowIndex ?? 0) - MAX_INLINE_ROWS / 2,
    0,
    rowCount - inlineCount,
  );
  const rows = createRange(inlineCount, firstIndex).map((rowIndex) =>
    formatRow(rowIndex, formatter),
  );
  const layout = { columns, columnWidths: useColumnWidths(columns, rows) };

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Label role="heading" style={styles.title}>
          {title}
        </Label>
        <CopyTableButton table={table} />
      </View>
      {children && <View style={styles.controls}>{children}</View>}
      <TableScrollView>
        <TableRow {...layout} />
        {rows.map((cells, index) => (
          <TableRow
            key={index}
            {...layout}
            cells={cells}
            isHighlighted={firstIndex + index === highlightedRowIndex}
          />
        ))}
      </TableScrollView>
      {rowCount > inlineCount && (
        <AppButton
          mode="contained-tonal"
          label={`Show all ${formatter.formatInteger(rowCount)} rows`}
          onPress={openSheet}
          style={styles.expandButton}
        />
      )}
      {isSheetOpen && <FullScreenTable table={table} onClose={closeSheet} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingLeft: SPACING.md,
  },
  title: { flex: 1 },
  controls: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  expandButton: { margin: SPACING.md },
});
