import { InputError } from '@/lib/InputError';
import { clampNumber } from '@/lib/number/clampNumber';
import { PI } from '@/lib/number/decimal';

import {
  DIMENSION_OFFSET,
  drawDimension,
  drawFace,
  drawHiddenEdge,
  RIGHT,
  sampleArc,
  type Drawing,
  type Point,
} from '../drawing/primitives';
import { defineMeasure, SURFACE_AREA, VOLUME } from '../measure';
import { isLessThan } from '../relations';
import { createInput, createOutput, defineShape } from '../shape';

/** Steeper than the view of the other solids, so that the hole shows. */
const TORUS_TILT = 0.6;

/** The outline of a torus is the projected center line, offset by the tube radius to both sides. */
function drawTorus(radiusRatio: number): Drawing {
  const tubeRadius = clampNumber(radiusRatio, 0.1, 0.5);
  const centerLine = sampleArc(1, { aspectRatio: TORUS_TILT });
  const offsetCenterLine = (distance: number) =>
    centerLine.map(([x, y]): Point => {
      const normalY = y / TORUS_TILT ** 2;
      const factor = distance / Math.hypot(x, normalY);
      return [x + factor * x, y + factor * normalY];
    });
  // Points that cross the horizontal axis are covered by the tube.
  const hole = offsetCenterLine(-tubeRadius).filter(([, y], index) => y * centerLine[index][1] > 0);
  const dimensionY = -(TORUS_TILT + tubeRadius + DIMENSION_OFFSET);
  const outerPoint: Point = [1 + tubeRadius, 0];
  return [
    drawFace(offsetCenterLine(tubeRadius), hole),
    ...[-1, 1].map((x) => drawHiddenEdge(sampleArc(tubeRadius, { center: [x, 0] }))),
    ...[-1, 0].map((x) =>
      drawHiddenEdge([
        [x, 0],
        [x, dimensionY],
      ]),
    ),
    ...drawDimension('R', [-1, dimensionY], [0, dimensionY]),
    ...drawDimension('r', RIGHT, outerPoint, { anchor: outerPoint, direction: RIGHT }),
  ];
}

export const torus = defineShape({
  id: 'torus',
  name: 'Torus',
  assumption: 'The major radius ends at mid-tube',
  inputs: {
    majorRadius: createInput(defineMeasure('Major radius', 'R'), '9'),
    tubeRadius: createInput(defineMeasure('Tube radius', 'r'), '3'),
  },
  highlights: [VOLUME, SURFACE_AREA],
  solve({ majorRadius, tubeRadius }) {
    if (isLessThan(majorRadius, tubeRadius)) {
      throw new InputError('The tube radius cannot be more than the major radius', 'tubeRadius');
    }
    const surfaceArea = PI.pow(2).times(majorRadius).times(tubeRadius).times(4);
    return {
      outputs: [
        createOutput(VOLUME, '2 × π² × {R} × {r}²', surfaceArea.times(tubeRadius).div(2)),
        createOutput(SURFACE_AREA, '4 × π² × {R} × {r}', surfaceArea),
      ],
      drawing: drawTorus(tubeRadius.div(majorRadius).toNumber()),
    };
  },
});
