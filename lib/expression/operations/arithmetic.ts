import { CalculationError } from '@/lib/CalculationError';
import { Decimal, dropGuardDigits, subtractWithoutResidue } from '@/lib/number/decimal';

import { enforceRange } from './range';

/** Digits of a numerator and its denominator together. At 34, some fraction matches any number. */
const MAX_FRACTION_DIGITS = 24;
export const MAX_FACTORIAL_OPERAND = 170;

export function calculateQuotient(dividend: Decimal, divisor: Decimal): Decimal {
  if (divisor.isZero()) throw new CalculationError('division-by-zero');
  return dividend.dividedBy(divisor);
}

function isEven(integer: Decimal): boolean {
  return integer.modulo(2).isZero();
}

/** Returns the numerator of `value` as a fraction with an odd denominator, or null. */
function findOddRootNumerator(value: Decimal): Decimal | null {
  if (value.isInteger()) return value;
  const denominatorDigits = Math.floor((MAX_FRACTION_DIGITS - Math.max(value.e, 0)) / 2);
  const [numerator, denominator] = value.toFraction(10 ** Math.max(denominatorDigits, 0));
  const isFraction = subtractWithoutResidue(value, numerator.dividedBy(denominator)).isZero();
  return isFraction && !isEven(denominator) ? numerator : null;
}

/** Returns the real power. An exponent of 1 ÷ n gives the n-th root, also of a negative base. */
export function calculatePower(base: Decimal, exponent: Decimal): Decimal {
  if (base.isZero()) {
    if (exponent.isZero()) throw new CalculationError('invalid-input');
    if (exponent.isNegative()) throw new CalculationError('division-by-zero');
    return new Decimal(0);
  }
  if (base.isPositive()) return enforceRange(base.toPower(exponent));
  const numerator = findOddRootNumerator(exponent);
  if (!numerator) throw new CalculationError('invalid-input');
  const magnitude = calculatePower(base.abs(), exponent);
  return isEven(numerator) ? magnitude : magnitude.negated();
}

export function calculateSquareRoot(value: Decimal): Decimal {
  if (value.lessThan(0)) throw new CalculationError('invalid-input');
  return value.squareRoot();
}

export function calculateFactorial(value: Decimal): Decimal {
  const operand = dropGuardDigits(value);
  if (!operand.isInteger() || operand.lessThan(0)) throw new CalculationError('invalid-input');
  if (operand.greaterThan(MAX_FACTORIAL_OPERAND)) throw new CalculationError('overflow');
  let product = new Decimal(1);
  for (let factor = operand.toNumber(); factor > 1; factor -= 1) product = product.times(factor);
  return product;
}
