import { useState } from 'react';

import { formatDate } from '@/components/date/deviceDateFormat';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { Table } from '@/components/table/table';
import { TableCard } from '@/components/table/TableCard';
import type { CalendarDate } from '@/lib/datetime/calendarDate';
import type { ScheduleRow } from '@/lib/finance/loan/amortization';
import { getPaymentDate, sumRowsByYear } from '@/lib/finance/loan/scheduleCalendar';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

const PERIOD_OPTIONS = [
  { value: 'monthly', label: 'Monthly' },
  { value: 'yearly', label: 'Yearly' },
] as const;

const AMOUNT_COLUMNS = ['Payment', 'Principal', 'Interest', 'Balance'];

type ScheduleTableProps = { rows: readonly ScheduleRow[]; firstPaymentDate: CalendarDate | null };

function formatAmounts(row: ScheduleRow, { formatMoney }: NumberFormatter): string[] {
  return [row.payment, row.principal, row.interest, row.balance].map((amount) =>
    formatMoney(amount),
  );
}

function createMonthlyTable({ rows, firstPaymentDate }: ScheduleTableProps): Omit<Table, 'title'> {
  return {
    columns: [firstPaymentDate ? 'Date' : 'No.', ...AMOUNT_COLUMNS],
    rowCount: rows.length,
    formatRow: (rowIndex, formatter) => [
      firstPaymentDate
        ? formatDate(getPaymentDate(firstPaymentDate, rowIndex))
        : String(rowIndex + 1),
      ...formatAmounts(rows[rowIndex], formatter),
    ],
  };
}

function createYearlyTable({ rows, firstPaymentDate }: ScheduleTableProps): Omit<Table, 'title'> {
  const yearlyRows = sumRowsByYear(rows, firstPaymentDate);
  return {
    columns: ['Year', ...AMOUNT_COLUMNS],
    rowCount: yearlyRows.length,
    formatRow: (rowIndex, formatter) => [
      String(yearlyRows[rowIndex].year),
      ...formatAmounts(yearlyRows[rowIndex], formatter),
    ],
  };
}

export function ScheduleTable(props: ScheduleTableProps) {
  const [period, setPeriod] = useState<'monthly' | 'yearly'>('monthly');
  const table = period === 'monthly' ? createMonthlyTable(props) : createYearlyTable(props);
  return (
    <TableCard title="Payment schedule" {...table}>
      <SegmentedControl
        label="Schedule period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
      />
    </TableCard>
  );
}
