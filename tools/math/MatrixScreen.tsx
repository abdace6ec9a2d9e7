import { createChoiceField } from '@/components/form/fields/choiceField';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode } from '@/components/form/toolMode';
import type { ToolScreenProps } from '@/lib/catalog/tool';

import {
  buildDifferenceResult,
  buildProductResult,
  buildSumResult,
  buildTransposeResult,
} from './matrix/arithmeticResults';
import { DimensionPickers } from './matrix/DimensionPickers';
import {
  buildDeterminantResult,
  buildEchelonResult,
  buildInverseResult,
  buildRankResult,
} from './matrix/eliminationResults';
import { createMatrixField } from './matrix/matrixField';
import { SquareSizeStepper } from './matrix/SquareSizeStepper';

const INITIAL_CELLS_A = [
  ['4', '7'],
  ['2', '6'],
];
const INITIAL_CELLS_B = [
  ['1', '2'],
  ['3', '4'],
];

const matrixA = createMatrixField('Matrix A', INITIAL_CELLS_A, DimensionPickers);
const squareMatrixA = createMatrixField('Matrix A', INITIAL_CELLS_A, SquareSizeStepper);
const matrixB = createMatrixField('Matrix B', INITIAL_CELLS_B, DimensionPickers);
const notation = createChoiceField({
  label: 'Show result as',
  options: [
    { value: 'fractions', label: 'Fractions' },
    { value: 'decimals', label: 'Decimals' },
  ],
});

const squareFields = { matrixA: squareMatrixA, notation };
const unaryFields = { matrixA, notation };
const binaryFields = { matrixA, matrixB, notation };

const modes = [
  createMode({
    id: 'determinant',
    label: 'Determinant',
    fields: squareFields,
    buildResult: buildDeterminantResult,
  }),
  createMode({
    id: 'inverse',
    label: 'Inverse',
    fields: squareFields,
    buildResult: buildInverseResult,
  }),
  createMode({
    id: 'transpose',
    label: 'Transpose',
    fields: unaryFields,
    buildResult: buildTransposeResult,
  }),
  createMode({ id: 'add', label: 'Add', fields: binaryFields, buildResult: buildSumResult }),
  createMode({
    id: 'subtract',
    label: 'Subtract',
    fields: binaryFields,
    buildResult: buildDifferenceResult,
  }),
  createMode({
    id: 'multiply',
    label: 'Multiply',
    fields: binaryFields,
    buildResult: buildProductResult,
  }),
  createMode({ id: 'rank', label: 'Rank', fields: { matrixA }, buildResult: buildRankResult }),
  createMode({
    id: 'rref',
    label: 'Row reduce',
    fields: unaryFields,
    buildResult: buildEchelonResult,
  }),
];

export default function MatrixScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
