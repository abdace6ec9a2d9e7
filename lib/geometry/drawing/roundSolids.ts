import {
  DOWN,
  drawDimension,
  drawEdge,
  drawFace,
  drawHeight,
  drawHiddenEdge,
  ORIGIN,
  sampleArc,
  type Drawing,
  type Point,
} from './primitives';

/** The height ÷ width of a horizontal circle, seen from slightly above. */
export const TILT = 0.3;

/** The half from 0° to 180° is the far one. */
export function sampleHorizontalArc(
  radius: number,
  y: number,
  start: number,
  end: number,
): Point[] {
  return sampleArc(radius, { center: [0, y], aspectRatio: TILT, start, end });
}

/** The radius of the horizontal circle around the origin, labelled below that circle. */
export function drawBaseRadius(symbol: string, radius: number): Drawing {
  return drawDimension(symbol, ORIGIN, [radius, 0], {
    anchor: [radius / 2, -radius * TILT],
    direction: DOWN,
  });
}

/** Draws a frustum, cylinder or cone. The arguments are those that getProportions returns, or 0. */
export function drawFrustum(baseDiameter: number, topDiameter: number, height: number): Drawing {
  const baseRadius = baseDiameter / 2;
  const topRadius = topDiameter / 2;
  // The outline touches both ellipses at this angle.
  const right = (Math.asin((TILT * (baseRadius - topRadius)) / height) * 180) / Math.PI;
  const left = 180 - right;
  return [
    drawFace([
      ...sampleHorizontalArc(baseRadius, 0, left, right + 360),
      ...sampleHorizontalArc(topRadius, height, right, left),
    ]),
    drawEdge(sampleHorizontalArc(topRadius, height, left, right + 360)),
    drawHiddenEdge(sampleHorizontalArc(baseRadius, 0, right, left)),
    ...drawHeight(Math.max(baseRadius, topRadius), height),
  ];
}
