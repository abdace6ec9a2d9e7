import { LineChart } from '@/components/charts/LineChart';
import type { Series } from '@/components/charts/SeriesPath';
import { formatDate } from '@/components/date/deviceDateFormat';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import type { CalendarDate } from '@/lib/datetime/calendarDate';
import type { Schedule } from '@/lib/finance/loan/amortization';
import type { Repayment } from '@/lib/finance/loan/repayment';
import { getPaymentDate } from '@/lib/finance/loan/scheduleCalendar';
import { MONTHS_PER_YEAR } from '@/lib/finance/periods';
import { formatCount } from '@/lib/text/formatCount';

/** The x axis of a longer schedule counts years. */
const MAX_AXIS_MONTHS = 36;

type BalanceChartProps = { repayment: Repayment; firstPaymentDate: CalendarDate | null };

export function BalanceChart({ repayment, firstPaymentDate }: BalanceChartProps) {
  const { loan, extraPayment, schedule, contractSchedule } = repayment;
  const { formatMoney } = useNumberFormatter();
  const isYearAxis = contractSchedule.rows.length > MAX_AXIS_MONTHS;

  /** Point 0 is the opening balance, and point n the balance after payment n. */
  function createPoints({ rows }: Schedule) {
    return [loan.principal, ...rows.map((row) => row.balance)].map((balance, month) => ({
      x: isYearAxis ? month / MONTHS_PER_YEAR : month,
      y: balance.toNumber(),
    }));
  }

  function formatReadout(month: number): string {
    if (month === 0) return `Start: ${formatMoney(loan.principal)}`;
    const rowIndex = month - 1;
    const label = firstPaymentDate
      ? formatDate(getPaymentDate(firstPaymentDate, rowIndex))
      : `Month ${month}`;
    return `${label}: ${formatMoney(schedule.rows[rowIndex].balance)}`;
  }

  const series: Series[] = [
    { label: 'Balance', accent: 'blue', shape: 'area', points: createPoints(schedule) },
  ];
  if (!extraPayment.isZero()) {
    series.push({
      label: 'Without the extra payment',
      accent: 'rose',
      shape: 'line',
      points: createPoints(contractSchedule),
    });
  }

  return (
    <LineChart
      title="Balance over time"
      summary={`The balance falls from ${formatMoney(loan.principal)} to 0 in ${formatCount(schedule.rows.length, 'month')}`}
      series={series}
      xAxis={{ label: isYearAxis ? 'Years' : 'Months', isInteger: true }}
      formatReadout={formatReadout}
    />
  );
}
