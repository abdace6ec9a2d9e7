import type { NumberFormatter } from '@/lib/number/numberFormatter';

export type Table = {
  title: string;
  columns: readonly string[];
  rowCount: number;
  /** Called only for the rows that are shown, measured or copied. */
  formatRow: (rowIndex: number, formatter: NumberFormatter) => string[];
  highlightedRowIndex?: number;
};

/** Returns the header and every row as tab-separated text. */
export function formatTableText(
  { columns, rowCount, formatRow }: Table,
  formatter: NumberFormatter,
): string {
  const rows = Array.from({ length: rowCount }, (_, rowIndex) => formatRow(rowIndex, formatter));
  return [columns, ...rows].map((cells) => cells.join('\t')).join('\n');
}
