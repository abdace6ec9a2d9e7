import Fraction from 'fraction.js';

import { calculatePower } from '@/lib/expression/operations/arithmetic';
import { calculateNaturalLogarithm } from '@/lib/expression/operations/logarithms';
import { getCachedResult } from '@/lib/expression/resultCache';
import { catchInputError, InputError } from '@/lib/InputError';
import { Decimal, dropGuardDigits } from '@/lib/number/decimal';
import { convertToDecimal } from '@/lib/rational/fraction';

const MAX_EXACT_POWER_DIGITS = 310;

const LN_2 = Decimal.ln(2);
const LN_10 = Decimal.ln(10);

function assertRealPower(base: Decimal, exponent: Fraction): void {
  if (base.isZero() && exponent.equals(0)) {
    throw new InputError('0 to the power of 0 has no defined value', 'exponent');
  }
  if (base.isZero() && exponent.lt(0)) {
    throw new InputError('A negative power of 0 divides by zero', 'exponent');
  }
  if (base.lessThan(0) && exponent.d % 2n === 0n) {
    throw new InputError(
      'A negative base needs a whole exponent or an odd denominator, as in 1/3',
      'exponent',
    );
  }
}

/** The sign comes from the exact exponent, whose parity a decimal could lose. */
export function calculateRealPower(base: Decimal, exponent: Fraction): Decimal {
  assertRealPower(base, exponent);
  const { value: magnitude, error: overflowError } = catchInputError(() =>
    calculatePower(base.abs(), convertToDecimal(exponent)),
  );
  if (overflowError) {
    throw new InputError('The result is too large. The limit is 1E308.', 'exponent');
  }
  if (magnitude.isZero() && !base.isZero()) {
    throw new InputError('The result is too close to 0. The limit is 1E−9999.', 'exponent');
  }
  const isNegative = base.lessThan(0) && exponent.n % 2n === 1n;
  return dropGuardDigits(isNegative ? magnitude.negated() : magnitude);
}

/** Returns null for a fractional exponent, or a term of more than MAX_EXACT_POWER_DIGITS. */
export function calculateExactPower(base: Fraction, exponent: Fraction): Fraction | null {
  const largestTerm = Decimal.max(String(base.n), String(base.d), 2).toNumber();
  const digitCount = Math.log10(largestTerm) * Math.abs(exponent.valueOf());
  return exponent.d === 1n && digitCount < MAX_EXACT_POWER_DIGITS ? base.pow(exponent) : null;
}

export function calculateRoot(radicand: Decimal, degree: number): Decimal {
  if (radicand.lessThan(0) && degree % 2 === 0) {
    throw new InputError('An even root of a negative number is not a real number', 'radicand');
  }
  return calculateRealPower(radicand, new Fraction(1, degree));
}

/** A key press changes one of the two operands, and each logarithm takes 10 ms on Hermes. */
function getCachedLogarithm(value: Decimal): Decimal {
  return getCachedResult(`natural logarithm ${value.toString()}`, () =>
    calculateNaturalLogarithm(value),
  );
}

/** Returns the logarithm of `argument` in `base`, and in the bases e, 10 and 2. */
export function calculateLogarithms(argument: Decimal, base: Decimal) {
  if (argument.lessThanOrEqualTo(0)) {
    throw new InputError('Only a number above 0 has a logarithm', 'argument');
  }
  if (base.lessThanOrEqualTo(0)) throw new InputError('The base must be above 0', 'logarithmBase');
  const baseLogarithm = getCachedLogarithm(base);
  if (baseLogarithm.isZero()) {
    throw new InputError('The base cannot be 1, since every power of 1 is 1', 'logarithmBase');
  }
  const natural = getCachedLogarithm(argument);
  const [logarithm, common, binary] = [baseLogarithm, LN_10, LN_2].map((divisor) =>
    dropGuardDigits(natural.dividedBy(divisor)),
  );
  return { logarithm, natural, common, binary };
}
