import { TableCard } from '@/components/table/TableCard';
import type { GrowthRow, GrowthSchedule } from '@/lib/finance/growth/growthSchedule';
import type { Decimal } from '@/lib/number/decimal';

const AMOUNT_SELECTORS = {
  Deposits: (row) => row.deposits,
  Withdrawn: (row) => row.deposits.negated(),
  Interest: (row) => row.interest,
  Growth: (row) => row.interest,
  Balance: (row) => row.balance,
} satisfies Record<string, (row: GrowthRow) => Decimal>;

type GrowthTableProps = {
  title: string;
  schedule: GrowthSchedule;
  columns: readonly (keyof typeof AMOUNT_SELECTORS)[];
  /** Labels each row with the age at its end instead of the year. */
  startAge?: number;
};

export function GrowthTable({ title, schedule: { rows }, columns, startAge }: GrowthTableProps) {
  return (
    <TableCard
      title={title}
      columns={[startAge === undefined ? 'Year' : 'Age', ...columns]}
      rowCount={rows.length}
      formatRow={(rowIndex, { formatMoney, formatNumber }) => [
        formatNumber(rows[rowIndex].years.plus(startAge ?? 0), 3),
        ...columns.map((column) => formatMoney(AMOUNT_SELECTORS[column](rows[rowIndex]))),
      ]}
    />
  );
}
