/** Bisection reaches adjacent floats sooner, except next to 0. */
const MAX_ITERATIONS = 200;

export type Boundary = { insideX: number; outsideX: number };

/**
 * Bisects between `insideX`, where `isInside` holds, and `outsideX`, where it does not, until they
 * are adjacent floats or satisfy `hasConverged`.
 */
export function findBoundary(
  isInside: (x: number) => boolean,
  insideX: number,
  outsideX: number,
  hasConverged?: (insideX: number, outsideX: number) => boolean,
): Boundary {
  const boundary = { insideX, outsideX };
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration += 1) {
    const middleX = (boundary.insideX + boundary.outsideX) / 2;
    if (middleX === boundary.insideX || middleX === boundary.outsideX) break;
    if (hasConverged?.(boundary.insideX, boundary.outsideX)) break;
    if (isInside(middleX)) boundary.insideX = middleX;
    else boundary.outsideX = middleX;
  }
  return boundary;
}
