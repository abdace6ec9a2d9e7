import type { Point } from '@/lib/charts/createAxis';
import { clampNumber } from '@/lib/number/clampNumber';

import { findBoundary } from './findBoundary';
import type { FloatFunction } from './floatOperations';
import type { GraphFunction } from './graphFunction';
import { refineZero } from './refineZero';
import { haveSameDigits, roundEdge, roundPosition } from './roundPosition';

/** An interval on which the function is 0. The ends of an isolated zero are equal. */
export type Zero = { startX: number; endX: number };

export const MAX_ZERO_COUNT = 12;

/** Positions closer than this fraction of the searched range are the same. */
const RELATIVE_RESOLUTION = 1e-9;

/** Returns the x between `start` and `endX` at which the function loses the sign of `start`. */
function findSignEnd(evaluate: FloatFunction, start: Point, endX: number): number {
  return findBoundary((x) => Math.sign(evaluate(x)) === Math.sign(start.y), start.x, endX).outsideX;
}

function findIsolatedZero(
  graphFunction: GraphFunction,
  candidateX: number,
  span: number,
): Zero | null {
  const x = refineZero(graphFunction, candidateX, span);
  return x === null ? null : { startX: x, endX: x };
}

/** Returns the interval of the consecutive zero samples from `startIndex`, as in abs(x) − x. */
function findZeroInterval(
  { evaluateDecimal }: GraphFunction,
  points: Point[],
  startIndex: number,
  span: number,
): Zero | null {
  let endIndex = startIndex;
  while (points[endIndex + 1]?.y === 0) endIndex += 1;
  const isZero = (x: number) => evaluateDecimal(roundEdge(x))?.isZero() === true;
  // tanh(x) − 1 rounds to 0 in floating point only.
  if (!isZero(points[startIndex].x) || !isZero(points[endIndex].x)) return null;

  function findEnd(inside: Point, outside = inside): number {
    const { insideX } = findBoundary(isZero, inside.x, outside.x, (firstX, secondX) =>
      haveSameDigits(firstX, secondX, span),
    );
    return roundPosition(roundEdge(insideX), span);
  }
  return {
    startX: findEnd(points[startIndex], points[startIndex - 1]),
    endX: findEnd(points[endIndex], points[endIndex + 1]),
  };
}

/** Returns the zero that starts at the sample at `index`, or between it and the next sample. */
function findZeroAt(
  graphFunction: GraphFunction,
  points: Point[],
  index: number,
  span: number,
): Zero | null {
  const { evaluateFloat } = graphFunction;
  const { x, y } = points[index];
  if (y === 0) {
    if (points[index - 1]?.y === 0) return null;
    return (
      findIsolatedZero(graphFunction, x, span) ??
      findZeroInterval(graphFunction, points, index, span)
    );
  }

  const next = points[index + 1];
  if (Math.sign(next.y) !== -Math.sign(y)) return null;
  // The ends of the plateau of zeros are noisy, so the candidate is its middle.
  const startX = findSignEnd(evaluateFloat, points[index], next.x);
  const endX = findSignEnd(evaluateFloat, next, x);
  return findIsolatedZero(graphFunction, (startX + endX) / 2, span);
}

/**
 * Returns the zeros from `minX` to `maxX` in ascending order, given the result of sampleFunction.
 * The search stops when it has found more than MAX_ZERO_COUNT.
 */
export function findZeros(
  graphFunction: GraphFunction,
  points: Point[],
  minX: number,
  maxX: number,
): Zero[] {
  const span = maxX - minX;
  const resolution = span * RELATIVE_RESOLUTION;
  const zeros: Zero[] = [];
  let searchStartX = minX - resolution;
  for (let index = 0; index < points.length - 1 && zeros.length <= MAX_ZERO_COUNT; index += 1) {
    const zero = findZeroAt(graphFunction, points, index, span);
    if (!zero || zero.endX < searchStartX || zero.startX > maxX + resolution) continue;
    zeros.push({
      startX: clampNumber(zero.startX, minX, maxX),
      endX: clampNumber(zero.endX, minX, maxX),
    });
    searchStartX = zero.endX + resolution;
  }
  return zeros;
}
