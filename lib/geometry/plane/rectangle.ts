import { InputError } from '@/lib/InputError';
import { Decimal } from '@/lib/number/decimal';

import { createInverse } from '../createInverse';
import { drawPolygon, getRectangleVertices } from '../drawing/polygons';
import { drawDimension, getProportions, ORIGIN, UP, type Drawing } from '../drawing/primitives';
import { AREA, DIAGONAL, LENGTH, PERIMETER, SIDE, WIDTH } from '../measure';
import { calculateLeg, isLessThan } from '../relations';
import { createInput, createOutput, defineShape, type Shape } from '../shape';

export const square = defineShape({
  id: 'square',
  name: 'Square',
  inputs: { side: createInput(SIDE, '5') },
  highlights: [AREA, PERIMETER, DIAGONAL],
  solve: ({ side }) => ({
    outputs: [
      createOutput(AREA, '{a}²', side.pow(2)),
      createOutput(PERIMETER, '4 × {a}', side.times(4)),
      createOutput(DIAGONAL, '{a} × √2', Decimal.hypot(side, side)),
    ],
    drawing: drawRectangle([1, 1], ['a', 'a']),
  }),
});

export const rectangle = defineShape({
  id: 'rectangle',
  name: 'Rectangle',
  inputs: { length: createInput(LENGTH, '8'), width: createInput(WIDTH, '6') },
  highlights: [AREA, PERIMETER, DIAGONAL],
  solve: ({ length, width }) => ({
    outputs: [
      createOutput(AREA, '{l} × {w}', length.times(width)),
      createOutput(PERIMETER, '2 × ({l} + {w})', length.plus(width).times(2)),
      createOutput(DIAGONAL, '√({l}² + {w}²)', Decimal.hypot(length, width)),
    ],
    drawing: drawRectangle(getProportions(length, width), ['l', 'w']),
  }),
});

function drawRectangle([width, height]: number[], sideSymbols: string[]): Drawing {
  return [
    ...drawPolygon(getRectangleVertices(width, height), sideSymbols),
    ...drawDimension('d', ORIGIN, [width, height], { anchor: [width, height], direction: UP }),
  ];
}

export const RECTANGLE_VARIANTS: Shape[] = [
  { ...rectangle, modeLabel: 'By sides' },
  createInverse(rectangle, {
    id: 'from-area',
    modeLabel: 'By area',
    inputs: { length: rectangle.inputs.length, area: createInput(AREA, '48') },
    unknownName: 'width',
    formula: '{A} ÷ {l}',
    findBaseValues: ({ length, area }) => ({ length, width: area.div(length) }),
  }),
  createInverse(rectangle, {
    id: 'from-perimeter',
    modeLabel: 'By perimeter',
    inputs: { length: rectangle.inputs.length, perimeter: createInput(PERIMETER, '28') },
    unknownName: 'width',
    formula: '{P} ÷ 2 − {l}',
    findBaseValues({ length, perimeter }) {
      if (!isLessThan(length, perimeter.div(2))) {
        throw new InputError('The perimeter must be more than twice the length', 'perimeter');
      }
      return { length, width: perimeter.div(2).minus(length) };
    },
  }),
  createInverse(rectangle, {
    id: 'from-diagonal',
    modeLabel: 'By diagonal',
    inputs: { length: rectangle.inputs.length, diagonal: createInput(DIAGONAL, '10') },
    unknownName: 'width',
    formula: '√({d}² − {l}²)',
    findBaseValues({ length, diagonal }) {
      if (!isLessThan(length, diagonal)) {
        throw new InputError('The diagonal must be longer than the length', 'diagonal');
      }
      return { length, width: calculateLeg(diagonal, length) };
    },
  }),
];
