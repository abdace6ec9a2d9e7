import type { Point } from '@/lib/charts/createAxis';
import { clampNumber } from '@/lib/number/clampNumber';

import { findBoundary } from './findBoundary';
import type { FloatFunction } from './floatOperations';
import type { GraphFunction } from './graphFunction';
import { refineZero, roundEdge } from './refineZero';

/** An interval on which the function is 0. The ends of an isolated zero are equal. */
export type Zero = { startX: number; endX: number };

export const MAX_ZERO_COUNT = 12;

/** Positions closer than this fraction of the searched range are the same. */
const RELATIVE_RESOLUTION = 1e-9;

/** The sign of a smaller sample may be a rounding error, as next to 0 in cos(x) − 1 + x²/2. */
const NOISE_MAGNITUDE = 1e-12;

function hasCorrectSign({ evaluateDecimal }: GraphFunction, { x, y }: Point): boolean {
  return Math.abs(y) > NOISE_MAGNITUDE || evaluateDecimal(x)?.comparedTo(0) === Math.sign(y);
}

/** Returns the x between `start` and `endX` at which the function loses the sign of `start`. */
function findSignEnd(evaluate: FloatFunction, start: Point, endX: number): number {
  return findBoundary((x) => Math.sign(evaluate(x)) === Math.sign(start.y), start.x, endX).outsideX;
}

function createIsolatedZero(evaluate: FloatFunction, candidateX: number): Zero | null {
  const x = refineZero(evaluate, candidateX);
  return x === null ? null : { startX: x, endX: x };
}

/** Returns the interval of the consecutive zero samples from `startIndex`, as in abs(x) − x. */
function findZeroInterval(
  { evaluateFloat, evaluateDecimal }: GraphFunction,
  points: Point[],
  startIndex: number,
): Zero | null {
  let endIndex = startIndex;
  while (points[endIndex + 1]?.y === 0) endIndex += 1;
  if (endIndex === startIndex) return null;
  // tanh(x) − 1 rounds to 0 in floating point only.
  if (
    ![startIndex, endIndex].every((index) => evaluateDecimal(roundEdge(points[index].x))?.isZero())
  )
    return null;

  const findEnd = (inside: Point, outside = inside) =>
    roundEdge(findBoundary((x) => evaluateFloat(x) === 0, inside.x, outside.x).insideX);
  return {
    startX: findEnd(points[startIndex], points[startIndex - 1]),
    endX: findEnd(points[endIndex], points[endIndex + 1]),
  };
}

/** Returns the zero that starts at the sample at `index`, or between it and the next sample. */
function findZeroAt(graphFunction: GraphFunction, points: Point[], index: number): Zero | null {
  const { evaluateFloat } = graphFunction;
  const { x, y } = points[index];
  if (y === 0) {
    if (points[index - 1]?.y === 0) return null;
    return createIsolatedZero(evaluateFloat, x) ?? findZeroInterval(graphFunction, points, index);
  }

  const next = points[index + 1];
  if (Math.sign(next.y) !== -Math.sign(y)) return null;
  if (![points[index], next].every((point) => hasCorrectSign(graphFunction, point))) return null;
  // The ends of the plateau of zeros are noisy, so the candidate is its middle.
  const startX = findSignEnd(evaluateFloat, points[index], next.x);
  const endX = findSignEnd(evaluateFloat, next, x);
  return createIsolatedZero(evaluateFloat, (startX + endX) / 2);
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
  const resolution = (maxX - minX) * RELATIVE_RESOLUTION;
  const zeros: Zero[] = [];
  let searchStartX = minX - resolution;
  for (let index = 0; index < points.length - 1 && zeros.length <= MAX_ZERO_COUNT; index += 1) {
    const zero = findZeroAt(graphFunction, points, index);
    if (!zero || zero.endX < searchStartX || zero.startX > maxX + resolution) continue;
    zeros.push({
      startX: clampNumber(zero.startX, minX, maxX),
      endX: clampNumber(zero.endX, minX, maxX),
    });
    searchStartX = zero.endX + resolution;
  }
  return zeros;
}
