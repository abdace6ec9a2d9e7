import type Fraction from 'fraction.js';

import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatDecimalOrFraction, formatFraction } from '@/lib/rational/formatFraction';
import { formatOperand } from '@/lib/text/mathNotation';
import { formatProduct } from '@/lib/vector/vectorSteps';

import { describeRowOperation } from './describeRowOperation';
import { listDeterminantFactors } from './elimination';
import type { Matrix } from './matrix';
import type { AppliedOperation } from './reduceRows';

/** A step omits its resulting row when a numerator or denominator exceeds this. */
const MAX_SHOWN_TERM = 999_999n;

type Method = { formula: string; steps: string[] };

/** Returns text such as "[1, 7/4 | 1/4, 0]". The bar stands after `columnCount` entries. */
function formatRow(
  row: readonly Fraction[],
  columnCount: number,
  formatter: NumberFormatter,
): string {
  const texts = row.map((entry) => formatFraction(entry, formatter));
  const blocks = [texts.slice(0, columnCount), texts.slice(columnCount)];
  return `[${blocks
    .filter((block) => block.length > 0)
    .map(formatter.formatList)
    .join(' | ')}]`;
}

/** Describes each operation on `matrix`, or on its augmented form, with the row that it gives. */
export function describeOperations(
  matrix: Matrix,
  operations: readonly AppliedOperation[],
  formatter: NumberFormatter,
): string[] {
  return operations.map((operation) => {
    const action = describeRowOperation(operation, (factor) => formatFraction(factor, formatter));
    const row = operation.result[operation.rowIndex];
    const isLong = row.some(({ n, d }) => n > MAX_SHOWN_TERM || d > MAX_SHOWN_TERM);
    return isLong || operation.kind === 'swap'
      ? action
      : `${action}:\n${formatRow(row, matrix[0].length, formatter)}`;
  });
}

/** Omits the operations that clear entries above a pivot, which affect no later pivot. */
export function describeForwardElimination(
  matrix: Matrix,
  operations: readonly AppliedOperation[],
  formatter: NumberFormatter,
): string[] {
  const forwardOperations = operations.filter(
    (operation) => operation.kind !== 'add' || operation.rowIndex > operation.otherRowIndex,
  );
  return describeOperations(matrix, forwardOperations, formatter);
}

/** Returns the determinant of a 2×2 matrix, and text such as "4 × 6 − 7 × 2 = 10". */
function expandTwoByTwo([[a, b], [c, d]]: Matrix, formatter: NumberFormatter) {
  const value = a.mul(d).sub(b.mul(c));
  const difference = `${formatProduct([a, d], formatter)} − ${formatProduct([b, c], formatter)}`;
  return { value, text: `${difference} = ${formatDecimalOrFraction(value, formatter)}` };
}

function describeCofactorExpansion(
  [firstRow, ...otherRows]: Matrix,
  determinant: Fraction,
  formatter: NumberFormatter,
): Method {
  const minors = firstRow.map((_, omittedIndex) => {
    const submatrix = otherRows.map((row) => row.filter((_, index) => index !== omittedIndex));
    return expandTwoByTwo(submatrix, formatter);
  });
  const [first, second, third] = minors.map(({ value }, index) =>
    formatProduct([firstRow[index], value], formatter),
  );
  return {
    formula: 'det A = a × M₁ − b × M₂ + c × M₃\nfor the first row a, b, c',
    steps: [
      ...minors.map(
        ({ text }, index) => `Leave out row 1 and column ${index + 1}:\nM${'₁₂₃'[index]} = ${text}`,
      ),
      `det A = ${first} − ${second} + ${third} = ${formatDecimalOrFraction(determinant, formatter)}`,
    ],
  };
}

function describePivotProduct(
  determinant: Fraction,
  operations: readonly AppliedOperation[],
  formatter: NumberFormatter,
): string {
  if (determinant.equals(0)) return 'A row is all zeros, so det A = 0';
  const factorTexts = listDeterminantFactors(operations).map((factor) =>
    formatOperand(formatFraction(factor, formatter)),
  );
  const productText = factorTexts.length > 1 ? `${factorTexts.join(' × ')} = ` : '';
  return `Multiply the divisors, and −1 for each swap:\ndet A = ${productText}${formatFraction(determinant, formatter)}`;
}

/** Selects the method that is taught for the size of `matrix`. */
export function describeDeterminant(
  matrix: Matrix,
  { determinant, operations }: { determinant: Fraction; operations: AppliedOperation[] },
  formatter: NumberFormatter,
): Method {
  if (matrix.length === 1) return { formula: 'det [a] = a', steps: [] };
  if (matrix.length === 2) {
    return {
      formula: 'det [a b; c d] = a × d − b × c',
      steps: [expandTwoByTwo(matrix, formatter).text],
    };
  }
  if (matrix.length === 3) return describeCofactorExpansion(matrix, determinant, formatter);
  return {
    formula: 'det A = ± product of the pivots',
    steps: [
      ...describeForwardElimination(matrix, operations, formatter),
      describePivotProduct(determinant, operations, formatter),
    ],
  };
}

/** Selects the method that is taught for the size of `matrix`. */
export function describeInverse(
  matrix: Matrix,
  operations: readonly AppliedOperation[],
  formatter: NumberFormatter,
): Method {
  if (matrix.length !== 2) {
    return {
      formula: '[A | I] reduces to [I | inverse of A]\nI is the identity matrix',
      steps: describeOperations(matrix, operations, formatter),
    };
  }
  const formatValue = (value: Fraction) => formatDecimalOrFraction(value, formatter);
  const formatPair = (...entries: Fraction[]) =>
    `[${formatter.formatList(entries.map(formatValue))}]`;
  const [[a, b], [c, d]] = matrix;
  const determinant = expandTwoByTwo(matrix, formatter);
  return {
    formula: 'Inverse of [a b; c d]\n= [d −b; −c a] ÷ (a × d − b × c)',
    steps: [
      `Find the determinant:\n${determinant.text}`,
      `Swap a and d, and change the signs of b and c:\n${formatPair(d, b.neg())}\n${formatPair(c.neg(), a)}`,
      `Divide every entry by ${formatValue(determinant.value)}`,
    ],
  };
}
