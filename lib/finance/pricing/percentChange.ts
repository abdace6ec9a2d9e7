import type { Decimal } from '@/lib/number/decimal';

import { roundToCents } from '../money';

/** Returns the amount, rounded to cents, that a change of `changePercent` turns into `amount`. */
export function reversePercentChange(amount: Decimal, changePercent: Decimal): Decimal {
  return roundToCents(amount.times(100).dividedBy(changePercent.plus(100)));
}

/** Returns `part` as an unrounded percentage of `whole`, which must not be 0. */
export function calculatePercentRatio(part: Decimal, whole: Decimal): Decimal {
  return part.times(100).dividedBy(whole);
}
