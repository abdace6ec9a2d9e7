import { DEFAULT_VIEWPORT, getTraceX, panViewport, pinchViewport, zoomViewport } from './viewport';

const size = { width: 300, height: 200 };

it('moves the center against the drag', () => {
  expect(panViewport(DEFAULT_VIEWPORT, { x: 75, y: 50 }, size)).toMatchObject({
    centerX: -3,
    centerY: 2,
  });
});

it('keeps the focus of a pinch at its pixel', () => {
  expect(pinchViewport(DEFAULT_VIEWPORT, 2, { x: 300, y: 0 }, size)).toEqual({
    centerX: 3,
    centerY: 2,
    spanX: 6,
    spanY: 4,
  });
});

it.each([
  [1e9, 0.001],
  [0, 1e6],
])('limits a zoom by %d to a span of %d', (scale, expected) => {
  expect(zoomViewport(DEFAULT_VIEWPORT, scale).spanX).toBe(expected);
});

it('rounds the traced x', () => {
  expect(getTraceX(DEFAULT_VIEWPORT, 0.627)).toBe(1.5);
});
