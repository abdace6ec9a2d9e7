import type { Point } from '@/lib/charts/createAxis';
import { createRange } from '@/lib/createRange';

import { findBoundary } from './findBoundary';
import type { FloatFunction } from './floatOperations';

/** A prime, so that the step is no multiple of a round period such as that of sin(πx). */
const INTERVAL_COUNT = 397;
const TERNARY_SEARCH_ITERATIONS = 90;
/** Bounds the work for a function that oscillates about as fast as it is sampled. */
const MAX_EXTREMUM_COUNT = 60;

/** Returns the multiples of the step, which include 0, up to one step beyond each end. */
function sampleGrid(evaluate: FloatFunction, minX: number, maxX: number): Point[] {
  const step = (maxX - minX) / INTERVAL_COUNT;
  return createRange(INTERVAL_COUNT + 4, Math.floor(minX / step) - 1).map((index) => ({
    x: index * step,
    y: evaluate(index * step),
  }));
}

/** Finds a maximum if `direction` is 1 and a minimum if it is −1. Stops at a zero or a pole. */
export function findExtremum(
  evaluate: FloatFunction,
  minX: number,
  maxX: number,
  direction: number,
): Point {
  let [startX, endX] = [minX, maxX];
  for (let iteration = 0; iteration < TERNARY_SEARCH_ITERATIONS; iteration += 1) {
    const third = (endX - startX) / 3;
    if (startX + third === startX) break;
    const leftY = evaluate(startX + third);
    if (leftY === 0 || Number.isNaN(leftY)) return { x: startX + third, y: leftY };
    if (direction * leftY > direction * evaluate(endX - third)) endX -= third;
    else startX += third;
  }
  return { x: startX, y: evaluate(startX) };
}

function findExtrema(evaluate: FloatFunction, points: Point[]): Point[] {
  const slopeSigns = points.slice(1).map(({ y }, index) => Math.sign(y - points[index].y));
  return createRange(slopeSigns.length - 1)
    .filter((index) => slopeSigns[index] !== 0 && slopeSigns[index] * slopeSigns[index + 1] <= 0)
    .slice(0, MAX_EXTREMUM_COUNT)
    .map((index) =>
      findExtremum(evaluate, points[index].x, points[index + 2].x, slopeSigns[index]),
    );
}

function findDomainEdges(evaluate: FloatFunction, points: Point[]): Point[] {
  const isInDomain = (x: number) => !Number.isNaN(evaluate(x));
  return points.slice(1).flatMap((right, index) => {
    const left = points[index];
    if (Number.isNaN(left.y) === Number.isNaN(right.y)) return [];
    const [inside, outside] = Number.isNaN(left.y) ? [right, left] : [left, right];
    const { insideX } = findBoundary(isInDomain, inside.x, outside.x);
    return [{ x: insideX, y: evaluate(insideX) }];
  });
}

function mergePoints(points: Point[], addedPoints: Point[]): Point[] {
  return [...points, ...addedPoints].sort((left, right) => left.x - right.x);
}

/** Returns evenly spaced points, and the extrema and domain edges between them, ordered by x. */
export function sampleFunction(evaluate: FloatFunction, minX: number, maxX: number): Point[] {
  const gridPoints = sampleGrid(evaluate, minX, maxX);
  const points = mergePoints(gridPoints, findExtrema(evaluate, gridPoints));
  return mergePoints(points, findDomainEdges(evaluate, points));
}
