import { reduceAngle } from '@/lib/expression/operations/reduceAngle';
import {
  calculateArctangent,
  calculateSine,
  convertSineToCosine,
} from '@/lib/expression/operations/trigonometry';
import { Decimal, PI } from '@/lib/number/decimal';

import { calculateSquaredModulus, createComplex, multiplyComplex, type Complex } from './complex';

export type Polar = { modulus: Decimal; angleDegrees: Decimal };

/** 'pi' counts radians in multiples of π, so that a right angle can be typed exactly. */
export type PolarAngleUnit = 'deg' | 'rad' | 'pi';

const HALF_TURNS: Record<PolarAngleUnit, Decimal> = {
  deg: new Decimal(180),
  rad: PI,
  pi: new Decimal(1),
};

const POWERS_OF_I = [
  createComplex(1, 0),
  createComplex(0, 1),
  createComplex(-1, 0),
  createComplex(0, -1),
];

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

/** Evaluates one series instead of two: within ±45°, the cosine follows from the sine without cancellation. */
export function convertFromPolar({ modulus, angleDegrees }: Polar): Complex {
  const { rightAngleCount, offset } = reduceAngle(angleDegrees, 'deg');
  const sine = calculateSine(offset, 'deg');
  const cosine = convertSineToCosine(sine);
  return multiplyComplex(
    { real: modulus.times(cosine), imaginary: modulus.times(sine) },
    POWERS_OF_I[rightAngleCount],
  );
}
