import { CalculationError } from '@/lib/CalculationError';
import type { AngleUnit } from '@/lib/expression/angleUnit';
import { type Decimal, PI } from '@/lib/number/decimal';

import { reduceAngle } from './reduceAngle';
import { roundNearOne } from './roundNearOne';

function convertToRadians(angle: Decimal, angleUnit: AngleUnit): Decimal {
  return angleUnit === 'deg' ? angle.times(PI).dividedBy(180) : angle;
}

function convertFromRadians(radians: Decimal, angleUnit: AngleUnit): Decimal {
  return angleUnit === 'deg' ? radians.dividedBy(PI).times(180) : radians;
}

/** Returns sin(radians + rightAngleCount × π/2). */
function calculateShiftedSine(radians: Decimal, rightAngleCount: number): Decimal {
  const value = rightAngleCount % 2 === 0 ? radians.sin() : radians.cos();
  return rightAngleCount % 4 < 2 || value.isZero() ? value : value.negated();
}

export function calculateSine(angle: Decimal, angleUnit: AngleUnit): Decimal {
  const { rightAngleCount, offset } = reduceAngle(angle, angleUnit);
  return calculateShiftedSine(convertToRadians(offset, angleUnit), rightAngleCount);
}

export function calculateCosine(angle: Decimal, angleUnit: AngleUnit): Decimal {
  const { rightAngleCount, offset } = reduceAngle(angle, angleUnit);
  return calculateShiftedSine(convertToRadians(offset, angleUnit), rightAngleCount + 1);
}

/** Divides sine by cosine, because the tangent of decimal.js loses most digits near a pole. */
export function calculateTangent(angle: Decimal, angleUnit: AngleUnit): Decimal {
  const cosine = calculateCosine(angle, angleUnit);
  if (cosine.isZero()) throw new CalculationError('invalid-input');
  return calculateSine(angle, angleUnit).dividedBy(cosine);
}

function enforceUnitInterval(value: Decimal): Decimal {
  const argument = roundNearOne(value);
  if (argument.abs().greaterThan(1)) throw new CalculationError('invalid-input');
  return argument;
}

export function calculateArcsine(value: Decimal, angleUnit: AngleUnit): Decimal {
  return convertFromRadians(enforceUnitInterval(value).asin(), angleUnit);
}

export function calculateArccosine(value: Decimal, angleUnit: AngleUnit): Decimal {
  return convertFromRadians(enforceUnitInterval(value).acos(), angleUnit);
}

export function calculateArctangent(value: Decimal, angleUnit: AngleUnit): Decimal {
  return convertFromRadians(value.atan(), angleUnit);
}
