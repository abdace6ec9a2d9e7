import type { ToolResult } from '@/components/results/toolResult';
import {
  calculateDeterminant,
  invertMatrix,
  reduceRowsWithinLimit,
} from '@/lib/matrix/elimination';
import {
  describeDeterminant,
  describeForwardElimination,
  describeInverse,
  describeOperations,
} from '@/lib/matrix/eliminationSteps';
import type { Matrix } from '@/lib/matrix/matrix';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { buildPrimaryMatrix, formatEntry, type UnaryValues } from './primaryMatrix';

export function buildDeterminantResult(
  { matrixA, notation }: UnaryValues,
  formatter: NumberFormatter,
): ToolResult {
  const solution = calculateDeterminant(matrixA);
  return {
    primary: {
      label: 'Determinant',
      value: formatEntry(solution.determinant, notation, formatter),
    },
    ...describeDeterminant(matrixA, solution, formatter),
  };
}

export function buildInverseResult(
  { matrixA, notation }: UnaryValues,
  formatter: NumberFormatter,
): ToolResult {
  const { inverse, operations } = invertMatrix(matrixA);
  return {
    ...buildPrimaryMatrix('Inverse', inverse, notation, formatter),
    ...describeInverse(matrixA, operations, formatter),
  };
}

export function buildRankResult(
  { matrixA }: { matrixA: Matrix },
  formatter: NumberFormatter,
): ToolResult {
  const { pivotColumnIndices, operations } = reduceRowsWithinLimit(matrixA);
  return {
    primary: { label: 'Rank', value: formatter.formatInteger(pivotColumnIndices.length) },
    formula: 'Rank = number of nonzero rows after row reduction',
    steps: describeForwardElimination(matrixA, operations, formatter),
  };
}

export function buildEchelonResult(
  { matrixA, notation }: UnaryValues,
  formatter: NumberFormatter,
): ToolResult {
  const { reducedMatrix, operations } = reduceRowsWithinLimit(matrixA);
  return {
    ...buildPrimaryMatrix('Reduced form (RREF)', reducedMatrix, notation, formatter),
    formula:
      'Reduced row echelon form: each nonzero row starts with a 1, the only nonzero entry of its column',
    steps: describeOperations(matrixA, operations, formatter),
  };
}
