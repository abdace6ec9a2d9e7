// The NPV as a function of the growth factor 1 + rate. Below a factor of 1 it is multiplied by
// factor^n, which keeps its sign and its roots and prevents overflow.

import { Decimal } from '@/lib/number/decimal';

/** Enough to narrow any bracket of positive floats to adjacent values. */
const BISECTION_STEP_COUNT = 64;

export type Bracket = readonly [lower: number, upper: number];

export function calculateScaledNpv(flows: readonly Decimal[], growthFactor: Decimal): Decimal {
  if (growthFactor.lessThan(1))
    return flows.reduce((sum, flow) => sum.times(growthFactor).plus(flow));
  const discountFactor = Decimal.div(1, growthFactor);
  return flows.reduceRight((sum, flow) => sum.times(discountFactor).plus(flow));
}

/** The floating-point counterpart of calculateScaledNpv, with a bound on its rounding error. */
export function estimateScaledNpv(flows: readonly number[], growthFactor: number) {
  const isScaled = growthFactor < 1;
  const multiplier = isScaled ? growthFactor : 1 / growthFactor;
  const lastIndex = flows.length - 1;
  let value = 0;
  let magnitude = 0;
  for (let index = 0; index <= lastIndex; index++) {
    value = value * multiplier + flows[isScaled ? index : lastIndex - index];
    magnitude = magnitude * multiplier + (value < 0 ? -value : value);
  }
  return { value, errorBound: 4 * Number.EPSILON * magnitude };
}

/** Returns the pairs of adjacent `growthFactors` whose `signs` are opposite. */
export function findBrackets(
  growthFactors: readonly number[],
  signs: readonly number[],
): Bracket[] {
  return growthFactors
    .slice(1)
    .map((upper, index): Bracket => [growthFactors[index], upper])
    .filter((_, index) => signs[index] * signs[index + 1] < 0);
}

/** Returns the growth factor in `bracket` at which the estimated NPV changes sign. */
export function estimateRoot(flows: readonly number[], bracket: Bracket): number {
  const isNegativeAt = (growthFactor: number) => estimateScaledNpv(flows, growthFactor).value < 0;
  let [lower, upper] = bracket;
  const isLowerNegative = isNegativeAt(lower);
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middle = Math.sqrt(lower) * Math.sqrt(upper);
    if (isNegativeAt(middle) === isLowerNegative) lower = middle;
    else upper = middle;
  }
  return lower;
}

/** Returns the local extrema of the NPV that lie between adjacent `growthFactors`. */
export function estimateTurningPoints(
  flows: readonly number[],
  growthFactors: readonly number[],
): number[] {
  // The slope of the NPV is 0 where the NPV of the time-weighted flows is.
  const weightedFlows = flows.map((flow, period) => flow * period);
  const signs = growthFactors.map((factor) =>
    Math.sign(estimateScaledNpv(weightedFlows, factor).value),
  );
  return findBrackets(growthFactors, signs).map((bracket) => estimateRoot(weightedFlows, bracket));
}
