import { InputError } from '@/lib/InputError';
import { addWithoutResidue, Decimal } from '@/lib/number/decimal';

import {
  ACCURATE_DIGITS,
  createProbability,
  negateProbability,
  REVERSED_INTERVAL_MESSAGE,
  UNDERFLOW_PROBABILITY,
  type Probability,
} from './probability';
import { calculateDensity, calculateUpperTail, findCriticalZ } from './standardNormal';

export type NormalDistribution = { mean: Decimal; standardDeviation: Decimal };

export type NormalRegion = 'below' | 'above' | 'between';

/** An interval whose width × (1 + |z|) is below this is a rectangle to 21 digits. */
const MAX_RECTANGULAR_WIDTH = 1e-10;

export function calculateZScore(
  { mean, standardDeviation }: NormalDistribution,
  x: Decimal,
): Decimal {
  return x.minus(mean).dividedBy(standardDeviation);
}

/** Returns P(X ≤ x). */
export function calculateNormalBelow(distribution: NormalDistribution, x: Decimal): Probability {
  const z = calculateZScore(distribution, x);
  const tail = createProbability(calculateUpperTail(z.abs()));
  return z.isNegative() ? tail : negateProbability(tail);
}

/** Returns P(lower ≤ X ≤ upper). */
export function calculateNormalBetween(
  distribution: NormalDistribution,
  lower: Decimal,
  upper: Decimal,
): Probability {
  if (upper.lessThan(lower)) throw new InputError(REVERSED_INTERVAL_MESSAGE, 'upperBound');
  const width = upper.minus(lower).dividedBy(distribution.standardDeviation);
  const centerZ = calculateZScore(distribution, lower).plus(width.dividedBy(2));
  // The two tails of so narrow an interval would cancel.
  if (width.times(centerZ.abs().plus(1)).lessThan(MAX_RECTANGULAR_WIDTH)) {
    return createProbability(calculateDensity(centerZ).times(width));
  }

  const belowLower = calculateNormalBelow(distribution, lower);
  const belowUpper = calculateNormalBelow(distribution, upper);
  const tailDifference = centerZ.isNegative()
    ? belowUpper.value.minus(belowLower.value)
    : belowLower.complement.minus(belowUpper.complement);
  return {
    value: Decimal.max(tailDifference, UNDERFLOW_PROBABILITY),
    complement: belowLower.value.plus(belowUpper.complement),
  };
}

/** A region 'between' has two bounds, and the others have one. */
export function calculateNormalProbability(
  distribution: NormalDistribution,
  region: NormalRegion,
  [bound, upperBound]: Decimal[],
): Probability {
  if (region === 'between') return calculateNormalBetween(distribution, bound, upperBound);
  const below = calculateNormalBelow(distribution, bound);
  return region === 'below' ? below : negateProbability(below);
}

export type Quantile = { x: Decimal; z: Decimal };

function createQuantile({ mean, standardDeviation }: NormalDistribution, z: Decimal): Quantile {
  const offset = z.times(standardDeviation);
  const x = addWithoutResidue(mean, offset);
  // The mean is exact, so the offset alone decides which digits are accurate.
  const digitCount = Math.max(1, ACCURATE_DIGITS + x.e - offset.e);
  return { x: offset.isZero() ? mean : x.toSignificantDigits(digitCount), z };
}

/**
 * Returns the bound of the region that has `probability`, which is strictly between 0 and 1.
 * A region 'between' is centered on the mean and has two bounds.
 */
export function findNormalBounds(
  distribution: NormalDistribution,
  region: NormalRegion,
  probability: Decimal,
): Quantile[] {
  const { value, complement } = createProbability(probability);
  if (region === 'between') {
    const z = findCriticalZ({ value, complement });
    return [createQuantile(distribution, z.negated()), createQuantile(distribution, z)];
  }

  const z = findCriticalZ({
    value: value.minus(0.5).abs().times(2),
    complement: Decimal.min(value, complement).times(2),
  });
  const isBelowMean = value.lessThan(0.5) === (region === 'below');
  return [createQuantile(distribution, isBelowMean ? z.negated() : z)];
}
