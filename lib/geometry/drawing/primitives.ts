import { createRange } from '@/lib/createRange';
import { Decimal } from '@/lib/number/decimal';

/** In a Drawing, y points up and the scale is arbitrary. */
export type Point = readonly [x: number, y: number];

export type Stroke = {
  style: 'face' | 'edge' | 'hidden' | 'dimension';
  points: Point[];
  /** The outline of a region that a face leaves out. */
  hole?: Point[];
};

/** The label of the measure `symbol` stands beside `anchor`, along the unit vector `direction`. */
export type Label = { symbol: string; anchor: Point; direction: Point };

export type Drawing = (Stroke | Label)[];

export const ORIGIN: Point = [0, 0];
export const UP: Point = [0, 1];
export const DOWN: Point = [0, -1];
export const RIGHT: Point = [1, 0];

const ARC_SEGMENT_COUNT = 72;
const MIN_PROPORTION = 0.2;

/** The distance between a figure and a dimension line outside it. */
export const DIMENSION_OFFSET = 0.08;

/** Scales the longest length to 1, and enlarges those that would be too short to see. */
export function getProportions(...lengths: Decimal[]): number[] {
  const maxLength = Decimal.max(...lengths);
  return lengths.map((length) => Math.max(MIN_PROPORTION, length.div(maxLength).toNumber()));
}

export function getPolarPoint(radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [radius * Math.cos(radians), radius * Math.sin(radians)];
}

type ArcOptions = { center?: Point; aspectRatio?: number; start?: number; end?: number };

/** `start` and `end` are in degrees. `aspectRatio` is the height ÷ width of an ellipse. */
export function sampleArc(
  radius: number,
  { center = ORIGIN, aspectRatio = 1, start = 0, end = 360 }: ArcOptions = {},
): Point[] {
  return createRange(ARC_SEGMENT_COUNT + 1).map((index) => {
    const [x, y] = getPolarPoint(radius, start + ((end - start) * index) / ARC_SEGMENT_COUNT);
    return [center[0] + x, center[1] + y * aspectRatio];
  });
}

export function drawFace(points: Point[], hole?: Point[]): Stroke {
  return { style: 'face', points, hole };
}

export function drawEdge(points: Point[]): Stroke {
  return { style: 'edge', points };
}

export function drawHiddenEdge(points: Point[]): Stroke {
  return { style: 'hidden', points };
}

export function labelPoint(symbol: string, anchor: Point, direction: Point): Label {
  return { symbol, anchor, direction };
}

/** Labels the right-hand side of a segment, which is the outside of a counterclockwise outline. */
export function labelSegment(symbol: string, [startX, startY]: Point, [endX, endY]: Point): Label {
  const heading = Math.atan2(endY - startY, endX - startX);
  const midpoint: Point = [(startX + endX) / 2, (startY + endY) / 2];
  return labelPoint(symbol, midpoint, [Math.sin(heading), -Math.cos(heading)]);
}

/** A labelled line for a length that is no edge of the figure. */
export function drawDimension(
  symbol: string,
  start: Point,
  end: Point,
  placement?: Omit<Label, 'symbol'>,
): Drawing {
  return [
    { style: 'dimension', points: [start, end] },
    { ...labelSegment(symbol, start, end), ...placement },
  ];
}

/** The dimension h of a figure that stands on y = 0 and ends at `rightX`. */
export function drawHeight(rightX: number, height: number): Drawing {
  const x = rightX + DIMENSION_OFFSET;
  return drawDimension('h', [x, 0], [x, height]);
}
