import { PI } from '@/lib/number/decimal';

import { createInverse } from '../createInverse';
import { getProportions } from '../drawing/primitives';
import { drawBaseRadius, drawFrustum } from '../drawing/roundSolids';
import { BASE_AREA, HEIGHT, LATERAL_AREA, RADIUS, SURFACE_AREA, VOLUME } from '../measure';
import { calculateCircleArea } from '../plane/circle';
import { createInput, createOutput, defineShape, type Shape } from '../shape';

export const cylinder = defineShape({
  id: 'cylinder',
  name: 'Cylinder',
  explanation: 'The surface area includes both ends. The lateral area is the wall alone.',
  inputs: { radius: createInput(RADIUS, '3'), height: createInput(HEIGHT, '10') },
  highlights: [VOLUME, SURFACE_AREA],
  solve({ radius, height }) {
    const baseArea = calculateCircleArea(radius);
    const lateralArea = PI.times(radius).times(height).times(2);
    const [width, topY] = getProportions(radius.times(2), height);
    return {
      outputs: [
        createOutput(VOLUME, 'π × {r}² × {h}', baseArea.times(height)),
        createOutput(BASE_AREA, 'π × {r}²', baseArea),
        createOutput(LATERAL_AREA, '2 × π × {r} × {h}', lateralArea),
        createOutput(SURFACE_AREA, '2 × {B} + {L}', baseArea.times(2).plus(lateralArea)),
      ],
      drawing: [...drawFrustum(width, width, topY), ...drawBaseRadius('r', width / 2)],
    };
  },
});

const volumeInput = createInput(VOLUME, '330');

export const CYLINDER_VARIANTS: Shape[] = [
  { ...cylinder, modeLabel: 'Find volume' },
  createInverse(cylinder, {
    id: 'find-height',
    modeLabel: 'Find height',
    inputs: { radius: cylinder.inputs.radius, volume: volumeInput },
    unknownName: 'height',
    formula: '{V} ÷ (π × {r}²)',
    findBaseValues: ({ radius, volume }) => ({
      radius,
      height: volume.div(calculateCircleArea(radius)),
    }),
  }),
  createInverse(cylinder, {
    id: 'find-radius',
    modeLabel: 'Find radius',
    inputs: { height: cylinder.inputs.height, volume: volumeInput },
    unknownName: 'radius',
    formula: '√({V} ÷ (π × {h}))',
    findBaseValues: ({ height, volume }) => ({
      height,
      radius: volume.div(PI.times(height)).sqrt(),
    }),
  }),
];
