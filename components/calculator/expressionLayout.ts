import { joinSegments, type DisplaySegment } from '@/lib/expression/editor/formatExpression';
import { getEmWidth } from '@/lib/text/getEmWidth';

/** Room for the cursor at both ends of the expression. */
export const FIELD_PADDING = 6;

const MAX_FONT_SIZE = 64;
export const LINE_HEIGHT_RATIO = 1.25;

type PositionedSegment = DisplaySegment & { left: number; right: number };

export type ExpressionLayout = {
  fontSize: number;
  /** At least the width of the field. */
  contentWidth: number;
  segments: PositionedSegment[];
};

/**
 * Aligns the segments to the right, in the largest font that fits but at least `minFontSize`.
 * Each segment is drawn at its calculated position, so an inexact width never accumulates.
 */
export function layOutExpression(
  segments: DisplaySegment[],
  field: { width: number; height: number },
  minFontSize: number,
): ExpressionLayout {
  const emWidth = getEmWidth(joinSegments(segments));
  const fittingFontSize = Math.floor((field.width - 2 * FIELD_PADDING) / Math.max(emWidth, 1));
  const maxFontSize = Math.min(MAX_FONT_SIZE, Math.floor(field.height / LINE_HEIGHT_RATIO));
  const fontSize = Math.max(Math.min(fittingFontSize, maxFontSize), minFontSize);
  const contentWidth = Math.max(field.width, emWidth * fontSize + 2 * FIELD_PADDING);

  let right = contentWidth - FIELD_PADDING - emWidth * fontSize;
  const positionedSegments = segments.map(({ text, startIndex, endIndex }) => {
    const left = right;
    right += getEmWidth(text) * fontSize;
    return { text, startIndex, endIndex, left, right };
  });
  return { fontSize, contentWidth, segments: positionedSegments };
}

export function getCursorX({ segments, contentWidth }: ExpressionLayout, cursor: number): number {
  const nextSegment = segments.find(({ startIndex }) => startIndex >= cursor);
  return nextSegment?.left ?? contentWidth - FIELD_PADDING;
}

/** Returns the cursor index on the nearer side of the segment at `x`. */
export function findCursorIndex({ segments }: ExpressionLayout, x: number): number {
  const precedingSegments = segments.filter(({ left, right }) => (left + right) / 2 <= x);
  return precedingSegments.pop()?.endIndex ?? 0;
}

/** Is drawn on each side of the field, so that a scroll shows no gap before the next render. */
const OVERSCAN_WIDTH = 600;

/** Returns the segments in or near the field at any of `scrollOffsets`. */
export function getSegmentsNearField(
  { segments }: ExpressionLayout,
  fieldWidth: number,
  scrollOffsets: number[],
): PositionedSegment[] {
  return segments.filter(({ left, right }) =>
    scrollOffsets.some((x) => right > x - OVERSCAN_WIDTH && left < x + fieldWidth + OVERSCAN_WIDTH),
  );
}

const CURSOR_SCROLL_MARGIN = 40;

/** Returns the scroll offset nearest to `scrollX` at which the cursor and its neighbors are visible. */
export function getScrollXForCursor(cursorX: number, scrollX: number, fieldWidth: number): number {
  const minScrollX = cursorX + CURSOR_SCROLL_MARGIN - fieldWidth;
  const maxScrollX = cursorX - CURSOR_SCROLL_MARGIN;
  return Math.max(Math.min(scrollX, maxScrollX), minScrollX, 0);
}
