/** Bisection reaches adjacent floats sooner, except next to 0. */
const MAX_ITERATIONS = 200;

/** Bisects between `insideX`, where `isInside` holds, and `outsideX`, where it does not. */
export function findBoundary(isInside: (x: number) => boolean, insideX: number, outsideX: number) {
  const boundary = { insideX, outsideX };
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration += 1) {
    const middleX = (boundary.insideX + boundary.outsideX) / 2;
    if (middleX === boundary.insideX || middleX === boundary.outsideX) break;
    if (isInside(middleX)) boundary.insideX = middleX;
    else boundary.outsideX = middleX;
  }
  return boundary;
}
