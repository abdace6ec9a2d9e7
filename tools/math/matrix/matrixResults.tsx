import type Fraction from 'fraction.js';

import type { ToolResult } from '@/components/results/toolResult';
import { describeRowOperation } from '@/lib/matrix/describeRowOperation';
import {
  calculateDeterminant,
  invertMatrix,
  reduceRowsWithinLimit,
} from '@/lib/matrix/elimination';
import type { Matrix } from '@/lib/matrix/matrix';
import {
  addMatrices,
  multiplyMatrices,
  subtractMatrices,
  transposeMatrix,
} from '@/lib/matrix/matrixArithmetic';
import type { RowOperation } from '@/lib/matrix/reduceRows';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatFraction } from '@/lib/rational/formatFraction';
import { convertToDecimal } from '@/lib/rational/fraction';
import { describeDotProduct, formatProduct } from '@/lib/vector/describeDotProduct';

import { ResultMatrix } from './ResultMatrix';

type Notation = 'fractions' | 'decimals';
type UnaryValues = { matrixA: Matrix; notation: Notation };
type BinaryValues = UnaryValues & { matrixB: Matrix };

function formatEntry(entry: Fraction, notation: Notation, formatter: NumberFormatter): string {
  return notation === 'fractions'
    ? formatFraction(entry, formatter)
    : formatter.formatNumber(convertToDecimal(entry));
}

function buildPrimaryMatrix(
  label: string,
  matrix: Matrix,
  notation: Notation,
  formatter: NumberFormatter,
) {
  const cells = matrix.map((row) => row.map((entry) => formatEntry(entry, notation, formatter)));
  return {
    primary: {
      label,
      value: cells.map((row) => `[${formatter.formatList(row)}]`).join('\n'),
      copyText: cells.map((row) => row.join('\t')).join('\n'),
    },
    primaryContent: <ResultMatrix cells={cells} />,
  };
}

function describeOperations(operations: RowOperation[], formatter: NumberFormatter): string[] {
  return operations.map((operation) => describeRowOperation(operation, formatter));
}

export function buildDeterminantResult(
  { matrixA, notation }: UnaryValues,
  formatter: NumberFormatter,
): ToolResult {
  const { determinant, operations } = calculateDeterminant(matrixA);
  const primary = { label: 'Determinant', value: formatEntry(determinant, notation, formatter) };
  if (matrixA.length === 2) {
    const [[a, b], [c, d]] = matrixA;
    return {
      primary,
      formula: 'det [a b; c d] = a × d − b × c',
      steps: [
        `${formatProduct([a, d], formatter)} − ${formatProduct([b, c], formatter)} = ${primary.value}`,
      ],
    };
  }
  const conclusion = determinant.equals(0)
    ? 'A row is all zeros'
    : 'Multiply the divisors, and change the sign for each swap';
  return {
    primary,
    formula: 'det A = ± product of the pivots',
    steps: [
      ...describeOperations(operations, formatter),
      `${conclusion}: det A = ${primary.value}`,
    ],
  };
}

export function buildInverseResult(
  { matrixA, notation }: UnaryValues,
  formatter: NumberFormatter,
): ToolResult {
  const { inverse, operations } = invertMatrix(matrixA);
  return {
    ...buildPrimaryMatrix('Inverse', inverse, notation, formatter),
    formula: '[A | I] reduces to [I | inverse of A]',
    steps: describeOperations(operations, formatter),
    explanation:
      'The row operations that turn A into the identity matrix I turn I into the inverse.',
  };
}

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

export function buildRankResult(
  { matrixA }: { matrixA: Matrix },
  formatter: NumberFormatter,
): ToolResult {
  const { pivotColumnIndices, operations } = reduceRowsWithinLimit(matrixA);
  return {
    primary: { label: 'Rank', value: formatter.formatInteger(pivotColumnIndices.length) },
    formula: 'Rank = number of nonzero rows after row reduction',
    steps: describeOperations(operations, formatter),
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
    steps: describeOperations(operations, formatter),
  };
}
