import { Decimal, PI, subtractWithoutResidue } from '@/lib/number/decimal';

import { drawDimension, getProportions, labelSegment, UP } from '../drawing/primitives';
import { drawBaseRadius, drawFrustum, TILT } from '../drawing/roundSolids';
import {
  BASE_AREA,
  defineMeasure,
  HEIGHT,
  LATERAL_AREA,
  RADIUS,
  SLANT_HEIGHT,
  SURFACE_AREA,
  VOLUME,
} from '../measure';
import { calculateCircleArea } from '../plane/circle';
import { createInput, createOutput, defineShape } from '../shape';

export const cone = defineShape({
  id: 'cone',
  name: 'Cone',
  explanation: 'The tip is above the center of the base. The surface area includes the base.',
  inputs: { radius: createInput(RADIUS, '3'), height: createInput(HEIGHT, '4') },
  highlights: [VOLUME, SURFACE_AREA],
  solve({ radius, height }) {
    const baseArea = calculateCircleArea(radius);
    const slantHeight = Decimal.hypot(radius, height);
    const lateralArea = PI.times(radius).times(slantHeight);
    const [width, apexY] = getProportions(radius.times(2), height);
    return {
      outputs: [
        createOutput(VOLUME, 'π × {r}² × {h} ÷ 3', baseArea.times(height).div(3)),
        createOutput(SLANT_HEIGHT, '√({r}² + {h}²)', slantHeight),
        createOutput(BASE_AREA, 'π × {r}²', baseArea),
        createOutput(LATERAL_AREA, 'π × {r} × {s}', lateralArea),
        createOutput(SURFACE_AREA, '{B} + {L}', baseArea.plus(lateralArea)),
      ],
      drawing: [
        ...drawFrustum(width, 0, apexY),
        ...drawBaseRadius('r', width / 2),
        labelSegment('s', [0, apexY], [-width / 2, 0]),
      ],
    };
  },
});

export const frustum = defineShape({
  id: 'frustum',
  name: 'Frustum',
  assumption: 'A cone with its tip cut off',
  inputs: {
    bottomRadius: createInput(defineMeasure('Bottom radius', 'R'), '5'),
    topRadius: createInput(defineMeasure('Top radius', 'r'), '2'),
    height: createInput(HEIGHT, '4'),
  },
  highlights: [VOLUME, SURFACE_AREA],
  solve({ bottomRadius, topRadius, height }) {
    const endArea = calculateCircleArea(bottomRadius).plus(calculateCircleArea(topRadius));
    const volume = PI.times(bottomRadius).times(topRadius).plus(endArea).times(height).div(3);
    const slantHeight = Decimal.hypot(subtractWithoutResidue(bottomRadius, topRadius), height);
    const lateralArea = PI.times(bottomRadius.plus(topRadius)).times(slantHeight);
    const [bottomWidth, topWidth, topY] = getProportions(
      bottomRadius.times(2),
      topRadius.times(2),
      height,
    );
    return {
      outputs: [
        createOutput(VOLUME, 'π × ({R}² + {R} × {r} + {r}²) × {h} ÷ 3', volume),
        createOutput(SLANT_HEIGHT, '√(({R} − {r})² + {h}²)', slantHeight),
        createOutput(LATERAL_AREA, 'π × ({R} + {r}) × {s}', lateralArea),
        createOutput(SURFACE_AREA, 'π × ({R}² + {r}²) + {L}', endArea.plus(lateralArea)),
      ],
      drawing: [
        ...drawFrustum(bottomWidth, topWidth, topY),
        ...drawBaseRadius('R', bottomWidth / 2),
        ...drawDimension('r', [0, topY], [topWidth / 2, topY], {
          anchor: [topWidth / 4, topY + (topWidth / 2) * TILT],
          direction: UP,
        }),
      ],
    };
  },
});
