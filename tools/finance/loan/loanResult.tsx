import { formatDate } from '@/components/date/deviceDateFormat';
import type { ResultItem, ToolResult } from '@/components/results/toolResult';
import type { CalendarDate } from '@/lib/datetime/calendarDate';
import { describeRoundingEffect } from '@/lib/finance/loan/describeRoundingEffect';
import type { Repayment } from '@/lib/finance/loan/repayment';
import { getPaymentDate } from '@/lib/finance/loan/scheduleCalendar';
import { formatYearsAndMonths } from '@/lib/finance/periods';
import type { DecimalValue } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { buildPaymentSteps, PAYMENT_FORMULA, SCHEDULE_EXPLANATION } from './loanMethod';
import { ScheduleView } from './ScheduleView';

function buildDetails(
  { schedule, extraPayment, savedInterest, savedMonthCount }: Repayment,
  firstPaymentDate: CalendarDate | null,
  { formatInteger, formatMoney }: NumberFormatter,
): ResultItem[] {
  const details: ResultItem[] = [];
  if (!extraPayment.isZero()) {
    details.push(
      { label: 'Interest saved', value: formatMoney(savedInterest) },
      { label: 'Time saved', value: formatYearsAndMonths(savedMonthCount) },
    );
  }
  details.push(
    { label: 'Number of payments', value: formatInteger(schedule.rows.length) },
    { label: 'Last payment', value: formatMoney(schedule.lastPayment) },
  );
  if (firstPaymentDate) {
    const payoffDate = getPaymentDate(firstPaymentDate, schedule.rows.length - 1);
    details.push({ label: 'Payoff date', value: formatDate(payoffDate) });
  }
  return details;
}

/** Returns the required payment as the primary result, and the payment with the extra as the caption. */
export function buildPaymentSummary(
  { loan, schedule }: Repayment,
  monthlyCosts: DecimalValue,
  { formatMoney }: NumberFormatter,
): Pick<ToolResult, 'primary' | 'caption'> {
  const firstPayment = schedule.rows[0].payment;
  return {
    primary: { label: 'Monthly payment', value: formatMoney(loan.payment.plus(monthlyCosts)) },
    caption: firstPayment.equals(loan.payment)
      ? undefined
      : `${formatMoney(firstPayment.plus(monthlyCosts))} with the extra payment`,
  };
}

/** Returns the result blocks that all loan tools share. A tool extends or replaces some of them. */
export function buildLoanResult(
  repayment: Repayment,
  firstPaymentDate: CalendarDate | null,
  formatter: NumberFormatter,
) {
  const { loan, schedule } = repayment;
  const roundingNote = describeRoundingEffect(repayment, formatter);
  return {
    ...buildPaymentSummary(repayment, 0, formatter),
    tiles: [
      { label: 'Total interest', value: formatter.formatMoney(schedule.totalInterest) },
      { label: 'Total repaid', value: formatter.formatMoney(schedule.totalPaid) },
    ],
    notes: roundingNote ? [roundingNote] : [],
    details: buildDetails(repayment, firstPaymentDate, formatter),
    content: <ScheduleView repayment={repayment} firstPaymentDate={firstPaymentDate} />,
    formula: PAYMENT_FORMULA,
    steps: buildPaymentSteps(loan, formatter),
    explanation: SCHEDULE_EXPLANATION,
  } satisfies ToolResult;
}
