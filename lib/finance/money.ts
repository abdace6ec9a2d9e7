import { calculateMultiplier, calculatePercentOf } from '@/lib/arithmetic/percentage';
import { dropGuardDigits, type Decimal } from '@/lib/number/decimal';

export const MAX_MONEY_AMOUNT = 1e12;

/** Rounds half up to two decimals. */
export function roundToCents(amount: Decimal): Decimal {
  return dropGuardDigits(amount).toDecimalPlaces(2);
}

/** Returns `percent` percent of `amount`, rounded to cents. */
export function calculatePercentAmount(amount: Decimal, percent: Decimal): Decimal {
  return roundToCents(calculatePercentOf(percent, amount));
}

/** Returns the amount, rounded to cents, that a change of `changePercent` turns into `amount`. */
export function reversePercentChange(amount: Decimal, changePercent: Decimal): Decimal {
  return roundToCents(amount.dividedBy(calculateMultiplier(changePercent, 'increase')));
}
