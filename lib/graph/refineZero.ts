/* Rounding makes a floating-point function 0 on a plateau around each zero. */
import { clampNumber } from '@/lib/number/clampNumber';

import { findBoundary, type Boundary } from './findBoundary';
import { findDecimalZero } from './findDecimalZero';
import type { FloatFunction } from './floatOperations';
import type { GraphFunction } from './graphFunction';
import { haveSameDigits, roundEdge, roundPosition } from './roundPosition';
import { findExtremum } from './sampleFunction';

/** As a multiple of |x|, or of 1 next to the origin. A wider plateau is not one zero. */
const MAX_RELATIVE_RADIUS = 4;
/** As a fraction of the span. A search from far outside is not stopped by a plateau's noisy edge. */
const MIN_RELATIVE_RADIUS = 1e-3;
const SEARCH_GROWTH_FACTOR = 8;
const MIN_PROBE_DISTANCE = 1e-6;

/** Returns the end of the plateau around `x` in `direction` (±1), or null if it is too far away. */
function findPlateauEnd(
  evaluate: FloatFunction,
  x: number,
  direction: number,
  span: number,
): Boundary | null {
  const isZero = (probeX: number) => evaluate(probeX) === 0;
  let radius = span * MIN_RELATIVE_RADIUS;
  while (isZero(x + direction * radius)) {
    radius *= SEARCH_GROWTH_FACTOR;
    if (radius > MAX_RELATIVE_RADIUS * Math.max(Math.abs(x), 1)) return null;
  }
  return findBoundary(isZero, x, x + direction * radius);
}

/** Whether |f| fails to fall from `x + offset` to `x`, as it does at a pole, a jump or a hole. */
function isDiscontinuous(evaluate: FloatFunction, x: number, offset: number): boolean {
  const magnitude = Math.abs(evaluate(x));
  return magnitude > Number.MIN_VALUE && magnitude > Math.abs(evaluate(x + offset)) / 2;
}

function hasZero(evaluate: FloatFunction, startX: number, endX: number): boolean {
  return findExtremum((x) => Math.abs(evaluate(x)), startX, endX, -1).y === 0;
}

/** Returns the zero on a plateau that is narrower than the last digit shown. */
function findFloatZero(evaluate: FloatFunction, start: Boundary, end: Boundary): number | null {
  const domainEdge = [start, end].find(({ outsideX }) => Number.isNaN(evaluate(outsideX)));
  if (!domainEdge) return (start.insideX + end.insideX) / 2;
  return evaluate(domainEdge.insideX) === 0 ? roundEdge(domainEdge.insideX) : null;
}

/** Returns the isolated zero at `candidateX` for a view `span` wide, or null if there is none. */
export function refineZero(
  { evaluateFloat, evaluateDecimal, divisors }: GraphFunction,
  candidateX: number,
  span: number,
): number | null {
  const start = findPlateauEnd(evaluateFloat, candidateX, -1, span);
  const end = findPlateauEnd(evaluateFloat, candidateX, 1, span);
  if (!start || !end) return null;

  const probeDistance = Math.max(10 * (end.outsideX - start.outsideX), MIN_PROBE_DISTANCE);
  if (
    isDiscontinuous(evaluateFloat, start.outsideX, -probeDistance) ||
    isDiscontinuous(evaluateFloat, end.outsideX, probeDistance)
  ) {
    return null;
  }
  // A hole is narrower than the plateau around it, as in (9x² − 6x + 1) ÷ (3x − 1).
  if (divisors.some((divisor) => hasZero(divisor, start.insideX, end.insideX))) return null;

  const x = haveSameDigits(start.insideX, end.insideX, span)
    ? findFloatZero(evaluateFloat, start, end)
    : findDecimalZero(evaluateDecimal, start.insideX, end.insideX, span);
  if (x === null) return null;
  // A hole without a divisor, as in (x² − 2x + 1) × ln|x − 1|, shows only at its exact position.
  const roundedX = clampNumber(roundPosition(x, span), start.insideX, end.insideX);
  return [x, roundedX].map(evaluateFloat).some(Number.isNaN) ? null : x;
}
