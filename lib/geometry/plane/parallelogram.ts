import { InputError } from '@/lib/InputError';
import { Decimal } from '@/lib/number/decimal';

import { drawPolygon } from '../drawing/polygons';
import { DOWN, drawDimension, getProportions, RIGHT, type Drawing } from '../drawing/primitives';
import { AREA, BASE, defineMeasure, HEIGHT, PERIMETER, SIDE } from '../measure';
import { calculateLeg, isLessThan } from '../relations';
import { createInput, createOutput, defineShape } from '../shape';
import { drawTrapezoid } from './trapezoid';

export const parallelogram = defineShape({
  id: 'parallelogram',
  name: 'Parallelogram',
  inputs: {
    base: createInput(BASE, '8'),
    slantedSide: createInput(SIDE, '5'),
    height: createInput(HEIGHT, '4'),
  },
  highlights: [AREA, PERIMETER],
  solve({ base, slantedSide, height }) {
    if (isLessThan(slantedSide, height)) {
      throw new InputError('The height cannot be more than the slanted side', 'height');
    }
    const topOffset = calculateLeg(slantedSide, height);
    return {
      outputs: [
        createOutput(AREA, '{b} × {h}', base.times(height)),
        createOutput(PERIMETER, '2 × ({a} + {b})', slantedSide.plus(base).times(2)),
      ],
      drawing: drawTrapezoid({ baseA: base, baseB: base, height }, topOffset, [
        'b',
        null,
        null,
        'a',
      ]),
    };
  },
});

function drawRhombus([x, y]: number[]): Drawing {
  return [
    ...drawPolygon(
      [
        [0, y],
        [-x, 0],
        [0, -y],
        [x, 0],
      ],
      ['a'],
    ),
    ...drawDimension('p', [-x, 0], [x, 0], { anchor: [x, 0], direction: RIGHT }),
    ...drawDimension('q', [0, y], [0, -y], { anchor: [0, -y], direction: DOWN }),
  ];
}

export const rhombus = defineShape({
  id: 'rhombus',
  name: 'Rhombus',
  inputs: {
    diagonalP: createInput(defineMeasure('Diagonal p', 'p'), '8'),
    diagonalQ: createInput(defineMeasure('Diagonal q', 'q'), '6'),
  },
  highlights: [AREA, PERIMETER, SIDE],
  solve({ diagonalP, diagonalQ }) {
    const side = Decimal.hypot(diagonalP, diagonalQ).div(2);
    return {
      outputs: [
        createOutput(AREA, '{p} × {q} ÷ 2', diagonalP.times(diagonalQ).div(2)),
        createOutput(SIDE, '√({p}² + {q}²) ÷ 2', side),
        createOutput(PERIMETER, '4 × {a}', side.times(4)),
      ],
      drawing: drawRhombus(getProportions(diagonalP, diagonalQ)),
    };
  },
});
