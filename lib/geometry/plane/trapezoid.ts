import { calculateCosine, calculateSine } from '@/lib/expression/operations/trigonometry';
import { Decimal, subtractWithoutResidue } from '@/lib/number/decimal';

import { drawPolygon } from '../drawing/polygons';
import {
  DOWN,
  drawHeight,
  getProportions,
  labelPoint,
  ORIGIN,
  type Drawing,
} from '../drawing/primitives';
import { AREA, defineMeasure, HEIGHT, PERIMETER } from '../measure';
import { assertInteriorAngle } from '../relations';
import { createInput, createOutput, defineShape, type Output } from '../shape';

const inputs = {
  baseA: createInput(defineMeasure('Base a', 'a'), '10'),
  baseB: createInput(defineMeasure('Base b', 'b'), '4'),
  height: createInput(HEIGHT, '4'),
};

type TrapezoidValues = Record<keyof typeof inputs, Decimal>;

function createAreaOutput({ baseA, baseB, height }: TrapezoidValues): Output {
  return createOutput(AREA, '({a} + {b}) ÷ 2 × {h}', baseA.plus(baseB).div(2).times(height));
}

/** `topOffset` is the horizontal distance from the left end of base a to that of base b. */
export function drawTrapezoid(
  { baseA, baseB, height }: TrapezoidValues,
  topOffset: Decimal,
  sideSymbols: (string | null)[],
): Drawing {
  const extent = Decimal.max(baseA, baseB, height, topOffset.abs());
  const [bottomWidth, topWidth, topY] = getProportions(baseA, baseB, height, extent);
  const topLeftX = topOffset.div(extent).toNumber();
  const topRightX = topLeftX + topWidth;
  return [
    ...drawPolygon([ORIGIN, [bottomWidth, 0], [topRightX, topY], [topLeftX, topY]], sideSymbols),
    ...drawHeight(Math.max(bottomWidth, topRightX), topY),
  ];
}

export const isoscelesTrapezoid = defineShape({
  id: 'trapezoid',
  name: 'Trapezoid',
  assumption: 'Isosceles: both legs are equal',
  inputs,
  highlights: [AREA, PERIMETER],
  solve(values) {
    const { baseA, baseB, height } = values;
    const topOffset = subtractWithoutResidue(baseA, baseB).div(2);
    const leg = Decimal.hypot(topOffset, height);
    return {
      outputs: [
        createAreaOutput(values),
        createOutput(defineMeasure('Leg', 'c'), '√((({a} − {b}) ÷ 2)² + {h}²)', leg),
        createOutput(PERIMETER, '{a} + {b} + 2 × {c}', Decimal.sum(baseA, baseB, leg, leg)),
      ],
      drawing: drawTrapezoid(values, topOffset, ['a', null, 'b', 'c']),
    };
  },
});

export const generalTrapezoid = defineShape({
  id: 'general-trapezoid',
  name: 'Trapezoid',
  modeLabel: 'Any trapezoid',
  assumption: 'The angle is at the left end of base a',
  inputs: { ...inputs, baseAngle: createInput(defineMeasure('Base angle', 'α', 'angle'), '90') },
  highlights: [AREA, PERIMETER],
  solve(values) {
    const { baseA, baseB, height, baseAngle } = values;
    assertInteriorAngle(baseAngle, 'baseAngle');
    const leftLeg = height.div(calculateSine(baseAngle, 'deg'));
    const topOffset = leftLeg.times(calculateCosine(baseAngle, 'deg'));
    const rightLeg = Decimal.hypot(subtractWithoutResidue(baseA, baseB).minus(topOffset), height);
    return {
      outputs: [
        createAreaOutput(values),
        createOutput(defineMeasure('Left leg', 'c'), '{h} ÷ sin({α})', leftLeg),
        createOutput(
          defineMeasure('Right leg', 'd'),
          '√(({a} − {b} − {c} × cos({α}))² + {h}²)',
          rightLeg,
        ),
        createOutput(
          PERIMETER,
          '{a} + {b} + {c} + {d}',
          Decimal.sum(baseA, baseB, leftLeg, rightLeg),
        ),
      ],
      drawing: [
        ...drawTrapezoid(values, topOffset, ['a', null, 'b', 'c']),
        labelPoint('α', ORIGIN, DOWN),
      ],
    };
  },
});
