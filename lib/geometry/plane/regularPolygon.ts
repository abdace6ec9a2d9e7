import { calculateTangent } from '@/lib/expression/operations/trigonometry';
import { Decimal } from '@/lib/number/decimal';

import { drawPolygon, getRegularVertices } from '../drawing/polygons';
import { drawDimension, ORIGIN } from '../drawing/primitives';
import { AREA, defineMeasure, PERIMETER, SIDE, SIDE_COUNT } from '../measure';
import { createInput, createOutput, defineShape } from '../shape';

export const POLYGON_AREA_FORMULA = '{n} × {a}² ÷ (4 × tan(180° ÷ {n}))';

export function measureRegularPolygon(sideCount: Decimal, side: Decimal) {
  const halfSide = side.div(2);
  const apothem = halfSide.div(calculateTangent(Decimal.div(180, sideCount), 'deg'));
  return {
    apothem,
    circumradius: Decimal.hypot(apothem, halfSide),
    perimeter: sideCount.times(side),
    area: sideCount.times(halfSide).times(apothem),
  };
}

export const regularPolygon = defineShape({
  id: 'regular-polygon',
  name: 'Regular polygon',
  assumption: 'All sides and angles are equal',
  inputs: { sideCount: createInput(SIDE_COUNT, '6'), side: createInput(SIDE, '5') },
  highlights: [AREA, PERIMETER],
  solve({ sideCount, side }) {
    const { area, perimeter, apothem, circumradius } = measureRegularPolygon(sideCount, side);
    const interiorAngle = sideCount.minus(2).times(180).div(sideCount);
    const vertices = getRegularVertices(sideCount, 1);
    const vertex = vertices[Math.ceil(vertices.length / 2)];
    return {
      outputs: [
        createOutput(AREA, POLYGON_AREA_FORMULA, area),
        createOutput(PERIMETER, '{n} × {a}', perimeter),
        createOutput(defineMeasure('Apothem', 'r'), '2 × {A} ÷ {P}', apothem),
        createOutput(defineMeasure('Circumradius', 'R'), '√({r}² + ({a} ÷ 2)²)', circumradius),
        createOutput(
          defineMeasure('Interior angle', 'α', 'angle'),
          '({n} − 2) × 180° ÷ {n}',
          interiorAngle,
        ),
      ],
      drawing: [
        ...drawPolygon(vertices, ['a']),
        ...drawDimension('R', ORIGIN, vertex, { anchor: vertex, direction: vertex }),
      ],
    };
  },
});
