import { Decimal } from '@/lib/number/decimal';

import { findRoot } from '../findRoot';
import { createIntervalTest } from './createIntervalTest';
import {
  calculateSign,
  differentiatePolynomial,
  estimateSign,
  evaluatePolynomial,
  type Polynomial,
} from './polynomial';

/** Bounds the time of a search. More are needed only where the terms cancel over a range of x. */
const MAX_STEP_COUNT = 1000;

/** A search for turning points may evaluate in fixed point, which is slower than a step. */
const STEPS_PER_DERIVATIVE = 10;

/** An interval is not split further once no term varies by more than this fraction in it. */
const MIN_TERM_VARIATION = 1 / 16;

type Sample = { x: Decimal; sign: number };
type Budget = { remainingSteps: number };

/** True when every value from `lower` to `upper` is precise enough to be the root. */
type PrecisionTest = (lower: Decimal, upper: Decimal) => boolean;

function createSample(polynomial: Polynomial, x: Decimal): Sample {
  return { x, sign: estimateSign(polynomial, x.toNumber()) ?? calculateSign(polynomial, x) };
}

/** Returns ascending samples. Neighbors have one root between them if their signs are opposite, else none. */
function separateRoots(polynomial: Polynomial, start: number, end: number, budget: Budget) {
  const { floats, signChangeCount } = polynomial;
  // By Descartes' rule, there are no more roots than sign changes.
  if (signChangeCount <= 1) return [];
  const testInterval = createIntervalTest(floats);

  function listSamples(lower: number, upper: number): Sample[] {
    budget.remainingSteps -= 1;
    if (budget.remainingSteps < 0) return [];

    const middle = (lower + upper) / 2;
    const { sign, isMonotonic } = testInterval(lower, upper);
    if (sign !== null) return [{ x: new Decimal(middle), sign }];
    if (isMonotonic) return [];
    if ((1 - lower / upper) * floats.length > MIN_TERM_VARIATION) {
      return [...listSamples(lower, middle), ...listSamples(middle, upper)];
    }

    // A turning point separates two close roots, or is itself a root where the graph touches 0.
    budget.remainingSteps -= STEPS_PER_DERIVATIVE;
    const derivative = differentiatePolynomial(polynomial);
    return findRootsBetween(derivative, lower, upper, budget, () => false).map((x) =>
      createSample(polynomial, x),
    );
  }
  return listSamples(start, end);
}

/** Bisects in floating point for as long as the signs are certain, then continues with decimals. */
function refineRoot(
  polynomial: Polynomial,
  start: Sample,
  end: Sample,
  isPrecise: PrecisionTest,
): Decimal {
  let [lower, upper] = [start.x, end.x];
  while (!isPrecise(lower, upper)) {
    const middle = (lower.toNumber() + upper.toNumber()) / 2;
    const sign = estimateSign(polynomial, middle);
    if (sign === null) return findRoot((x) => evaluatePolynomial(polynomial, x), lower, upper);
    if (sign === start.sign) lower = new Decimal(middle);
    else upper = new Decimal(middle);
  }
  return lower.plus(upper).dividedBy(2);
}

function findRootsBetween(
  polynomial: Polynomial,
  lower: number,
  upper: number,
  budget: Budget,
  isPrecise: PrecisionTest,
): Decimal[] {
  const samples = [
    createSample(polynomial, new Decimal(lower)),
    ...separateRoots(polynomial, lower, upper, budget),
    createSample(polynomial, new Decimal(upper)),
  ];
  return samples.slice(1).flatMap((sample, index) => {
    const previous = samples[index];
    if (previous.sign === 0 || previous.sign === sample.sign) return [];
    return sample.sign === 0 ? sample.x : refineRoot(polynomial, previous, sample, isPrecise);
  });
}

/**
 * Returns the distinct roots above 0 and up to 1, in ascending order. There may be more when
 * `isComplete` is false.
 */
export function findPolynomialRoots(polynomial: Polynomial, isPrecise: PrecisionTest) {
  const budget = { remainingSteps: MAX_STEP_COUNT };
  const roots = findRootsBetween(polynomial, 0, 1, budget, isPrecise);
  return { roots, isComplete: budget.remainingSteps >= 0 };
}
