import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '@/components/date/deviceDateFormat';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { Table } from '@/components/table/table';
import { TableCard } from '@/components/table/TableCard';
import { SPACING } from '@/constants/theme';
import { useToolInputs } from '@/hooks/useToolInputs';
import type { CalendarDate } from '@/lib/datetime/calendarDate';
import type { ScheduleRow } from '@/lib/finance/loan/amortization';
import { getPaymentDate, sumRowsByYear } from '@/lib/finance/loan/scheduleCalendar';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

const PERIOD_OPTIONS = [
  { value: 'monthly', label: 'Monthly' },
  { value: 'yearly', label: 'Yearly' },
] as const;

const AMOUNT_COLUMNS = ['Payment', 'Principal', 'Interest', 'Balance'];

type DatedSchedule = { rows: readonly ScheduleRow[]; firstPaymentDate: CalendarDate | null };

function formatAmounts(row: ScheduleRow, { formatMoney }: NumberFormatter): string[] {
  return [row.payment, row.principal, row.interest, row.balance].map((amount) =>
    formatMoney(amount),
  );
}

function createMonthlyTable({ rows, firstPaymentDate }: DatedSchedule): Omit<Table, 'title'> {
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

function createYearlyTable({ rows, firstPaymentDate }: DatedSchedule): Omit<Table, 'title'> {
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

/** `children` stand above the choice of the period, which all loan tools share. */
export function ScheduleTable({ children, ...schedule }: DatedSchedule & { children?: ReactNode }) {
  const { savedInputs, saveInputs } = useToolInputs('loan');
  const period = savedInputs.schedulePeriod === 'yearly' ? 'yearly' : 'monthly';
  const table = period === 'monthly' ? createMonthlyTable(schedule) : createYearlyTable(schedule);
  return (
    <TableCard title="Payment schedule" {...table}>
      <View style={styles.controls}>
        {children}
        <SegmentedControl
          label="Schedule period"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={(schedulePeriod) => saveInputs({ schedulePeriod })}
        />
      </View>
    </TableCard>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
});
