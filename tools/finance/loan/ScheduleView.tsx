import { DonutChart } from '@/components/charts/DonutChart';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import type { CalendarDate } from '@/lib/datetime/calendarDate';
import type { Repayment } from '@/lib/finance/loan/repayment';

import { BalanceChart } from './BalanceChart';
import { ScheduleTable } from './ScheduleTable';

type ScheduleViewProps = { repayment: Repayment; firstPaymentDate: CalendarDate | null };

/** The charts and the table that all loan tools show. */
export function ScheduleView({ repayment, firstPaymentDate }: ScheduleViewProps) {
  const { formatMoney } = useNumberFormatter();
  const { principal } = repayment.loan;
  const { rows, totalInterest } = repayment.schedule;
  return (
    <>
      <DonutChart
        title="Principal and interest"
        slices={[
          {
            label: 'Principal',
            accent: 'blue',
            value: principal,
            valueText: formatMoney(principal),
          },
          {
            label: 'Interest',
            accent: 'orange',
            value: totalInterest,
            valueText: formatMoney(totalInterest),
          },
        ]}
      />
      <BalanceChart repayment={repayment} firstPaymentDate={firstPaymentDate} />
      <ScheduleTable rows={rows} firstPaymentDate={firstPaymentDate} />
    </>
  );
}
