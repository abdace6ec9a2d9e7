import type { Point } from '@/lib/charts/createAxis';
import { clampNumber } from '@/lib/number/clampNumber';

import type { FloatFunction } from './floatOperations';
import { convertToPixels, type Size, type Viewport } from './viewport';

/** A step that bisection cannot make smaller than this many pixels is a discontinuity. */
const MAX_STEP_PIXELS = 4;
const MAX_BISECTIONS = 40;

/** Returns the points on both sides of a discontinuity, with a NaN point between them, if any. */
function findGap(evaluate: FloatFunction, start: Point, end: Point, maxStepY: number): Point[] {
  if (Number.isNaN(start.y) || Number.isNaN(end.y)) return [];
  let left = start;
  let right = end;
  for (let iteration = 0; iteration < MAX_BISECTIONS; iteration += 1) {
    if (Math.abs(right.y - left.y) <= maxStepY) return [];
    const x = (left.x + right.x) / 2;
    const y = evaluate(x);
    if (Number.isNaN(y)) break;
    if (Math.abs(y - left.y) > Math.abs(right.y - y)) right = { x, y };
    else left = { x, y };
  }
  return [left, { x: left.x, y: NaN }, right];
}

/**
 * Converts the result of sampleFunction to pixels, at most half a plot height outside the plot.
 * A point whose `y` is NaN breaks the line: at a pole, a jump or the end of the domain.
 */
export function buildCurve(
  evaluate: FloatFunction,
  samples: Point[],
  viewport: Viewport,
  size: Size,
): Point[] {
  const { centerY, spanY } = viewport;
  const clampY = (y: number) => clampNumber(y, centerY - spanY, centerY + spanY);
  const evaluateClamped = (x: number) => clampY(evaluate(x));
  const maxStepY = (MAX_STEP_PIXELS / size.height) * spanY;

  return samples
    .map(({ x, y }) => ({ x, y: clampY(y) }))
    .flatMap((point, index, points) => [
      point,
      ...findGap(evaluateClamped, point, points[index + 1] ?? point, maxStepY),
    ])
    .map((point) => convertToPixels(point, viewport, size));
}
