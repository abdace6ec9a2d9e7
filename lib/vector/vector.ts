import Fraction from 'fraction.js';

import { sumProducts } from '@/lib/rational/sumProducts';

/** The operands of every function have the same number of components. */
export type Vector = readonly Fraction[];

const ZERO = new Fraction(0);

export function addVectors(left: Vector, right: Vector): Vector {
  return left.map((component, index) => component.add(right[index]));
}

export function subtractVectors(left: Vector, right: Vector): Vector {
  return left.map((component, index) => component.sub(right[index]));
}

export function calculateDotProduct(left: Vector, right: Vector): Fraction {
  return sumProducts(left.map((component, index) => [component, right[index]]));
}

/** Returns three components. A 2D operand has z = 0. */
export function calculateCrossProduct(
  [leftX, leftY, leftZ = ZERO]: Vector,
  [rightX, rightY, rightZ = ZERO]: Vector,
): Vector {
  return [
    leftY.mul(rightZ).sub(leftZ.mul(rightY)),
    leftZ.mul(rightX).sub(leftX.mul(rightZ)),
    leftX.mul(rightY).sub(leftY.mul(rightX)),
  ];
}
