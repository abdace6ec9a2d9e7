import { findBoundary } from './findBoundary';
import type { FloatFunction } from './floatOperations';

/** Rounding makes a function 0 on a plateau around a zero. A wider plateau is not one zero. */
const MAX_PLATEAU_RADIUS = 0.5;
const MIN_SEARCH_RADIUS = 1e-30;
const SEARCH_GROWTH_FACTOR = 8;
const MIN_PROBE_DISTANCE = 1e-6;
const POSITION_DECIMALS = 6;
const EDGE_TOLERANCE = 1e-11;

function roundPosition(x: number): number {
  return Number(x.toFixed(POSITION_DECIMALS));
}

/**
 * Returns the short decimal that differs from `x` only by rounding residue, or else `x`.
 * Only the exact edge tells the zero of √x from the hole of (1 − cos x) ÷ x.
 */
export function roundEdge(x: number): number {
  const roundedX = roundPosition(x);
  return Math.abs(roundedX - x) < EDGE_TOLERANCE * Math.max(Math.abs(x), 1) ? roundedX : x;
}

/** Returns the end of the plateau around `x` in `direction` (±1), or null if it is too far away. */
function findPlateauEnd(evaluate: FloatFunction, x: number, direction: number) {
  const isZero = (probeX: number) => evaluate(probeX) === 0;
  let radius = Math.max(Math.abs(x) * Number.EPSILON, MIN_SEARCH_RADIUS);
  while (isZero(x + direction * radius)) {
    radius *= SEARCH_GROWTH_FACTOR;
    if (radius > MAX_PLATEAU_RADIUS) return null;
  }
  return findBoundary(isZero, x, x + direction * radius);
}

/** Whether |f| fails to fall from `x + offset` to `x`, as it does at a pole, a jump or a hole. */
function isDiscontinuous(evaluate: FloatFunction, x: number, offset: number): boolean {
  const magnitude = Math.abs(evaluate(x));
  return magnitude > Number.MIN_VALUE && magnitude > Math.abs(evaluate(x + offset)) / 2;
}

/** Returns the isolated zero at `candidateX`, or null if the function has none there. */
export function refineZero(evaluate: FloatFunction, candidateX: number): number | null {
  const start = findPlateauEnd(evaluate, candidateX, -1);
  const end = findPlateauEnd(evaluate, candidateX, 1);
  if (!start || !end) return null;

  const width = end.outsideX - start.outsideX;
  const probeDistance = Math.max(10 * width, MIN_PROBE_DISTANCE);
  if (
    isDiscontinuous(evaluate, start.outsideX, -probeDistance) ||
    isDiscontinuous(evaluate, end.outsideX, probeDistance)
  ) {
    return null;
  }

  const domainEdge = [start, end].find(({ outsideX }) => Number.isNaN(evaluate(outsideX)));
  if (domainEdge && evaluate(domainEdge.insideX) !== 0) return null;
  const estimateX = domainEdge ? roundEdge(domainEdge.insideX) : (start.insideX + end.insideX) / 2;
  const roundedX = roundPosition(estimateX);
  const zeroX = roundedX >= start.insideX && roundedX <= end.insideX ? roundedX : estimateX;
  // A hole is narrower than the plateau around it, as in (x² − 2x + 1) ÷ (x − 1).
  return [estimateX, zeroX].some((x) => Number.isNaN(evaluate(x))) ? null : zeroX;
}
