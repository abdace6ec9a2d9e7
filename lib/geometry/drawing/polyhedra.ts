import { drawFace, drawHiddenEdge, labelSegment, type Drawing, type Point } from './primitives';

/** Oblique projection of a point of the ground plane. */
export function projectGroundPoint([x, depth]: Point): Point {
  return [x + 0.4 * depth, 0.35 * depth];
}

function isCounterclockwise([x1, y1]: Point, [x2, y2]: Point, [x3, y3]: Point): boolean {
  return (x2 - x1) * (y3 - y1) > (y2 - y1) * (x3 - x1);
}

/** Joins the projected vertices of a convex, counterclockwise `base` to those of `top`. */
export function drawLateralFaces(base: Point[], top: Point[]): Drawing {
  const getNextIndex = (index: number) => (index + 1) % base.length;
  const isFaceVisible = (index: number) =>
    isCounterclockwise(base[index], base[getNextIndex(index)], top[index]);

  return base.map((vertex, index) => {
    const nextIndex = getNextIndex(index);
    const baseEdge = [vertex, base[nextIndex]];
    if (isFaceVisible(index)) return drawFace([...baseEdge, top[nextIndex], top[index]]);
    return drawHiddenEdge(isFaceVisible(nextIndex) ? baseEdge : [...baseEdge, top[nextIndex]]);
  });
}

/** `baseSymbols` label the first sides of the base, and `heightSymbol` the rightmost vertical edge. */
export function drawPrism(
  groundVertices: Point[],
  height: number,
  baseSymbols: string[],
  heightSymbol: string,
): Drawing {
  const raisePoint = ([x, y]: Point): Point => [x, y + height];
  const base = groundVertices.map(projectGroundPoint);
  const top = base.map(raisePoint);
  const rightmost = base.reduce((best, vertex) => (vertex[0] > best[0] ? vertex : best));
  return [
    ...drawLateralFaces(base, top),
    drawFace(top),
    labelSegment(heightSymbol, rightmost, raisePoint(rightmost)),
    ...baseSymbols.map((symbol, index) => labelSegment(symbol, base[index], base[index + 1])),
  ];
}
