import { InputError } from '@/lib/InputError';
import { addVectors, calculateDotProduct, subtractVectors } from '@/lib/vector/vector';

import { formatMatrixSize, type Matrix } from './matrix';

function createSizeError(left: Matrix, right: Matrix, requirement: string): InputError {
  return new InputError(
    `A is ${formatMatrixSize(left)} and B is ${formatMatrixSize(right)}. ${requirement}`,
  );
}

function assertSameSize(left: Matrix, right: Matrix): void {
  if (left.length !== right.length || left[0].length !== right[0].length) {
    throw createSizeError(left, right, 'They must be the same size.');
  }
}

export function transposeMatrix(matrix: Matrix): Matrix {
  return matrix[0].map((_, columnIndex) => matrix.map((row) => row[columnIndex]));
}

export function addMatrices(left: Matrix, right: Matrix): Matrix {
  assertSameSize(left, right);
  return left.map((row, rowIndex) => addVectors(row, right[rowIndex]));
}

export function subtractMatrices(left: Matrix, right: Matrix): Matrix {
  assertSameSize(left, right);
  return left.map((row, rowIndex) => subtractVectors(row, right[rowIndex]));
}

export function multiplyMatrices(left: Matrix, right: Matrix): Matrix {
  if (left[0].length !== right.length) {
    throw createSizeError(left, right, 'A needs as many columns as B has rows.');
  }
  const columns = transposeMatrix(right);
  return left.map((row) => columns.map((column) => calculateDotProduct(row, column)));
}
