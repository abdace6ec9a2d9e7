import Fraction from 'fraction.js';

import { InputError } from '@/lib/InputError';
import { getAbsoluteValue } from '@/lib/integers/gcd';
import { clearDenominators } from '@/lib/rational/clearDenominators';

import { createMatrix, formatMatrixSize, getMatrixSize, type Matrix } from './matrix';
import { reduceRows, type AppliedOperation, type RowReduction } from './reduceRows';

/** Bounds the length of the intermediate fractions, which Hermes is slow to reduce. */
const MAX_RESULT_DIGITS = 120;

/** Returns the digit count of the longest entry, after `row` is scaled to integers. */
function countRowDigits(row: readonly Fraction[]): number {
  const { integers } = clearDenominators(row);
  return Math.max(...integers.map((integer) => String(getAbsoluteValue(integer)).length));
}

function assertSquare(matrix: Matrix, resultName: string): void {
  if (matrix.length !== matrix[0].length) {
    throw new InputError(
      `A is ${formatMatrixSize(matrix)}. Only a square matrix has ${resultName}.`,
    );
  }
}

/** Runs `reduceRows`, or throws an InputError when its fractions could exceed MAX_RESULT_DIGITS. */
export function reduceRowsWithinLimit(matrix: Matrix): RowReduction {
  const digitCount = matrix.reduce((sum, row) => sum + countRowDigits(row), 0);
  if (digitCount > MAX_RESULT_DIGITS) {
    throw new InputError(
      `The exact result could need more than ${MAX_RESULT_DIGITS} digits. Use shorter numbers.`,
    );
  }
  return reduceRows(matrix);
}

/** Their product is the determinant of a matrix that `operations` reduce to the identity. */
export function listDeterminantFactors(operations: readonly AppliedOperation[]): Fraction[] {
  return operations.flatMap((operation) => {
    if (operation.kind === 'add') return [];
    return operation.kind === 'swap' ? new Fraction(-1) : operation.factor.inverse();
  });
}

export function calculateDeterminant(matrix: Matrix): {
  determinant: Fraction;
  operations: AppliedOperation[];
} {
  assertSquare(matrix, 'a determinant');
  const { pivotColumnIndices, operations } = reduceRowsWithinLimit(matrix);
  const reducedDeterminant = new Fraction(pivotColumnIndices.length === matrix.length ? 1 : 0);
  const determinant = listDeterminantFactors(operations).reduce(
    (product, factor) => product.mul(factor),
    reducedDeterminant,
  );
  return { determinant, operations };
}

/** Reduces [A | I] to [I | inverse]. */
export function invertMatrix(matrix: Matrix): { inverse: Matrix; operations: AppliedOperation[] } {
  assertSquare(matrix, 'an inverse');
  const identity = createMatrix(
    getMatrixSize(matrix),
    (rowIndex, columnIndex) => new Fraction(rowIndex === columnIndex ? 1 : 0),
  );
  const { reducedMatrix, pivotColumnIndices, operations } = reduceRowsWithinLimit(
    matrix.map((row, rowIndex) => [...row, ...identity[rowIndex]]),
  );
  if (pivotColumnIndices.some((columnIndex) => columnIndex >= matrix.length)) {
    throw new InputError('Matrix is singular');
  }
  return { inverse: reducedMatrix.map((row) => row.slice(matrix.length)), operations };
}
