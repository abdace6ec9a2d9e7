import type { Decimal } from '@/lib/number/decimal';

import { findBoundary } from './findBoundary';
import { haveSameDigits, roundEdge } from './roundPosition';

type DecimalFunction = (x: number) => Decimal | null;

/** The least offset at which a slope is measured, as a fraction of the searched interval. */
const RELATIVE_SLOPE_OFFSET = 1e-6;
const OFFSET_GROWTH_FACTOR = 4;

/** Returns |f(x + offset) ÷ f(x − offset)|, 0 if either is 0, or null if either has no value. */
function calculateGrowth(evaluate: DecimalFunction, x: number, offset: number): Decimal | null {
  const left = evaluate(x - offset);
  const right = evaluate(x + offset);
  if (!left || !right) return null;
  return left.isZero() ? left : right.dividedBy(left).abs();
}

/** Whether |f| falls at `x`. */
function isApproachingZero(evaluate: DecimalFunction, x: number, minOffset: number): boolean {
  let offset = minOffset;
  let growth = calculateGrowth(evaluate, x, offset);
  // Around a zero of high multiplicity, even the decimal values are 0.
  while (growth?.isZero()) {
    offset *= OFFSET_GROWTH_FACTOR;
    growth = calculateGrowth(evaluate, x, offset);
  }
  if (!growth) return false;
  if (offset === minOffset) return growth.lessThan(1);
  // Over a wide offset the other factors of f grow too. Richardson extrapolation cancels them.
  return growth.pow(2).lessThan(calculateGrowth(evaluate, x, 2 * offset) ?? 1);
}

/** Whether |f| fails to halve from `x + offset` to `x`, as it does at a minimum off the axis. */
function isOffAxis(evaluate: DecimalFunction, x: number, offset: number): boolean {
  const near = evaluate(x);
  const far = evaluate(x + offset);
  return near !== null && far !== null && near.abs().times(2).greaterThan(far.abs());
}

/**
 * Searches an interval on which floating point rounds the function to 0. Returns its zero, correct
 * to the digits that a view `span` wide shows, or null if it has no isolated zero.
 */
export function findDecimalZero(
  evaluate: DecimalFunction,
  startX: number,
  endX: number,
  span: number,
): number | null {
  const width = endX - startX;
  const isZeroInterval = evaluate(startX + width / 10)?.isZero();
  if (isZeroInterval) return null;

  // Bisection cannot converge on the significant digits of 0.
  if (roundEdge(startX) <= 0 && roundEdge(endX) >= 0) {
    const originValue = evaluate(0);
    if (originValue === null) return null;
    if (originValue.isZero()) return 0;
  }

  const isBeforeZero =
    evaluate(startX) === null
      ? (x: number) => evaluate(x) === null
      : (x: number) => isApproachingZero(evaluate, x, width * RELATIVE_SLOPE_OFFSET);
  const { insideX, outsideX } = findBoundary(isBeforeZero, startX, endX, (firstX, secondX) =>
    haveSameDigits(firstX, secondX, span),
  );
  return isOffAxis(evaluate, outsideX, 10 * (outsideX - insideX)) ? null : outsideX;
}
