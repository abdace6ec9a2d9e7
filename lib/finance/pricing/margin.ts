import { calculatePercentRatio } from '@/lib/arithmetic/percentage';
import { InputError } from '@/lib/InputError';
import type { Decimal } from '@/lib/number/decimal';

import { calculatePercentAmount, reversePercentChange } from '../money';

/** Two values are given and the others are null. A given amount is greater than 0. */
export type MarginInput = Record<
  'cost' | 'price' | 'marginPercent' | 'markupPercent',
  Decimal | null
>;

function assertPossiblePercents({ marginPercent, markupPercent }: MarginInput): void {
  if (marginPercent?.greaterThanOrEqualTo(100)) {
    throw new InputError('A margin must be below 100%', 'marginPercent');
  }
  if (markupPercent?.lessThanOrEqualTo(-100)) {
    throw new InputError('A markup must be above −100%', 'markupPercent');
  }
}

function solveAmounts({ cost, price, marginPercent, markupPercent }: MarginInput) {
  if (cost && price) return { cost, price };
  if (cost && marginPercent) {
    return { cost, price: reversePercentChange(cost, marginPercent.negated()) };
  }
  if (cost && markupPercent) {
    return { cost, price: calculatePercentAmount(cost, markupPercent.plus(100)) };
  }
  if (price && marginPercent) {
    return { price, cost: calculatePercentAmount(price, marginPercent.negated().plus(100)) };
  }
  if (price && markupPercent) return { price, cost: reversePercentChange(price, markupPercent) };
  throw new RangeError('input must have two values, at least one of them cost or price');
}

/** The percentages are those of the amounts in cents, so they can differ slightly from the input. */
export function solveMargin(input: MarginInput) {
  assertPossiblePercents(input);
  const { cost, price } = solveAmounts(input);
  if (cost.isZero() || price.isZero()) {
    throw new InputError(
      `This makes the ${cost.isZero() ? 'cost' : 'price'} less than a cent`,
      input.marginPercent ? 'marginPercent' : 'markupPercent',
    );
  }
  const profit = price.minus(cost);
  return {
    cost,
    price,
    profit,
    marginPercent: calculatePercentRatio(profit, price),
    markupPercent: calculatePercentRatio(profit, cost),
  };
}
