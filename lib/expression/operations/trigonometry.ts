import { CalculationError } from '@/lib/CalculationError';
import type { AngleUnit } from '@/lib/expression/angleUnit';
import { Decimal, PI } from '@/lib/number/decimal';

import { reduceAngle } from './reduceAngle';
import { roundNearOne } from './roundNearOne';

const MAX_SHORT_ANGLE_DIGITS = 7;

function convertToRadians(angle: Decimal, angleUnit: AngleUnit): Decimal {
  return angleUnit === 'deg' ? angle.times(PI).dividedBy(180) : angle;
}

function convertFromRadians(radians: Decimal, angleUnit: AngleUnit): Decimal {
  return angleUnit === 'deg' ? radians.dividedBy(PI).times(180) : radians;
}

/** Returns √(1 − sine²), factored so that no digits cancel next to ±1. */
export function convertSineToCosine(sine: Decimal): Decimal {
  return Decimal.sub(1, sine).times(sine.plus(1)).squareRoot();
}

/** Returns sin(radians + rightAngleCount × π/2). */
function calculateShiftedSine(radians: Decimal, rightAngleCount: number): Decimal {
  const value = rightAngleCount % 2 === 0 ? radians.sine() : radians.cosine();
  return rightAngleCount % 4 < 2 || value.isZero() ? value : value.negated();
}

/**
 * decimal.js reduces such an angle accurately itself. That is twice as fast, because it raises its
 * precision by the digit count of the argument, and the offset from reduceAngle has 50 digits.
 */
function isShortRadianAngle(angle: Decimal, angleUnit: AngleUnit): boolean {
  const isShort = angle.precision(true) <= MAX_SHORT_ANGLE_DIGITS;
  return angleUnit === 'rad' && isShort && angle.abs().greaterThanOrEqualTo(1);
}

export function calculateSine(angle: Decimal, angleUnit: AngleUnit): Decimal {
  if (isShortRadianAngle(angle, angleUnit)) return angle.sine();
  const { rightAngleCount, offset } = reduceAngle(angle, angleUnit);
  return calculateShiftedSine(convertToRadians(offset, angleUnit), rightAngleCount);
}

export function calculateCosine(angle: Decimal, angleUnit: AngleUnit): Decimal {
  if (isShortRadianAngle(angle, angleUnit)) return angle.cosine();
  const { rightAngleCount, offset } = reduceAngle(angle, angleUnit);
  return calculateShiftedSine(convertToRadians(offset, angleUnit), rightAngleCount + 1);
}

/** Divides sine by cosine, because the tangent of decimal.js loses most digits near a pole. */
export function calculateTangent(angle: Decimal, angleUnit: AngleUnit): Decimal {
  const { rightAngleCount, offset } = reduceAngle(angle, angleUnit);
  const sine = convertToRadians(offset, angleUnit).sine();
  const cosine = convertSineToCosine(sine);
  if (rightAngleCount % 2 === 0) return sine.dividedBy(cosine);
  if (sine.isZero()) throw new CalculationError('invalid-input');
  return cosine.dividedBy(sine).negated();
}

function enforceUnitInterval(value: Decimal): Decimal {
  const argument = roundNearOne(value);
  if (argument.abs().greaterThan(1)) throw new CalculationError('invalid-input');
  return argument;
}

export function calculateArcsine(value: Decimal, angleUnit: AngleUnit): Decimal {
  const sine = enforceUnitInterval(value);
  const halfAngleTangent = sine.dividedBy(convertSineToCosine(sine).plus(1));
  return calculateArctangent(halfAngleTangent, angleUnit).times(2);
}

export function calculateArccosine(value: Decimal, angleUnit: AngleUnit): Decimal {
  const cosine = enforceUnitInterval(value);
  if (cosine.equals(-1)) return convertFromRadians(PI, angleUnit);
  const halfAngleTangent = Decimal.sub(1, cosine).dividedBy(cosine.plus(1)).squareRoot();
  return calculateArctangent(halfAngleTangent, angleUnit).times(2);
}

export function calculateArctangent(value: Decimal, angleUnit: AngleUnit): Decimal {
  return convertFromRadians(value.inverseTangent(), angleUnit);
}
