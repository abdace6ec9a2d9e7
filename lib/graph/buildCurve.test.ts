import { buildCurve } from './buildCurve';
import { compileFunction } from './compileFunction';
import { parseFunctionText } from './parseFunctionText';
import { sampleFunction } from './sampleFunction';
import { DEFAULT_VIEWPORT } from './viewport';

/** The plot has 25 pixels per unit, and its origin is at (150, 100). */
function buildPoints(text: string) {
  const evaluate = compileFunction(parseFunctionText(text), 'rad');
  return buildCurve(evaluate, sampleFunction(evaluate, -6, 6), DEFAULT_VIEWPORT, {
    width: 300,
    height: 200,
  });
}

it.each([
  ['1/x', 0],
  ['1/(x-0.3)', 0.3],
  ['1/(x-0.3)^2', 0.3],
  ['0.0001/(x-0.3)', 0.3],
  ['0.00001/(x-0.3)^2', 0.3],
  ['tan x', Math.PI / 2],
  ['ln(abs(x-0.3))', 0.3],
  ['abs(x-0.3)/(x-0.3)', 0.3],
])('draws no line of %s across x = %d', (text, x) => {
  const pixelX = 150 + 25 * x;
  const crossingSegments = buildPoints(text).filter((start, index, points) => {
    const end = points[index + 1];
    return end && start.x < pixelX && end.x > pixelX && !Number.isNaN(start.y + end.y);
  });
  expect(crossingSegments).toEqual([]);
});

it.each(['x^2-2', '1000x-300', 'cbrt(x-0.3)', 'sin(20x)', 'e^x'])(
  'draws %s without a break',
  (text) => {
    expect(buildPoints(text).filter(({ y }) => Number.isNaN(y))).toEqual([]);
  },
);

it.each(['e^(x^4)', '1e300x', '1/x^9'])('keeps the coordinates of %s near the plot', (text) => {
  expect(buildPoints(text).filter(({ y }) => y < -100 || y > 300)).toEqual([]);
});

it('does not return to the axis where a sum overflows', () => {
  const pointsAfterZero = buildPoints('(x-1)e^(x^4)+1').filter(({ x }) => x > 200);
  expect(pointsAfterZero.filter(({ y }) => y >= 0)).toEqual([]);
});

it('draws a root up to the edge of its domain', () => {
  const firstPoint = buildPoints('sqrt(x-1)').find(({ y }) => !Number.isNaN(y));
  expect(firstPoint).toEqual({ x: expect.closeTo(175), y: expect.closeTo(100) });
});
