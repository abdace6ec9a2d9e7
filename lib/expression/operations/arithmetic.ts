import { CalculationError } from '@/lib/CalculationError';
import { Decimal, dropGuardDigits, subtractWithoutResidue } from '@/lib/number/decimal';

import { enforceRange } from './range';

/** With a much larger denominator, some fraction matches any irrational number in 34 digits. */
const MAX_EXPONENT_DENOMINATOR = 1e12;
const MAX_FACTORIAL_OPERAND = 170;

export function calculateQuotient(dividend: Decimal, divisor: Decimal): Decimal {
  if (divisor.isZero()) throw new CalculationError('division-by-zero');
  return dividend.dividedBy(divisor);
}

function isEven(integer: Decimal): boolean {
  return integer.modulo(2).isZero();
}

/** Returns (−1)^exponent, which is real only for a fraction with an odd denominator. */
function calculatePowerSign(exponent: Decimal): 1 | -1 {
  if (exponent.isInteger()) return isEven(exponent) ? 1 : -1;
  const [numerator, denominator] = exponent.toFraction(MAX_EXPONENT_DENOMINATOR);
  const isFraction = subtractWithoutResidue(exponent, numerator.dividedBy(denominator)).isZero();
  if (!isFraction || isEven(denominator)) throw new CalculationError('invalid-input');
  return calculatePowerSign(numerator);
}

/** Returns the real power. An exponent of 1 ÷ n gives the n-th root, also of a negative base. */
export function calculatePower(base: Decimal, exponent: Decimal): Decimal {
  if (base.isZero()) {
    if (exponent.isZero()) throw new CalculationError('invalid-input');
    if (exponent.isNegative()) throw new CalculationError('division-by-zero');
    return new Decimal(0);
  }
  if (base.isPositive()) return enforceRange(base.toPower(exponent));
  const sign = calculatePowerSign(exponent);
  return calculatePower(base.abs(), exponent).times(sign);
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
