import { TableCard } from '@/components/table/TableCard';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { insertChartRow } from '@/lib/sizes/sizeChart';

type SizeChartProps<Size> = {
  columns: readonly string[];
  listedSizes: readonly Size[];
  result: Size;
  getSortKey: (size: Size) => Decimal;
  formatSize: (size: Size, formatter: NumberFormatter) => string[];
};

/** Highlights the result. A result between two listed sizes gets a row of its own. */
export function SizeChart<Size>({
  columns,
  listedSizes,
  result,
  getSortKey,
  formatSize,
}: SizeChartProps<Size>) {
  const { rows, rowIndex } = insertChartRow(listedSizes, result, getSortKey);
  return (
    <TableCard
      title="Size chart"
      columns={columns}
      rowCount={rows.length}
      formatRow={(index, formatter) => formatSize(rows[index], formatter)}
      highlightedRowIndex={rowIndex}
    />
  );
}
