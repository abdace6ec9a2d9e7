import fc from 'fast-check';

import { catchInputError } from '@/lib/InputError';

import { formatDrawingLabel, listSteps } from '../describeFigure';
import { formatter, solveTexts } from '../fixtures';
import { hasOverlap, layoutDrawing } from './layoutDrawing';
import { PLANE_SHAPES } from '../plane/planeShapes';
import type { Shape } from '../shape';
import { SOLID_SHAPES } from '../solids/solidShapes';
import type { Figure } from '../solveShape';
import { RIGHT_TRIANGLE_VARIANTS } from '../triangle/rightTriangle';
import { sideSideSide, TRIANGLE_CASES } from '../triangle/triangleCases';

/** The width inside a card on a 320 dp screen. */
const WIDTH = 254;

function sampleFigures(shape: Shape): Figure[] {
  const arbitraries = Object.values(shape.inputs).map(({ kind, initialValue }) => {
    if (kind === 'count') return fc.constantFrom('3', '4', '7', '1000000');
    if (kind === 'angle') return fc.constantFrom('1e-100', '30', '90', '179.99999999', '350');
    return fc.constantFrom(initialValue, '1e-100', '0.01234', '123456', '1e100');
  });
  return fc
    .sample(fc.tuple(...arbitraries), { seed: 1, numRuns: 80 })
    .flatMap((texts) => catchInputError(() => solveTexts(shape, texts)).value ?? []);
}

function layoutFigure(figure: Figure) {
  return layoutDrawing(
    figure.drawing,
    WIDTH,
    (symbol) => 7.5 * formatDrawingLabel(figure, symbol, formatter).length,
  );
}

describe.each([...PLANE_SHAPES, ...SOLID_SHAPES, ...TRIANGLE_CASES, ...RIGHT_TRIANGLE_VARIANTS])(
  '$id with extreme inputs',
  (shape) => {
    const figures = sampleFigures(shape);
    const layouts = figures.map(layoutFigure);

    it('has only positive outputs', () => {
      const signs = figures.flatMap(({ outputs }) =>
        outputs.map(({ amount }) => amount.value.comparedTo(0)),
      );
      expect(new Set(signs)).toEqual(new Set([1]));
    });

    it('replaces every placeholder in the steps', () => {
      expect(figures.flatMap((figure) => listSteps(figure, formatter)).join()).not.toMatch(/[{}]/);
    });

    it('keeps the strokes and labels inside the drawing', () => {
      const outsidePoints = layouts.flatMap(({ strokes, labels, height }) =>
        [
          ...strokes.flatMap(({ points, hole = [] }) => [...points, ...hole]),
          ...labels.flatMap((box) => [
            [box.x, box.y],
            [box.x + box.width, box.y + box.height],
          ]),
        ].filter(([x, y]) => !(x >= 0 && x <= WIDTH && y >= 0 && y <= height)),
      );
      expect(outsidePoints).toEqual([]);
    });

    it('has no overlapping labels', () => {
      const overlappingLabels = layouts.flatMap(({ labels }) =>
        labels.filter((box) => labels.some((other) => other !== box && hasOverlap(box, other))),
      );
      expect(overlappingLabels).toEqual([]);
    });
  },
);

it('draws a triangle to scale', () => {
  const [{ points }] = layoutFigure(solveTexts(sideSideSide, ['3', '4', '5'])[0]).strokes;
  const lengths = points.map(([x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % 3];
    return Math.hypot(nextX - x, nextY - y);
  });
  expect(lengths.map((length) => (length / lengths[0]).toFixed(6))).toEqual([
    '1.000000',
    '0.600000',
    '0.800000',
  ]);
});
