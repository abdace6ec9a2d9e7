import { formatEquality, selectEqualitySign } from '@/lib/arithmetic/formatEquality';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatOperand } from '@/lib/text/mathNotation';

import { conjugateComplex, multiplyComplex, type Complex } from './complex';
import { formatComplex } from './formatComplex';

type BinaryCalculation = { left: Complex; right: Complex; result: Complex };

function listParts(values: readonly Complex[]): Decimal[] {
  return values.flatMap(({ real, imaginary }) => [real, imaginary]);
}

/** `formatParts` receives the texts of a, b, c and d in a + bi and c + di. */
function createPartStepBuilder(formatParts: (texts: string[]) => [string, string]) {
  return ({ left, right, result }: BinaryCalculation, formatter: NumberFormatter): string[] => {
    const operands = listParts([left, right]);
    const [realText, imaginaryText] = formatParts(
      operands.map((operand) => formatOperand(formatter.formatNumber(operand))),
    );
    return [
      `Real part:\n${realText} ${formatEquality(result.real, formatter, operands)}`,
      `Imaginary part:\n${imaginaryText} ${formatEquality(result.imaginary, formatter, operands)}`,
    ];
  };
}

export const buildSumSteps = createPartStepBuilder(([a, b, c, d]) => [
  `${a} + ${c}`,
  `${b} + ${d}`,
]);

export const buildDifferenceSteps = createPartStepBuilder(([a, b, c, d]) => [
  `${a} − ${c}`,
  `${b} − ${d}`,
]);

export const buildProductSteps = createPartStepBuilder(([a, b, c, d]) => [
  `${a} × ${c} − ${b} × ${d}`,
  `${a} × ${d} + ${b} × ${c}`,
]);

export function buildQuotientSteps(
  { left, right, result }: BinaryCalculation,
  formatter: NumberFormatter,
): string[] {
  const formatValue = (value: Complex) => formatComplex(value, formatter);
  const selectSign = (...values: Complex[]) => selectEqualitySign(listParts(values), formatter);
  const conjugate = conjugateComplex(right);
  const [numerator, denominator] = [left, right].map((value) => multiplyComplex(value, conjugate));
  const formatProduct = (factor: Complex, product: Complex) =>
    `(${formatValue(factor)})(${formatValue(conjugate)}) ${selectSign(factor, conjugate, product)} ${formatValue(product)}`;
  return [
    `Multiply z by the conjugate of w:\n${formatProduct(left, numerator)}`,
    `Multiply w by its conjugate:\n${formatProduct(right, denominator)}`,
    `Divide:\n(${formatValue(numerator)}) ÷ ${formatValue(denominator)} ${selectSign(numerator, denominator, result)} ${formatValue(result)}`,
  ];
}
