import {
  calculateArctangent,
  calculateCosine,
  calculateSine,
} from '@/lib/expression/operations/trigonometry';
import { Decimal, PI } from '@/lib/number/decimal';

import { calculateSquaredModulus, type Complex } from './complex';

export type Polar = { modulus: Decimal; angleDegrees: Decimal };

/** 'pi' counts radians in multiples of π, so that a right angle can be typed exactly. */
export type PolarAngleUnit = 'deg' | 'rad' | 'pi';

const HALF_TURNS: Record<PolarAngleUnit, Decimal> = {
  deg: new Decimal(180),
  rad: PI,
  pi: new Decimal(1),
};

export function convertAngle(
  angle: Decimal,
  fromUnit: PolarAngleUnit,
  toUnit: PolarAngleUnit,
): Decimal {
  return angle.times(HALF_TURNS[toUnit]).dividedBy(HALF_TURNS[fromUnit]);
}

/** Returns the principal argument, above −180° and up to 180°, or 0 for the number 0. */
function calculateArgumentDegrees({ real, imaginary }: Complex): Decimal {
  if (real.isZero()) return new Decimal(90 * imaginary.comparedTo(0));
  const angleDegrees = calculateArctangent(imaginary.dividedBy(real), 'deg');
  if (real.greaterThan(0)) return angleDegrees;
  return angleDegrees.plus(imaginary.lessThan(0) ? -180 : 180);
}

export function convertToPolar(value: Complex): Polar {
  return {
    modulus: calculateSquaredModulus(value).squareRoot(),
    angleDegrees: calculateArgumentDegrees(value),
  };
}

export function convertFromPolar({ modulus, angleDegrees }: Polar): Complex {
  return {
    real: modulus.times(calculateCosine(angleDegrees, 'deg')),
    imaginary: modulus.times(calculateSine(angleDegrees, 'deg')),
  };
}
