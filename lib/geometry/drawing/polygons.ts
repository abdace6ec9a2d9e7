import { createRange } from '@/lib/createRange';
import type { Decimal } from '@/lib/number/decimal';

import {
  drawFace,
  getPolarPoint,
  labelSegment,
  ORIGIN,
  type Drawing,
  type Point,
} from './primitives';

/** More sides than this cannot be told from a circle. */
const MAX_DRAWN_SIDE_COUNT = 48;

/** `vertices` run counterclockwise, and `sideSymbols[i]` labels the side that starts at vertex i. */
export function drawPolygon(vertices: Point[], sideSymbols: (string | null)[]): Drawing {
  const labels = sideSymbols.flatMap((symbol, index) =>
    symbol ? [labelSegment(symbol, vertices[index], vertices[(index + 1) % vertices.length])] : [],
  );
  return [drawFace(vertices), ...labels];
}

export function getRectangleVertices(width: number, height: number): Point[] {
  return [ORIGIN, [width, 0], [width, height], [0, height]];
}

/** The first side is the horizontal one at the bottom. */
export function getRegularVertices(sideCount: Decimal, circumradius: number): Point[] {
  const vertexCount = Math.min(sideCount.toNumber(), MAX_DRAWN_SIDE_COUNT);
  return createRange(vertexCount).map((index) =>
    getPolarPoint(circumradius, (360 * (index - 0.5)) / vertexCount - 90),
  );
}
