import type Fraction from 'fraction.js';

import { sumProducts } from '@/lib/rational/sumProducts';
import { replaceItem } from '@/lib/replaceItem';

import type { Matrix } from './matrix';

/** `scale` multiplies the row by `factor`. `add` adds `factor` times the other row to it. */
export type RowOperation =
  | { kind: 'swap'; rowIndex: number; otherRowIndex: number }
  | { kind: 'scale'; rowIndex: number; factor: Fraction }
  | { kind: 'add'; rowIndex: number; otherRowIndex: number; factor: Fraction };

/** An operation with the matrix that it produced. */
export type AppliedOperation = RowOperation & { result: Matrix };

export type RowReduction = {
  reducedMatrix: Matrix;
  /** The column of each nonzero row's leading 1. Its length is the rank. */
  pivotColumnIndices: number[];
  operations: AppliedOperation[];
};

function applyRowOperation(matrix: Matrix, operation: RowOperation): Matrix {
  const { rowIndex } = operation;
  const row = matrix[rowIndex];
  if (operation.kind === 'swap') {
    const { otherRowIndex } = operation;
    return replaceItem(replaceItem(matrix, rowIndex, matrix[otherRowIndex]), otherRowIndex, row);
  }

  const newRow = row.map((entry, columnIndex) =>
    operation.kind === 'scale'
      ? entry.mul(operation.factor)
      : sumProducts([[entry], [operation.factor, matrix[operation.otherRowIndex][columnIndex]]]),
  );
  return replaceItem(matrix, rowIndex, newRow);
}

/** Exact Gauss–Jordan elimination to the reduced row echelon form. */
export function reduceRows(matrix: Matrix): RowReduction {
  let reducedMatrix = matrix;
  const pivotColumnIndices: number[] = [];
  const operations: AppliedOperation[] = [];

  function performOperation(operation: RowOperation) {
    reducedMatrix = applyRowOperation(reducedMatrix, operation);
    operations.push({ ...operation, result: reducedMatrix });
  }

  for (let columnIndex = 0; columnIndex < matrix[0].length; columnIndex++) {
    const pivotRowIndex = pivotColumnIndices.length;
    const nonzeroRowIndex = reducedMatrix.findIndex(
      (row, rowIndex) => rowIndex >= pivotRowIndex && !row[columnIndex].equals(0),
    );
    if (nonzeroRowIndex === -1) continue;

    if (nonzeroRowIndex !== pivotRowIndex) {
      performOperation({ kind: 'swap', rowIndex: pivotRowIndex, otherRowIndex: nonzeroRowIndex });
    }
    const pivot = reducedMatrix[pivotRowIndex][columnIndex];
    if (!pivot.equals(1)) {
      performOperation({ kind: 'scale', rowIndex: pivotRowIndex, factor: pivot.inverse() });
    }
    for (let rowIndex = 0; rowIndex < matrix.length; rowIndex++) {
      const entry = reducedMatrix[rowIndex][columnIndex];
      if (rowIndex === pivotRowIndex || entry.equals(0)) continue;
      performOperation({
        kind: 'add',
        rowIndex,
        otherRowIndex: pivotRowIndex,
        factor: entry.neg(),
      });
    }
    pivotColumnIndices.push(columnIndex);
  }

  return { reducedMatrix, pivotColumnIndices, operations };
}
