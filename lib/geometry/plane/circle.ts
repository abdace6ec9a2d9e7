import { PI, type Decimal } from '@/lib/number/decimal';

import { createInverse } from '../createInverse';
import { drawDimension, drawFace, ORIGIN, RIGHT, sampleArc } from '../drawing/primitives';
import { AREA, CIRCUMFERENCE, DIAMETER, RADIUS } from '../measure';
import { createInput, createOutput, defineShape, type Output, type Shape } from '../shape';

export const CIRCLE_DRAWING = [
  drawFace(sampleArc(1)),
  ...drawDimension('r', ORIGIN, RIGHT, { anchor: RIGHT, direction: RIGHT }),
];

export const circle = defineShape({
  id: 'circle',
  name: 'Circle',
  inputs: { radius: createInput(RADIUS, '5') },
  highlights: [AREA, CIRCUMFERENCE, DIAMETER],
  solve: ({ radius }) => ({
    outputs: [
      createOutput(AREA, 'π × {r}²', calculateCircleArea(radius)),
      ...listRadiusOutputs(radius),
    ],
    drawing: CIRCLE_DRAWING,
  }),
});

export function calculateCircleArea(radius: Decimal): Decimal {
  return PI.times(radius.pow(2));
}

export function listRadiusOutputs(radius: Decimal): Output[] {
  return [
    createOutput(CIRCUMFERENCE, '2 × π × {r}', PI.times(radius).times(2)),
    createOutput(DIAMETER, '2 × {r}', radius.times(2)),
  ];
}

export function createDiameterInverse(shape: Shape<'radius'>, initialValue: string): Shape {
  return createInverse(shape, {
    id: 'from-diameter',
    modeLabel: 'By diameter',
    inputs: { diameter: createInput(DIAMETER, initialValue) },
    unknownName: 'radius',
    formula: '{d} ÷ 2',
    findBaseValues: ({ diameter }) => ({ radius: diameter.div(2) }),
  });
}

export const CIRCLE_VARIANTS: Shape[] = [
  { ...circle, modeLabel: 'By radius' },
  createDiameterInverse(circle, '10'),
  createInverse(circle, {
    id: 'from-circumference',
    modeLabel: 'By circumference',
    inputs: { circumference: createInput(CIRCUMFERENCE, '100') },
    unknownName: 'radius',
    formula: '{C} ÷ (2 × π)',
    findBaseValues: ({ circumference }) => ({ radius: circumference.div(PI.times(2)) }),
  }),
  createInverse(circle, {
    id: 'from-area',
    modeLabel: 'By area',
    inputs: { area: createInput(AREA, '100') },
    unknownName: 'radius',
    formula: '√({A} ÷ π)',
    findBaseValues: ({ area }) => ({ radius: area.div(PI).sqrt() }),
  }),
];
