import Fraction from 'fraction.js';

import { calculatePowerOfTen } from '@/lib/integers/decimalScale';
import { getAbsoluteValue } from '@/lib/integers/gcd';
import { calculateIntegerSquareRoot } from '@/lib/integers/roots';
import { Decimal } from '@/lib/number/decimal';

import { findPrimitiveCoefficients, type Polynomial } from './polynomial';
import type { RealNumber } from './realNumber';

const PRECISION_FACTOR = calculatePowerOfTen(Decimal.precision);

/** Returns the least integer from `min` that satisfies the monotonic `predicate`, or `max`. */
function bisectRange(min: bigint, max: bigint, predicate: (value: bigint) => boolean): bigint {
  let low = min;
  let high = max;
  while (low < high) {
    const middle = low + ((high - low) >> 1n);
    if (predicate(middle)) high = middle;
    else low = middle + 1n;
  }
  return low;
}

/**
 * Returns the real roots of `cubic` in ascending order, by exact bisection over the multiples of
 * 1 / denominator. The denominator of a rational root divides the leading integer coefficient, so
 * every rational root is such a multiple, and no coefficient has to be factored.
 */
export function bisectCubic(cubic: Polynomial, realRootCount: 1 | 3): RealNumber[] {
  const integers = findPrimitiveCoefficients(cubic);
  // Cauchy's bound: a non-zero root has a magnitude from max(|d|, 1) / rootBound to rootBound / a.
  const rootBound = integers.reduce((sum, value) => sum + getAbsoluteValue(value), 0n);
  const reciprocalMinRoot = rootBound / (getAbsoluteValue(integers[3]) || 1n) + 1n;
  // Three roots need the finer grid, because two of them can be close together.
  const resolution = (realRootCount === 1 ? reciprocalMinRoot : rootBound) * PRECISION_FACTOR;
  const denominator = integers[0] * resolution;
  const limit = rootBound * resolution;

  // The cubic in y = x × denominator.
  const a = integers[0];
  const b = integers[1] * denominator;
  const c = integers[2] * denominator * denominator;
  const d = integers[3] * denominator * denominator * denominator;
  const evaluateCubic = (y: bigint) => ((a * y + b) * y + c) * y + d;

  function findRoot(min: bigint, max: bigint, slopeSign: bigint): RealNumber {
    const numerator = bisectRange(min, max, (y) => slopeSign * evaluateCubic(y) >= 0n);
    return evaluateCubic(numerator) === 0n
      ? new Fraction(numerator, denominator)
      : Decimal.div(numerator.toString(), denominator.toString());
  }

  if (realRootCount === 1) return [findRoot(-limit, limit, 1n)];

  const criticalOffset = calculateIntegerSquareRoot(b * b - 3n * a * c);
  const localMaximum = (-b - criticalOffset) / (3n * a);
  const localMinimum = (-b + criticalOffset) / (3n * a);
  return [
    findRoot(-limit, localMaximum, 1n),
    findRoot(localMaximum, localMinimum, -1n),
    findRoot(localMinimum, limit, 1n),
  ];
}
