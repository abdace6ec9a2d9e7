import { InputError } from '@/lib/InputError';
import { calculatePowerOfTen, unscaleInteger } from '@/lib/integers/decimalScale';
import { Decimal } from '@/lib/number/decimal';
import { scaleToIntegers } from '@/lib/statistics/scaledIntegers';

import type { DiscreteDistribution } from './discreteDistributions';
import { negateProbability, REVERSED_INTERVAL_MESSAGE, type Probability } from './probability';

export type Comparison = 'exactly' | 'atMost' | 'atLeast' | 'fewerThan' | 'moreThan';

/** A tail has thousands of terms, which fixed-point integers add much faster than Decimals. */
const TERM_SCALE = 28;
const FIRST_TERM = calculatePowerOfTen(TERM_SCALE);

const ZERO = new Decimal(0);
const ONE = new Decimal(1);

/** Returns the probability beyond `count` ÷ P(X = count). `direction` must lead away from the mode. */
function sumRelativeTail(
  distribution: DiscreteDistribution,
  count: number,
  direction: 1 | -1,
): Decimal {
  const { minCount, maxCount, massRatio } = distribution;
  if (count === (direction === 1 ? maxCount : minCount)) return ZERO;

  const [numerator, denominator] = scaleToIntegers([
    massRatio.numerator,
    massRatio.denominator,
  ]).integers;
  const getUpperWeight = (lowerCount: number) =>
    numerator * BigInt(massRatio.getFactor(lowerCount));
  const getLowerWeight = (lowerCount: number) => denominator * BigInt(lowerCount + 1);
  const [getMultiplier, getDivisor] =
    direction === 1 ? [getUpperWeight, getLowerWeight] : [getLowerWeight, getUpperWeight];

  // The first ratio can be too small for fixed point, so the terms are relative to the first one.
  let lowerCount = Math.min(count, count + direction);
  const firstRatio = Decimal.div(String(getMultiplier(lowerCount)), String(getDivisor(lowerCount)));
  let sum = 0n;
  let term = FIRST_TERM;
  while (term > 0n) {
    sum += term;
    lowerCount += direction;
    term = (term * getMultiplier(lowerCount)) / getDivisor(lowerCount);
  }
  return unscaleInteger(sum, TERM_SCALE).times(firstRatio);
}

/** Returns P(X < count), P(X = count) and P(X > count). Only a side with the mode is a remainder. */
function splitDistribution(distribution: DiscreteDistribution, count: number) {
  const { minCount, maxCount, mode } = distribution;
  if (count < minCount) return { below: ZERO, mass: ZERO, above: ONE };
  if (count > maxCount) return { below: ONE, mass: ZERO, above: ZERO };

  const mass = distribution.calculateMass(count);
  const lowerTail = count <= mode ? mass.times(sumRelativeTail(distribution, count, -1)) : null;
  const upperTail = count >= mode ? mass.times(sumRelativeTail(distribution, count, 1)) : null;
  const remainder = ONE.minus(mass).minus(lowerTail ?? upperTail ?? 0);
  return { below: lowerTail ?? remainder, mass, above: upperTail ?? remainder };
}

/** Returns the probability of each comparison of X with `count`. */
export function calculateComparisons(
  distribution: DiscreteDistribution,
  count: number,
): Record<Comparison, Probability> {
  const { below, mass, above } = splitDistribution(distribution, count);
  const atMost = { value: below.plus(mass), complement: above };
  const atLeast = { value: above.plus(mass), complement: below };
  return {
    exactly: { value: mass, complement: below.plus(above) },
    atMost,
    atLeast,
    fewerThan: negateProbability(atLeast),
    moreThan: negateProbability(atMost),
  };
}

/** Returns P(lowerCount ≤ X ≤ upperCount). */
export function calculateDiscreteBetween(
  distribution: DiscreteDistribution,
  lowerCount: number,
  upperCount: number,
): Probability {
  if (upperCount < lowerCount) throw new InputError(REVERSED_INTERVAL_MESSAGE, 'upperCount');
  const lower = calculateComparisons(distribution, lowerCount);
  const upper = calculateComparisons(distribution, upperCount);
  return {
    value:
      lowerCount > distribution.mode
        ? lower.atLeast.value.minus(upper.moreThan.value)
        : upper.atMost.value.minus(lower.fewerThan.value),
    complement: lower.fewerThan.value.plus(upper.moreThan.value),
  };
}
