import type Fraction from 'fraction.js';

import { createRange } from '@/lib/createRange';

/** At least one row. All rows have the same length, which is at least 1. */
export type Matrix<Entry = Fraction> = readonly (readonly Entry[])[];

export type MatrixSize = { rowCount: number; columnCount: number };

export function createMatrix<Entry>(
  { rowCount, columnCount }: MatrixSize,
  getEntry: (rowIndex: number, columnIndex: number) => Entry,
): Entry[][] {
  return createRange(rowCount).map((rowIndex) =>
    createRange(columnCount).map((columnIndex) => getEntry(rowIndex, columnIndex)),
  );
}

export function getMatrixSize(matrix: Matrix<unknown>): MatrixSize {
  return { rowCount: matrix.length, columnCount: matrix[0].length };
}

/** Returns rows by columns: "2×3". */
export function formatMatrixSize(matrix: Matrix<unknown>): string {
  return `${matrix.length}×${matrix[0].length}`;
}
