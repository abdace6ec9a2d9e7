import { PI } from '@/lib/number/decimal';

import { createInverse } from '../createInverse';
import { drawEdge, drawFace, drawHiddenEdge, sampleArc } from '../drawing/primitives';
import { drawBaseRadius, sampleHorizontalArc } from '../drawing/roundSolids';
import { BASE_AREA, defineMeasure, DIAMETER, RADIUS, SURFACE_AREA, VOLUME } from '../measure';
import {
  calculateCircleArea,
  CIRCLE_DRAWING,
  createDiameterInverse,
  listRadiusOutputs,
} from '../plane/circle';
import { createInput, createOutput, defineShape, type Shape } from '../shape';

export const sphere = defineShape({
  id: 'sphere',
  name: 'Sphere',
  inputs: { radius: createInput(RADIUS, '2') },
  highlights: [VOLUME, SURFACE_AREA, DIAMETER],
  solve({ radius }) {
    const surfaceArea = calculateCircleArea(radius).times(4);
    return {
      outputs: [
        createOutput(VOLUME, '4 × π × {r}³ ÷ 3', surfaceArea.times(radius).div(3)),
        createOutput(SURFACE_AREA, '4 × π × {r}²', surfaceArea),
        ...listRadiusOutputs(radius),
      ],
      drawing: [
        ...CIRCLE_DRAWING,
        drawHiddenEdge(sampleHorizontalArc(1, 0, 0, 180)),
        drawEdge(sampleHorizontalArc(1, 0, 180, 360)),
      ],
    };
  },
});

export const hemisphere = defineShape({
  id: 'hemisphere',
  name: 'Hemisphere',
  assumption: 'The surface includes the flat base',
  inputs: sphere.inputs,
  highlights: [VOLUME, SURFACE_AREA],
  solve({ radius }) {
    const baseArea = calculateCircleArea(radius);
    return {
      outputs: [
        createOutput(VOLUME, '2 × π × {r}³ ÷ 3', baseArea.times(radius).times(2).div(3)),
        createOutput(BASE_AREA, 'π × {r}²', baseArea),
        createOutput(defineMeasure('Curved area', 'L', 'area'), '2 × π × {r}²', baseArea.times(2)),
        createOutput(SURFACE_AREA, '{B} + {L}', baseArea.times(3)),
      ],
      drawing: [
        drawFace([...sampleArc(1, { end: 180 }), ...sampleHorizontalArc(1, 0, 180, 360)]),
        drawHiddenEdge(sampleHorizontalArc(1, 0, 0, 180)),
        ...drawBaseRadius('r', 1),
      ],
    };
  },
});

export const SPHERE_VARIANTS: Shape[] = [
  { ...sphere, modeLabel: 'By radius' },
  createDiameterInverse(sphere, '4'),
  createInverse(sphere, {
    id: 'from-volume',
    modeLabel: 'By volume',
    inputs: { volume: createInput(VOLUME, '1000') },
    unknownName: 'radius',
    formula: '³√(3 × {V} ÷ (4 × π))',
    findBaseValues: ({ volume }) => ({ radius: volume.times(3).div(PI.times(4)).cbrt() }),
  }),
  createInverse(sphere, {
    id: 'from-surface',
    modeLabel: 'By surface',
    inputs: { surfaceArea: createInput(SURFACE_AREA, '100') },
    unknownName: 'radius',
    formula: '√({S} ÷ (4 × π))',
    findBaseValues: ({ surfaceArea }) => ({ radius: surfaceArea.div(PI.times(4)).sqrt() }),
  }),
];
