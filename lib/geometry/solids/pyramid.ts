import { Decimal } from '@/lib/number/decimal';

import { getRectangleVertices } from '../drawing/polygons';
import { drawLateralFaces, projectGroundPoint } from '../drawing/polyhedra';
import { drawHeight, getProportions, labelSegment, type Drawing } from '../drawing/primitives';
import {
  BASE_AREA,
  defineMeasure,
  HEIGHT,
  LATERAL_AREA,
  LENGTH,
  SURFACE_AREA,
  VOLUME,
  WIDTH,
} from '../measure';
import { createInput, createOutput, defineShape } from '../shape';

function drawPyramid([width, depth, height]: number[]): Drawing {
  const base = getRectangleVertices(width, depth).map(([x, y]) =>
    projectGroundPoint([x - width / 2, y - depth / 2]),
  );
  const [frontLeft, frontRight, backRight] = base;
  return [
    ...drawLateralFaces(
      base,
      base.map(() => [0, height]),
    ),
    ...drawHeight(backRight[0], height),
    labelSegment('l', frontLeft, frontRight),
    labelSegment('w', frontRight, backRight),
  ];
}

export const pyramid = defineShape({
  id: 'pyramid',
  name: 'Pyramid',
  assumption: 'Rectangular base, centered tip',
  inputs: {
    length: createInput(LENGTH, '6'),
    width: createInput(WIDTH, '6'),
    height: createInput(HEIGHT, '4'),
  },
  highlights: [VOLUME, SURFACE_AREA],
  solve({ length, width, height }) {
    const baseArea = length.times(width);
    const frontSlant = Decimal.hypot(width.div(2), height);
    const sideSlant = Decimal.hypot(length.div(2), height);
    const lateralArea = length.times(frontSlant).plus(width.times(sideSlant));
    return {
      outputs: [
        createOutput(VOLUME, '{l} × {w} × {h} ÷ 3', baseArea.times(height).div(3)),
        createOutput(defineMeasure('Front slant height', 's'), '√(({w} ÷ 2)² + {h}²)', frontSlant),
        createOutput(defineMeasure('Side slant height', 't'), '√(({l} ÷ 2)² + {h}²)', sideSlant),
        createOutput(BASE_AREA, '{l} × {w}', baseArea),
        createOutput(LATERAL_AREA, '{l} × {s} + {w} × {t}', lateralArea),
        createOutput(SURFACE_AREA, '{B} + {L}', baseArea.plus(lateralArea)),
      ],
      drawing: drawPyramid(getProportions(length, width, height)),
    };
  },
});
