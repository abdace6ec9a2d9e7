import { Decimal } from '@/lib/number/decimal';

import { drawPolygon } from '../drawing/polygons';
import { drawHeight, ORIGIN } from '../drawing/primitives';
import { AREA, BASE, HEIGHT, PERIMETER } from '../measure';
import { createInput, createOutput, defineShape, type Shape } from '../shape';
import { sideSideSide } from '../triangle/triangleCases';
import { TRIANGLE_AREA } from '../triangle/triangleSolution';

export const triangle: Shape = {
  ...sideSideSide,
  id: 'triangle',
  modeLabel: 'Triangle',
  highlights: [TRIANGLE_AREA, PERIMETER],
  summary: undefined,
};

export const triangleFromHeight = defineShape({
  id: 'triangle-from-height',
  name: 'Triangle',
  modeLabel: 'Triangle by height',
  explanation:
    'All triangles with this base and height have the same area. Their perimeters differ, so the perimeter needs all three sides.',
  inputs: { base: createInput(BASE, '8'), height: createInput(HEIGHT, '4') },
  highlights: [AREA],
  solve({ base, height }) {
    const [width, apexY] = [base, height].map((length) =>
      length.div(Decimal.max(base, height)).toNumber(),
    );
    return {
      outputs: [createOutput(AREA, '{b} × {h} ÷ 2', base.times(height).div(2))],
      drawing: [
        ...drawPolygon([ORIGIN, [width, 0], [width / 3, apexY]], ['b']),
        ...drawHeight(width, apexY),
      ],
    };
  },
});
