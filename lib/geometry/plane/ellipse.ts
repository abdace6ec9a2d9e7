import { PI, subtractWithoutResidue, type Decimal } from '@/lib/number/decimal';

import {
  drawDimension,
  drawFace,
  getProportions,
  ORIGIN,
  RIGHT,
  sampleArc,
  UP,
} from '../drawing/primitives';
import { AREA, defineMeasure, PERIMETER } from '../measure';
import { createInput, createOutput, defineShape } from '../shape';

/** Gauss's method: P = 2π × (a² − Σ 2ⁿ⁻¹cₙ²) ÷ AGM(a, b), where cₙ² = aₙ² − bₙ². */
function calculateEllipsePerimeter(semiAxisA: Decimal, semiAxisB: Decimal): Decimal {
  let [arithmeticMean, geometricMean] = [semiAxisA, semiAxisB];
  let numerator = semiAxisA.pow(2).plus(semiAxisB.pow(2)).div(2);
  for (
    let weight = 1;
    !subtractWithoutResidue(arithmeticMean, geometricMean).isZero();
    weight *= 2
  ) {
    numerator = numerator.minus(arithmeticMean.minus(geometricMean).div(2).pow(2).times(weight));
    [arithmeticMean, geometricMean] = [
      arithmeticMean.plus(geometricMean).div(2),
      arithmeticMean.times(geometricMean).sqrt(),
    ];
  }
  return PI.times(2).times(numerator).div(arithmeticMean);
}

export const ellipse = defineShape({
  id: 'ellipse',
  name: 'Ellipse',
  assumption: 'A semi-axis runs from center to edge',
  explanation: 'E(m) is the complete elliptic integral of the second kind with parameter m.',
  inputs: {
    semiAxisA: createInput(defineMeasure('Semi-axis a', 'a'), '5'),
    semiAxisB: createInput(defineMeasure('Semi-axis b', 'b'), '3'),
  },
  highlights: [AREA, PERIMETER],
  solve({ semiAxisA, semiAxisB }) {
    const [radiusX, radiusY] = getProportions(semiAxisA, semiAxisB);
    return {
      outputs: [
        createOutput(AREA, 'π × {a} × {b}', PI.times(semiAxisA).times(semiAxisB)),
        createOutput(
          PERIMETER,
          '4 × {a} × E(1 − {b}² ÷ {a}²)',
          calculateEllipsePerimeter(semiAxisA, semiAxisB),
        ),
      ],
      drawing: [
        drawFace(sampleArc(radiusX, { aspectRatio: radiusY / radiusX })),
        ...drawDimension('a', ORIGIN, [radiusX, 0], { anchor: [radiusX, 0], direction: RIGHT }),
        ...drawDimension('b', ORIGIN, [0, radiusY], { anchor: [0, radiusY], direction: UP }),
      ],
    };
  },
});
