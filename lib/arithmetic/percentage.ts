import { InputError } from '@/lib/InputError';
import { subtractWithoutResidue, type Decimal } from '@/lib/number/decimal';

export type ChangeDirection = 'increase' | 'decrease';

export function calculatePercentOf(percent: Decimal, value: Decimal): Decimal {
  return value.times(percent).dividedBy(100);
}

/** Returns `part` as an unrounded percentage of `whole`, which must not be 0. */
export function calculatePercentRatio(part: Decimal, whole: Decimal): Decimal {
  return part.times(100).dividedBy(whole);
}

export function calculatePartPercent(part: Decimal, whole: Decimal): Decimal {
  if (whole.isZero()) throw new InputError('The whole cannot be 0', 'whole');
  return calculatePercentRatio(part, whole);
}

/** Divides by the magnitude of `oldValue`, so that a rise is positive from a negative value too. */
export function calculatePercentChange(oldValue: Decimal, newValue: Decimal) {
  if (oldValue.isZero()) throw new InputError('A change from 0 has no percentage', 'oldValue');
  const difference = subtractWithoutResidue(newValue, oldValue);
  return { difference, percent: calculatePercentRatio(difference, oldValue.abs()) };
}

/** Returns 1.15 for an increase of 15%, and 0.85 for a decrease. */
export function calculateMultiplier(percent: Decimal, direction: ChangeDirection): Decimal {
  const signedPercent = direction === 'increase' ? percent : percent.negated();
  return signedPercent.plus(100).dividedBy(100);
}

export function calculateOriginalValue(finalValue: Decimal, multiplier: Decimal): Decimal {
  if (multiplier.isZero()) {
    throw new InputError('A 100% decrease turns every value into 0', 'changePercent');
  }
  return finalValue.dividedBy(multiplier);
}
