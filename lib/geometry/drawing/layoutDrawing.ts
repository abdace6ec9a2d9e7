import type { Drawing, Label, Point, Stroke } from './primitives';

type Box = { x: number; y: number; width: number; height: number };
type LabelBox = Box & { symbol: string };

/** In dp from the top left corner. */
type DrawingLayout = { height: number; strokes: Stroke[]; labels: LabelBox[] };

type LabelMeasurer = (symbol: string) => number;

const MAX_FIGURE_WIDTH = 300;
const MAX_FIGURE_HEIGHT = 150;
const LABEL_HEIGHT = 18;
const LABEL_GAP = 7;
const PADDING = 4;
const SHRINK_FACTOR = 0.95;
const MAX_SHRINK_COUNT = 60;

function getBounds(points: Point[]): Box {
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

function getCorners({ x, y, width, height }: Box): Point[] {
  return [
    [x, y],
    [x + width, y + height],
  ];
}

export function hasOverlap(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** Puts the box wholly beyond the line through the anchor that is normal to the direction. */
function placeLabel({ symbol, anchor, direction }: Label, scale: number, width: number): LabelBox {
  const [directionX, directionY] = direction;
  const distance =
    LABEL_GAP + (Math.abs(directionX) * width + Math.abs(directionY) * LABEL_HEIGHT) / 2;
  return {
    symbol,
    x: anchor[0] * scale + directionX * distance - width / 2,
    y: -(anchor[1] * scale + directionY * distance) - LABEL_HEIGHT / 2,
    width,
    height: LABEL_HEIGHT,
  };
}

/** A label that overlaps an earlier one moves vertically, because only the width is limited. */
function placeLabels(labels: Label[], scale: number, getLabelWidth: LabelMeasurer): LabelBox[] {
  const boxes: LabelBox[] = [];
  for (const label of labels) {
    const box = placeLabel(label, scale, getLabelWidth(label.symbol));
    const step = label.direction[1] < 0 ? LABEL_GAP : -LABEL_GAP;
    while (boxes.some((other) => hasOverlap(box, other))) box.y += step;
    boxes.push(box);
  }
  return boxes;
}

/** Centers `drawing` in `width`, at the largest scale that leaves room for its labels. */
export function layoutDrawing(
  drawing: Drawing,
  width: number,
  getLabelWidth: LabelMeasurer,
): DrawingLayout {
  const strokes = drawing.filter((element) => 'points' in element);
  const labels = drawing.filter((element) => 'symbol' in element);
  const figure = getBounds(strokes.flatMap(({ points }) => points));

  function arrangeAtScale(scale: number) {
    const boxes = placeLabels(labels, scale, getLabelWidth);
    const figureCorners = getCorners(figure).map(([x, y]): Point => [x * scale, -y * scale]);
    return { scale, boxes, bounds: getBounds([...figureCorners, ...boxes.flatMap(getCorners)]) };
  }

  let arrangement = arrangeAtScale(
    Math.min(MAX_FIGURE_WIDTH / figure.width, MAX_FIGURE_HEIGHT / figure.height),
  );
  for (let shrinkCount = 0; shrinkCount < MAX_SHRINK_COUNT; shrinkCount++) {
    if (arrangement.bounds.width <= width - 2 * PADDING) break;
    arrangement = arrangeAtScale(arrangement.scale * SHRINK_FACTOR);
  }

  const { scale, boxes, bounds } = arrangement;
  const offsetX = (width - bounds.width) / 2 - bounds.x;
  const offsetY = PADDING - bounds.y;
  const transformPoint = ([x, y]: Point): Point => [offsetX + x * scale, offsetY - y * scale];
  return {
    height: bounds.height + 2 * PADDING,
    strokes: strokes.map(({ style, points, hole }) => ({
      style,
      points: points.map(transformPoint),
      hole: hole?.map(transformPoint),
    })),
    labels: boxes.map((box) => ({ ...box, x: box.x + offsetX, y: box.y + offsetY })),
  };
}
