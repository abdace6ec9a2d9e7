import type { NumberFormatter } from '@/lib/number/numberFormatter';

import type { Repayment } from './repayment';

/** A last payment above this multiple of the regular payment is a balloon. */
const BALLOON_RATIO = 2;

/** Returns a note when rounding the payment to cents causes a balloon or an early payoff. */
export function describeRoundingEffect(
  { loan, extraPayment, schedule, contractSchedule }: Repayment,
  { formatMoney }: NumberFormatter,
): string | undefined {
  const [firstRow] = schedule.rows;
  if (schedule.lastPayment.greaterThan(firstRow.payment.times(BALLOON_RATIO))) {
    const consequence = `so the last payment is a balloon of ${formatMoney(schedule.lastPayment)}.`;
    if (firstRow.payment.isZero()) return `The payment rounds to ${formatMoney(0)}, ${consequence}`;
    if (firstRow.principal.isZero()) return `The payment covers only the interest, ${consequence}`;
    return `Rounding to cents adds up over this term, ${consequence}`;
  }

  const monthCount = contractSchedule.rows.length;
  if (monthCount === loan.termMonths) return undefined;
  const condition = extraPayment.isZero() ? '' : ', even without the extra payment';
  return `Rounding to cents repays the loan in month ${monthCount} instead of ${loan.termMonths}${condition}.`;
}
