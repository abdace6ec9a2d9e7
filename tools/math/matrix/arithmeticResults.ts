import type { ToolResult } from '@/components/results/toolResult';
import {
  addMatrices,
  multiplyMatrices,
  subtractMatrices,
  transposeMatrix,
} from '@/lib/matrix/matrixArithmetic';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { describeDotProduct } from '@/lib/vector/vectorSteps';

import { buildPrimaryMatrix, type BinaryValues, type UnaryValues } from './primaryMatrix';

export function buildTransposeResult(
  { matrixA, notation }: UnaryValues,
  formatter: NumberFormatter,
): ToolResult {
  return {
    ...buildPrimaryMatrix('Transpose', transposeMatrix(matrixA), notation, formatter),
    formula: 'Entry (i, j) = A(j, i)',
  };
}

export function buildSumResult(
  { matrixA, matrixB, notation }: BinaryValues,
  formatter: NumberFormatter,
): ToolResult {
  return {
    ...buildPrimaryMatrix('A + B', addMatrices(matrixA, matrixB), notation, formatter),
    formula: 'Entry (i, j) = A(i, j) + B(i, j)',
  };
}

export function buildDifferenceResult(
  { matrixA, matrixB, notation }: BinaryValues,
  formatter: NumberFormatter,
): ToolResult {
  return {
    ...buildPrimaryMatrix('A − B', subtractMatrices(matrixA, matrixB), notation, formatter),
    formula: 'Entry (i, j) = A(i, j) − B(i, j)',
  };
}

export function buildProductResult(
  { matrixA, matrixB, notation }: BinaryValues,
  formatter: NumberFormatter,
): ToolResult {
  return {
    ...buildPrimaryMatrix('A × B', multiplyMatrices(matrixA, matrixB), notation, formatter),
    formula: 'Entry (i, j) = row i of A · column j of B',
    steps: transposeMatrix(matrixB).map(
      (column, index) =>
        `Entry (1, ${index + 1}) = ${describeDotProduct(matrixA[0], column, formatter)}`,
    ),
    explanation: 'The steps show the first row. Every row is found in the same way.',
  };
}
