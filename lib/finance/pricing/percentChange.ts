import type { Decimal } from '@/lib/number/decimal';

import { roundToCents } from '../money';

/** Returns the amount, rounded to cents, that a change of `changePercent` turns into `amount`. */
export function reversePercentChange(amount: Decimal, changePercent: Decimal): Decimal {
  return roundToCents(amount.times(100).dividedBy(changePercent.plus(100)));
}
