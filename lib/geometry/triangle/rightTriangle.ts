import { InputError } from '@/lib/InputError';
import { Decimal } from '@/lib/number/decimal';

import { createInverse } from '../createInverse';
import { drawPolygon, getRectangleVertices } from '../drawing/polygons';
import { drawEdge, ORIGIN, type Drawing } from '../drawing/primitives';
import { AREA, defineMeasure, PERIMETER } from '../measure';
import { calculateLeg, isLessThan } from '../relations';
import { createInput, createOutput, defineShape, type Shape } from '../shape';
import { SIDE_A, SIDE_B } from './triangleSolution';

const HYPOTENUSE = defineMeasure('Hypotenuse c', 'c');
const MAX_MARK_SIZE = 0.07;

function drawRightTriangle(width: number, height: number): Drawing {
  const markSize = Math.min(MAX_MARK_SIZE, width / 2, height / 2);
  return [
    ...drawPolygon([ORIGIN, [width, 0], [0, height]], ['b', 'c', 'a']),
    drawEdge(getRectangleVertices(markSize, markSize)),
  ];
}

const rightTriangle = defineShape({
  id: 'find-c',
  name: 'Right triangle',
  modeLabel: 'Find c',
  assumption: 'a² + b² = c²',
  inputs: { sideA: createInput(SIDE_A, '3'), sideB: createInput(SIDE_B, '4') },
  highlights: [HYPOTENUSE, AREA, PERIMETER],
  solve({ sideA, sideB }) {
    const hypotenuse = Decimal.hypot(sideA, sideB);
    return {
      outputs: [
        createOutput(HYPOTENUSE, '√({a}² + {b}²)', hypotenuse),
        createOutput(AREA, '{a} × {b} ÷ 2', sideA.times(sideB).div(2)),
        createOutput(PERIMETER, '{a} + {b} + {c}', Decimal.sum(sideA, sideB, hypotenuse)),
      ],
      drawing: drawRightTriangle(
        sideB.div(hypotenuse).toNumber(),
        sideA.div(hypotenuse).toNumber(),
      ),
    };
  },
});

function findOtherLeg(hypotenuse: Decimal, leg: Decimal): Decimal {
  if (!isLessThan(leg, hypotenuse)) {
    throw new InputError('The hypotenuse must be longer than the other side', 'hypotenuse');
  }
  return calculateLeg(hypotenuse, leg);
}

const hypotenuseInput = createInput(HYPOTENUSE, '5');

export const RIGHT_TRIANGLE_VARIANTS: Shape[] = [
  rightTriangle,
  createInverse(rightTriangle, {
    id: 'find-a',
    modeLabel: 'Find a',
    inputs: { sideB: rightTriangle.inputs.sideB, hypotenuse: hypotenuseInput },
    unknownName: 'sideA',
    formula: '√({c}² − {b}²)',
    findBaseValues: ({ sideB, hypotenuse }) => ({ sideA: findOtherLeg(hypotenuse, sideB), sideB }),
  }),
  createInverse(rightTriangle, {
    id: 'find-b',
    modeLabel: 'Find b',
    inputs: { sideA: rightTriangle.inputs.sideA, hypotenuse: hypotenuseInput },
    unknownName: 'sideB',
    formula: '√({c}² − {a}²)',
    findBaseValues: ({ sideA, hypotenuse }) => ({ sideA, sideB: findOtherLeg(hypotenuse, sideA) }),
  }),
];
