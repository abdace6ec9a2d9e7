import type Fraction from 'fraction.js';

import type { ToolResult } from '@/components/results/toolResult';
import { describeRowOperation } from '@/lib/matrix/describeRowOperation';
import {
  calculateDeterminant,
  invertMatrix,
  listDeterminantFactors,
  reduceRowsWithinLimit,
} from '@/lib/matrix/elimination';
import type { Matrix } from '@/lib/matrix/matrix';
import type { RowOperation } from '@/lib/matrix/reduceRows';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatDecimalOrFraction, formatFraction } from '@/lib/rational/formatFraction';
import { formatOperand } from '@/lib/text/mathNotation';
import { formatProduct } from '@/lib/vector/describeDotProduct';

import { buildPrimaryMatrix, formatEntry, type UnaryValues } from './primaryMatrix';

function describeOperations(operations: RowOperation[], formatter: NumberFormatter): string[] {
  return operations.map((operation) => describeRowOperation(operation, formatter));
}

function describeDeterminantProduct(
  determinant: Fraction,
  operations: RowOperation[],
  formatter: NumberFormatter,
): string {
  const factorTexts = listDeterminantFactors(operations).map((factor) =>
    formatOperand(formatFraction(factor, formatter)),
  );
  const productText = factorTexts.length > 1 ? `${factorTexts.join(' × ')} = ` : '';
  return `Multiply the divisors, and −1 for each swap:\ndet A = ${productText}${formatFraction(determinant, formatter)}`;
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
        `${formatProduct([a, d], formatter)} − ${formatProduct([b, c], formatter)} = ${formatDecimalOrFraction(determinant, formatter)}`,
      ],
    };
  }
  const conclusion = determinant.equals(0)
    ? 'A row is all zeros, so det A = 0'
    : describeDeterminantProduct(determinant, operations, formatter);
  return {
    primary,
    formula: 'det A = ± product of the pivots',
    steps: [...describeOperations(operations, formatter), conclusion],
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
