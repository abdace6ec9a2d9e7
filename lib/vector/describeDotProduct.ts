import type Fraction from 'fraction.js';

import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatDecimalOrFraction, formatFractionOperand } from '@/lib/rational/formatFraction';

import { calculateDotProduct, type Vector } from './vector';

/** Returns text such as "2 × (−5)". */
export function formatProduct(factors: readonly Fraction[], formatter: NumberFormatter): string {
  return factors.map((factor) => formatFractionOperand(factor, formatter)).join(' × ');
}

/** Returns text such as "1 × 4 + 2 × (−5) = −6". */
export function describeDotProduct(
  left: Vector,
  right: Vector,
  formatter: NumberFormatter,
): string {
  const products = left.map((component, index) =>
    formatProduct([component, right[index]], formatter),
  );
  return `${products.join(' + ')} = ${formatDecimalOrFraction(calculateDotProduct(left, right), formatter)}`;
}
