import { calculateSine } from '@/lib/expression/operations/trigonometry';
import { InputError } from '@/lib/InputError';
import { clampNumber } from '@/lib/number/clampNumber';
import { PI } from '@/lib/number/decimal';

import {
  DOWN,
  drawDimension,
  drawEdge,
  drawFace,
  getPolarPoint,
  labelPoint,
  labelSegment,
  ORIGIN,
  RIGHT,
  sampleArc,
  type Drawing,
} from '../drawing/primitives';
import { AREA, defineMeasure, PERIMETER, RADIUS, WIDTH } from '../measure';
import { isLessThan, subtractSquares } from '../relations';
import { createInput, createOutput, defineShape } from '../shape';

const ARC_LENGTH = defineMeasure('Arc length', 's');

function drawSector(degrees: number): Drawing {
  const bisector = getPolarPoint(1, degrees / 2);
  // A narrow sector has no room for the label of its angle.
  const labelDistance = degrees < 45 ? 1 : 0.2;
  return [
    drawFace([ORIGIN, ...sampleArc(1, { end: degrees })]),
    drawEdge(sampleArc(0.2, { end: degrees })),
    labelSegment('r', ORIGIN, RIGHT),
    labelPoint('α', getPolarPoint(labelDistance, degrees / 2), bisector),
  ];
}

export const sector = defineShape({
  id: 'sector',
  name: 'Sector',
  inputs: {
    radius: createInput(RADIUS, '5'),
    centralAngle: createInput(defineMeasure('Angle', 'α', 'angle'), '60'),
  },
  highlights: [AREA, PERIMETER, ARC_LENGTH],
  solve({ radius, centralAngle }) {
    if (!isLessThan(centralAngle, 360)) {
      throw new InputError(
        'A sector must be less than a full circle, 360° (2π rad)',
        'centralAngle',
      );
    }
    const arcLength = PI.times(radius).times(centralAngle).div(180);
    const chord = calculateSine(centralAngle.div(2), 'deg').times(radius).times(2);
    return {
      outputs: [
        createOutput(AREA, 'π × {r}² × {α} ÷ 360°', arcLength.times(radius).div(2)),
        createOutput(ARC_LENGTH, '2 × π × {r} × {α} ÷ 360°', arcLength),
        createOutput(PERIMETER, '2 × {r} + {s}', radius.times(2).plus(arcLength)),
        createOutput(defineMeasure('Chord', 'c'), '2 × {r} × sin({α} ÷ 2)', chord),
      ],
      drawing: drawSector(centralAngle.toNumber()),
    };
  },
});

function drawRing(radiusRatio: number): Drawing {
  const innerRadius = clampNumber(radiusRatio, 0.1, 0.95);
  const outerPoint = getPolarPoint(1, 50);
  return [
    drawFace(sampleArc(1), sampleArc(innerRadius)),
    ...drawDimension('R', ORIGIN, outerPoint, { anchor: outerPoint, direction: outerPoint }),
    ...drawDimension('r', ORIGIN, [innerRadius, 0], {
      anchor: [innerRadius / 4, 0],
      direction: DOWN,
    }),
  ];
}

export const ring = defineShape({
  id: 'ring',
  name: 'Ring',
  explanation: 'The perimeter is the outer and the inner circle together.',
  inputs: {
    outerRadius: createInput(defineMeasure('Outer radius', 'R'), '10'),
    innerRadius: createInput(defineMeasure('Inner radius', 'r'), '6'),
  },
  highlights: [AREA, PERIMETER],
  solve({ outerRadius, innerRadius }) {
    if (!isLessThan(innerRadius, outerRadius)) {
      throw new InputError('The inner radius must be less than the outer radius', 'innerRadius');
    }
    return {
      outputs: [
        createOutput(
          AREA,
          'π × ({R}² − {r}²)',
          PI.times(subtractSquares(outerRadius, innerRadius)),
        ),
        createOutput(
          PERIMETER,
          '2 × π × ({R} + {r})',
          PI.times(outerRadius.plus(innerRadius)).times(2),
        ),
        createOutput(WIDTH, '{R} − {r}', outerRadius.minus(innerRadius)),
      ],
      drawing: drawRing(innerRadius.div(outerRadius).toNumber()),
    };
  },
});
