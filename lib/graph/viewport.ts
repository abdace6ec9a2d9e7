/* The 'worklet' directives let gesture handlers call these functions on the UI thread. */
import type { Point } from '@/lib/charts/createAxis';

/** The visible part of the plane. */
export type Viewport = { centerX: number; centerY: number; spanX: number; spanY: number };

export type Size = { width: number; height: number };

export const DEFAULT_VIEWPORT: Viewport = { centerX: 0, centerY: 0, spanX: 12, spanY: 8 };
/** Shows a full turn on each side of the origin. */
export const DEGREE_VIEWPORT: Viewport = { ...DEFAULT_VIEWPORT, spanX: 760 };

const MIN_SPAN_X = 1e-3;
const MAX_SPAN_X = 1e6;
const MIN_TRACE_STEP_COUNT = 50;

export function getBounds({ centerX, centerY, spanX, spanY }: Viewport) {
  return {
    minX: centerX - spanX / 2,
    maxX: centerX + spanX / 2,
    minY: centerY - spanY / 2,
    maxY: centerY + spanY / 2,
  };
}

export function convertToPixels({ x, y }: Point, viewport: Viewport, size: Size): Point {
  'worklet';
  return {
    x: (0.5 + (x - viewport.centerX) / viewport.spanX) * size.width,
    y: (0.5 - (y - viewport.centerY) / viewport.spanY) * size.height,
  };
}

/** Moves the content by `offset` pixels. */
export function panViewport(viewport: Viewport, offset: Point, size: Size): Viewport {
  'worklet';
  return {
    ...viewport,
    centerX: viewport.centerX - (offset.x / size.width) * viewport.spanX,
    centerY: viewport.centerY + (offset.y / size.height) * viewport.spanY,
  };
}

/** Magnifies the content by `scale` around the center, as far as the span limits allow. */
export function zoomViewport(viewport: Viewport, scale: number): Viewport {
  'worklet';
  const spanX = Math.min(MAX_SPAN_X, Math.max(MIN_SPAN_X, viewport.spanX / scale));
  return { ...viewport, spanX, spanY: (viewport.spanY * spanX) / viewport.spanX };
}

/** Like zoomViewport, but the content under the pixel `focus` does not move. */
export function pinchViewport(
  viewport: Viewport,
  scale: number,
  focus: Point,
  size: Size,
): Viewport {
  'worklet';
  const offset = { x: focus.x - size.width / 2, y: focus.y - size.height / 2 };
  const centeredViewport = panViewport(viewport, { x: -offset.x, y: -offset.y }, size);
  return panViewport(zoomViewport(centeredViewport, scale), offset, size);
}

/** Returns the x at `widthFraction` (0 to 1), rounded to a step that a finger can select. */
export function getTraceX(viewport: Viewport, widthFraction: number): number {
  const x = getBounds(viewport).minX + widthFraction * viewport.spanX;
  const decimals = Math.max(0, Math.ceil(Math.log10(MIN_TRACE_STEP_COUNT / viewport.spanX)));
  return Number(x.toFixed(decimals));
}
