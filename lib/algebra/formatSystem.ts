import type Fraction from 'fraction.js';

import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatDecimalOrFraction } from '@/lib/rational/formatFraction';

import { formatReal, type Notation } from './formatRoots';
import { formatTerms } from './formatTerms';
import type { SystemSolution } from './solveSystem';

const UNKNOWN_NAMES = ['x', 'y', 'z'];

export function formatLinearEquation(
  equation: readonly Fraction[],
  formatter: NumberFormatter,
): string {
  const texts = equation.map((value) => formatDecimalOrFraction(value, formatter));
  return `${formatTerms(texts.slice(0, -1), UNKNOWN_NAMES)} = ${texts[texts.length - 1]}`;
}

/** Returns one line per unknown, such as "x = 3 − 2y" and "y = any number". */
export function formatUnknowns(
  { expressions, freeIndices }: SystemSolution,
  formatter: NumberFormatter,
  notation?: Notation,
): string {
  const symbols = ['', ...freeIndices.map((index) => UNKNOWN_NAMES[index])];
  const lines = expressions.map((expression, index) => {
    const texts = expression.map((value) => formatReal(value, formatter, notation));
    const valueText = freeIndices.includes(index) ? 'any number' : formatTerms(texts, symbols);
    return `${UNKNOWN_NAMES[index]} = ${valueText}`;
  });
  return lines.join('\n');
}
