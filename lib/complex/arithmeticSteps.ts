import { formatEquality } from '@/lib/arithmetic/formatEquality';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatOperand } from '@/lib/text/mathNotation';

import {
  calculateSquaredModulus,
  conjugateComplex,
  multiplyComplex,
  type Complex,
} from './complex';
import { formatComplex } from './formatComplex';

type BinaryCalculation = { left: Complex; right: Complex; result: Complex };

/** Returns the texts of a, b, c and d in a + bi and c + di. */
function formatOperandParts(
  { left, right }: BinaryCalculation,
  { formatNumber }: NumberFormatter,
): string[] {
  const parts = [left.real, left.imaginary, right.real, right.imaginary];
  return parts.map((part) => formatOperand(formatNumber(part)));
}

function buildPartSteps(
  [realText, imaginaryText]: readonly string[],
  result: Complex,
  formatter: NumberFormatter,
): string[] {
  return [
    `Real part:\n${realText} ${formatEquality(result.real, formatter)}`,
    `Imaginary part:\n${imaginaryText} ${formatEquality(result.imaginary, formatter)}`,
  ];
}

export function buildSumSteps(
  calculation: BinaryCalculation,
  formatter: NumberFormatter,
): string[] {
  const [a, b, c, d] = formatOperandParts(calculation, formatter);
  return buildPartSteps([`${a} + ${c}`, `${b} + ${d}`], calculation.result, formatter);
}

export function buildDifferenceSteps(
  calculation: BinaryCalculation,
  formatter: NumberFormatter,
): string[] {
  const [a, b, c, d] = formatOperandParts(calculation, formatter);
  return buildPartSteps([`${a} − ${c}`, `${b} − ${d}`], calculation.result, formatter);
}

export function buildProductSteps(
  calculation: BinaryCalculation,
  formatter: NumberFormatter,
): string[] {
  const [a, b, c, d] = formatOperandParts(calculation, formatter);
  return buildPartSteps(
    [`${a} × ${c} − ${b} × ${d}`, `${a} × ${d} + ${b} × ${c}`],
    calculation.result,
    formatter,
  );
}

export function buildQuotientSteps(
  { left, right, result }: BinaryCalculation,
  formatter: NumberFormatter,
): string[] {
  const formatValue = (value: Complex) => formatComplex(value, formatter);
  const conjugate = conjugateComplex(right);
  const numeratorText = formatValue(multiplyComplex(left, conjugate));
  const denominatorText = formatter.formatNumber(calculateSquaredModulus(right));
  return [
    `Multiply z by the conjugate of w:\n(${formatValue(left)})(${formatValue(conjugate)}) = ${numeratorText}`,
    `Multiply w by its conjugate:\n(${formatValue(right)})(${formatValue(conjugate)}) = ${denominatorText}`,
    `(${numeratorText}) ÷ ${denominatorText} = ${formatValue(result)}`,
  ];
}
