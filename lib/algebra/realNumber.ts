import Fraction from 'fraction.js';

import { calculateIntegerSquareRoot } from '@/lib/integers/roots';
import type { Decimal } from '@/lib/number/decimal';
import { convertToDecimal } from '@/lib/rational/fraction';

/** A Fraction when the number is rational, and a Decimal approximation when it is not. */
export type RealNumber = Fraction | Decimal;

export function isRational(value: RealNumber): value is Fraction {
  return value instanceof Fraction;
}

export function approximateReal(value: RealNumber): Decimal {
  return isRational(value) ? convertToDecimal(value) : value;
}

export function sortReals(values: readonly RealNumber[]): RealNumber[] {
  return [...values].sort((left, right) =>
    isRational(left) && isRational(right)
      ? left.compare(right)
      : approximateReal(left).comparedTo(approximateReal(right)),
  );
}

/** `value` must not be negative. */
export function calculateSquareRoot(value: Fraction): RealNumber {
  const numerator = calculateIntegerSquareRoot(value.n);
  const denominator = calculateIntegerSquareRoot(value.d);
  const isExact = numerator * numerator === value.n && denominator * denominator === value.d;
  return isExact ? new Fraction(numerator, denominator) : convertToDecimal(value).squareRoot();
}
