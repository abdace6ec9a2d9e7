// A polynomial of up to 10,000 terms, for x from 0 to 1. It is estimated in floating point, with a
// bound on the rounding error, and evaluated in fixed point where that bound leaves the sign open.

import { unscaleInteger } from '@/lib/integers/decimalScale';
import { Decimal } from '@/lib/number/decimal';

import { createMultiplier, type FixedPointList } from './fixedPoint';

/** Bounds the rounding error of Horner's method, relative to the magnitude of its partial sums. */
const FLOAT_ERROR = 1e-14;

/** A value below this fraction of that magnitude is rounding residue. */
const ZERO_TOLERANCE = 1e-40;

/** A smaller power of x changes no float, because flows differ by a factor of at most 1e112. */
const NEGLIGIBLE_POWER = 1e-160;

/** The list holds the coefficients, from the constant term up. */
export type Polynomial = FixedPointList & { signChangeCount: number };

function countSignChanges(values: readonly number[]): number {
  const signs = values.filter((value) => value !== 0).map(Math.sign);
  return signs.filter((sign, index) => sign === -signs[index + 1]).length;
}

/** Drops the zero coefficients at both ends, which changes no root above 0. */
export function createPolynomial({ integers, scale, floats }: FixedPointList): Polynomial {
  const zeroFlags = floats.map((value) => value === 0);
  const range = [zeroFlags.indexOf(false), zeroFlags.lastIndexOf(false) + 1];
  return {
    integers: integers.slice(...range),
    scale,
    floats: floats.slice(...range),
    signChangeCount: countSignChanges(floats),
  };
}

/** Returns the polynomial whose roots are the reciprocals. */
export function reverseCoefficients(polynomial: Polynomial): Polynomial {
  const { integers, floats } = polynomial;
  return { ...polynomial, integers: [...integers].reverse(), floats: [...floats].reverse() };
}

/** Returns a polynomial with the sign of the derivative. */
export function differentiatePolynomial({ integers, scale, floats }: Polynomial): Polynomial {
  return createPolynomial({
    integers: integers.map((integer, power) => integer * BigInt(power)),
    scale,
    floats: floats.map((value, power) => value * power),
  });
}

export function evaluatePolynomial({ integers, scale }: Polynomial, x: Decimal): Decimal {
  const multiplyByX = createMultiplier(x);
  return unscaleInteger(
    integers.reduceRight((sum, integer) => multiplyByX(sum) + integer),
    scale,
  );
}

/** Returns the exponent above which the powers of `x` are negligible. It is Infinity for 1. */
export function getMaxExponent(x: number): number {
  return Math.ceil(Math.abs(Math.log(NEGLIGIBLE_POWER) / Math.log(x)));
}

function estimateValue({ floats }: Polynomial, x: number) {
  let value = 0;
  let magnitude = 0;
  for (let power = Math.min(floats.length - 1, getMaxExponent(x)); power >= 0; power--) {
    value = value * x + floats[power];
    magnitude = magnitude * x + (value < 0 ? -value : value);
  }
  return { value, magnitude };
}

/** Returns null when the estimate is within its rounding error of 0. */
export function estimateSign(polynomial: Polynomial, x: number): number | null {
  const { value, magnitude } = estimateValue(polynomial, x);
  return Math.abs(value) > magnitude * FLOAT_ERROR ? Math.sign(value) : null;
}

export function calculateSign(polynomial: Polynomial, x: Decimal): number {
  const value = evaluatePolynomial(polynomial, x);
  const { magnitude } = estimateValue(polynomial, x.toNumber());
  return value.abs().lessThan(magnitude * ZERO_TOLERANCE) ? 0 : Decimal.sign(value);
}
