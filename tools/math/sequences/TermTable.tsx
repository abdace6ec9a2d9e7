import { TableCard } from '@/components/table/TableCard';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

const MAX_ROW_COUNT = 100;

type TermTableProps = {
  termCount: number;
  /** `termNumber` counts from 1. */
  formatTerm: (termNumber: number, formatter: NumberFormatter) => string;
};

export function TermTable({ termCount, formatTerm }: TermTableProps) {
  return (
    <TableCard
      title="First terms"
      columns={['n', 'Term']}
      rowCount={Math.min(termCount, MAX_ROW_COUNT)}
      formatRow={(rowIndex, formatter) => [
        formatter.formatInteger(rowIndex + 1),
        formatTerm(rowIndex + 1, formatter),
      ]}
    />
  );
}
