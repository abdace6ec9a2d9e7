import { Decimal } from '@/lib/number/decimal';

import { createInverse } from '../createInverse';
import { getRectangleVertices } from '../drawing/polygons';
import { drawPrism } from '../drawing/polyhedra';
import { defineMeasure, SPACE_DIAGONAL, SURFACE_AREA, VOLUME } from '../measure';
import { createInput, createOutput, defineShape, type Shape } from '../shape';

export const cube = defineShape({
  id: 'cube',
  name: 'Cube',
  inputs: { edge: createInput(defineMeasure('Edge', 'a'), '3') },
  highlights: [VOLUME, SURFACE_AREA, SPACE_DIAGONAL],
  solve: ({ edge }) => ({
    outputs: [
      createOutput(VOLUME, '{a}³', edge.pow(3)),
      createOutput(SURFACE_AREA, '6 × {a}²', edge.pow(2).times(6)),
      createOutput(SPACE_DIAGONAL, '{a} × √3', Decimal.hypot(edge, edge, edge)),
      createOutput(defineMeasure('Face diagonal', 'f'), '{a} × √2', Decimal.hypot(edge, edge)),
    ],
    drawing: drawPrism(getRectangleVertices(1, 1), 1, ['a'], 'a'),
  }),
});

export const CUBE_VARIANTS: Shape[] = [
  { ...cube, modeLabel: 'By edge' },
  createInverse(cube, {
    id: 'from-volume',
    modeLabel: 'By volume',
    inputs: { volume: createInput(VOLUME, '27') },
    unknownName: 'edge',
    formula: '³√{V}',
    findBaseValues: ({ volume }) => ({ edge: volume.cbrt() }),
  }),
  createInverse(cube, {
    id: 'from-surface',
    modeLabel: 'By surface',
    inputs: { surfaceArea: createInput(SURFACE_AREA, '54') },
    unknownName: 'edge',
    formula: '√({S} ÷ 6)',
    findBaseValues: ({ surfaceArea }) => ({ edge: surfaceArea.div(6).sqrt() }),
  }),
  createInverse(cube, {
    id: 'from-diagonal',
    modeLabel: 'By diagonal',
    inputs: { spaceDiagonal: createInput(SPACE_DIAGONAL, '10') },
    unknownName: 'edge',
    formula: '{d} ÷ √3',
    findBaseValues: ({ spaceDiagonal }) => ({ edge: spaceDiagonal.div(Decimal.sqrt(3)) }),
  }),
];
