import type Fraction from 'fraction.js';

import { formatPowerBase, formatRadical } from '@/lib/arithmetic/exponentNotation';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatDecimalOrFraction, formatFractionOperand } from '@/lib/rational/formatFraction';

import { calculateCrossProduct, calculateDotProduct, type Vector } from './vector';
import { isZeroVector } from './vectorGeometry';

/** The component `name` of A × B is A[i] × B[j] − A[j] × B[i] for its `indices` i and j. */
const CROSS_COMPONENTS = [
  { name: 'x', indices: [1, 2] },
  { name: 'y', indices: [2, 0] },
  { name: 'z', indices: [0, 1] },
];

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

function describeCrossProduct(left: Vector, right: Vector, formatter: NumberFormatter): string {
  const crossProduct = calculateCrossProduct(left, right);
  const lines = CROSS_COMPONENTS.flatMap(({ name, indices: [i, j] }, componentIndex) => {
    if (Math.max(i, j) >= left.length) return [];
    const minuend = formatProduct([left[i], right[j]], formatter);
    const subtrahend = formatProduct([left[j], right[i]], formatter);
    return `${name} = ${minuend} − ${subtrahend} = ${formatDecimalOrFraction(crossProduct[componentIndex], formatter)}`;
  });
  return ['Cross product:', ...lines].join('\n');
}

export function buildVectorSteps(
  left: Vector,
  right: Vector,
  formatter: NumberFormatter,
): string[] {
  const formatValue = (value: Fraction) => formatDecimalOrFraction(value, formatter);
  const formatSquares = (vector: Vector) =>
    vector.map((component) => `${formatPowerBase(formatValue(component))}²`).join(' + ');
  const [leftRadical, rightRadical] = [left, right].map((vector) =>
    formatRadical(formatValue(calculateDotProduct(vector, vector))),
  );
  const angleStep = `cos(angle) = ${formatFractionOperand(calculateDotProduct(left, right), formatter)} ÷ (${leftRadical} × ${rightRadical})`;
  return [
    `A · B = ${describeDotProduct(left, right, formatter)}`,
    describeCrossProduct(left, right, formatter),
    `|A| = √(${formatSquares(left)}) = ${leftRadical}`,
    `|B| = √(${formatSquares(right)}) = ${rightRadical}`,
    ...([left, right].some(isZeroVector) ? [] : [angleStep]),
  ];
}
