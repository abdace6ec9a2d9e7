// A zero vector has no direction, so a function that needs its direction returns null.

import { calculateArctangent } from '@/lib/expression/operations/trigonometry';
import { Decimal } from '@/lib/number/decimal';
import { convertToDecimal } from '@/lib/rational/fraction';

import { calculateCrossProduct, calculateDotProduct, type Vector } from './vector';

export function isZeroVector(vector: Vector): boolean {
  return vector.every((component) => component.equals(0));
}

export function calculateMagnitude(vector: Vector): Decimal {
  return convertToDecimal(calculateDotProduct(vector, vector)).squareRoot();
}

export function calculateUnitVector(vector: Vector): Decimal[] | null {
  if (isZeroVector(vector)) return null;
  const magnitude = calculateMagnitude(vector);
  return vector.map((component) => convertToDecimal(component).dividedBy(magnitude));
}

/** Uses the tangent, because the exact cross product makes it exactly 0 for parallel vectors. */
export function calculateAngleDegrees(left: Vector, right: Vector): Decimal | null {
  if (isZeroVector(left) || isZeroVector(right)) return null;
  const dotProduct = convertToDecimal(calculateDotProduct(left, right));
  if (dotProduct.isZero()) return new Decimal(90);

  const tangent = calculateMagnitude(calculateCrossProduct(left, right)).dividedBy(dotProduct);
  return calculateArctangent(tangent, 'deg').plus(dotProduct.isNegative() ? 180 : 0);
}

export function projectVector(vector: Vector, direction: Vector): Vector | null {
  if (isZeroVector(direction)) return null;
  const factor = calculateDotProduct(vector, direction).div(
    calculateDotProduct(direction, direction),
  );
  return direction.map((component) => component.mul(factor));
}
