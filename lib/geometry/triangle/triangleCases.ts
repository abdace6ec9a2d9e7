import { Decimal } from '@/lib/number/decimal';

import { defineMeasure } from '../measure';
import { createInput, createOutput, defineShape, type Output, type Shape } from '../shape';
import {
  solveFromAngles,
  solveFromIncludedAngle,
  solveFromOppositeAngle,
  solveFromSides,
} from './solveTriangle';
import {
  ANGLE_A,
  ANGLE_B,
  ANGLE_C,
  createTriangleSolution,
  SIDE_A,
  SIDE_B,
  SIDE_C,
  TRIANGLE_AREA,
  type Triangle,
} from './triangleSolution';

const ANGLE_A_FORMULA = 'arccos(({b}² + {c}² − {a}²) ÷ (2 × {b} × {c}))';

function createAreaOutput({ area }: Triangle): Output {
  return createOutput(TRIANGLE_AREA, '{a} × {b} × sin({C}) ÷ 2', area);
}

function createAngleCOutput({ angles }: Triangle): Output {
  return createOutput(ANGLE_C, '180° − {A} − {B}', angles[2]);
}

export const sideSideSide = defineShape({
  id: 'sss',
  name: 'Triangle',
  modeLabel: 'SSS',
  assumption: 'Three sides',
  inputs: {
    sideA: createInput(SIDE_A, '13'),
    sideB: createInput(SIDE_B, '14'),
    sideC: createInput(SIDE_C, '15'),
  },
  highlights: [TRIANGLE_AREA],
  summary: [ANGLE_A, ANGLE_B, ANGLE_C],
  solve({ sideA, sideB, sideC }) {
    const solved = solveFromSides([sideA, sideB, sideC]);
    return createTriangleSolution(solved, [
      createOutput(
        defineMeasure('Semiperimeter', 's'),
        '({a} + {b} + {c}) ÷ 2',
        Decimal.sum(...solved.sides).div(2),
      ),
      createOutput(TRIANGLE_AREA, '√({s} × ({s} − {a}) × ({s} − {b}) × ({s} − {c}))', solved.area),
      createOutput(ANGLE_A, ANGLE_A_FORMULA, solved.angles[0]),
      createOutput(ANGLE_B, 'arccos(({a}² + {c}² − {b}²) ÷ (2 × {a} × {c}))', solved.angles[1]),
      createAngleCOutput(solved),
    ]);
  },
});

const sideAngleSide = defineShape({
  id: 'sas',
  name: 'Triangle',
  modeLabel: 'SAS',
  assumption: 'Two sides and the angle between',
  inputs: {
    sideA: createInput(SIDE_A, '5'),
    sideB: createInput(SIDE_B, '8'),
    angleC: createInput(ANGLE_C, '60'),
  },
  highlights: [TRIANGLE_AREA],
  summary: [SIDE_C, ANGLE_A, ANGLE_B],
  solve({ sideA, sideB, angleC }) {
    const solved = solveFromIncludedAngle(sideA, sideB, angleC);
    return createTriangleSolution(solved, [
      createOutput(SIDE_C, '√({a}² + {b}² − 2 × {a} × {b} × cos({C}))', solved.sides[2]),
      createOutput(ANGLE_A, ANGLE_A_FORMULA, solved.angles[0]),
      createOutput(ANGLE_B, '180° − {A} − {C}', solved.angles[1]),
      createAreaOutput(solved),
    ]);
  },
});

const angleInputs = { angleA: createInput(ANGLE_A, '45'), angleB: createInput(ANGLE_B, '60') };

const angleSideAngle = defineShape({
  id: 'asa',
  name: 'Triangle',
  modeLabel: 'ASA',
  assumption: 'Two angles and the side between',
  inputs: { ...angleInputs, sideC: createInput(SIDE_C, '10') },
  highlights: [TRIANGLE_AREA],
  summary: [SIDE_A, SIDE_B, ANGLE_C],
  solve({ angleA, angleB, sideC }) {
    const solved = solveFromAngles(angleA, angleB, sideC, 2);
    return createTriangleSolution(solved, [
      createAngleCOutput(solved),
      createOutput(SIDE_A, '{c} × sin({A}) ÷ sin({C})', solved.sides[0]),
      createOutput(SIDE_B, '{c} × sin({B}) ÷ sin({C})', solved.sides[1]),
      createAreaOutput(solved),
    ]);
  },
});

const angleAngleSide = defineShape({
  id: 'aas',
  name: 'Triangle',
  modeLabel: 'AAS',
  assumption: 'Two angles and the side opposite A',
  inputs: { ...angleInputs, sideA: createInput(SIDE_A, '10') },
  highlights: [TRIANGLE_AREA],
  summary: [SIDE_B, SIDE_C, ANGLE_C],
  solve({ angleA, angleB, sideA }) {
    const solved = solveFromAngles(angleA, angleB, sideA, 0);
    return createTriangleSolution(solved, [
      createAngleCOutput(solved),
      createOutput(SIDE_B, '{a} × sin({B}) ÷ sin({A})', solved.sides[1]),
      createOutput(SIDE_C, '{a} × sin({C}) ÷ sin({A})', solved.sides[2]),
      createAreaOutput(solved),
    ]);
  },
});

const ACUTE_ANGLE_B_FORMULA = 'arcsin({b} × sin({A}) ÷ {a})';
const ANGLE_B_FORMULAS = [ACUTE_ANGLE_B_FORMULA, `180° − ${ACUTE_ANGLE_B_FORMULA}`];

const sideSideAngle = defineShape({
  id: 'ssa',
  name: 'Triangle',
  modeLabel: 'SSA',
  assumption: 'Two sides and the angle opposite a',
  inputs: {
    sideA: createInput(SIDE_A, '6'),
    sideB: createInput(SIDE_B, '8'),
    angleA: createInput(ANGLE_A, '35'),
  },
  highlights: [ANGLE_B],
  summary: [ANGLE_C, SIDE_C],
  solve({ sideA, sideB, angleA }, formatLength) {
    const triangles = solveFromOppositeAngle(sideA, sideB, angleA, formatLength);
    const [solution, alternative] = triangles.map((solved, index) =>
      createTriangleSolution(solved, [
        createOutput(ANGLE_B, ANGLE_B_FORMULAS[index], solved.angles[1]),
        createAngleCOutput(solved),
        createOutput(SIDE_C, '{a} × sin({C}) ÷ sin({A})', solved.sides[2]),
        createAreaOutput(solved),
      ]),
    );
    return { ...solution, alternative };
  },
});

export const TRIANGLE_CASES: Shape[] = [
  sideSideSide,
  sideAngleSide,
  angleSideAngle,
  angleAngleSide,
  sideSideAngle,
];
