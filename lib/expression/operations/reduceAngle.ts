import { CalculationError } from '@/lib/CalculationError';
import type { AngleUnit } from '@/lib/expression/angleUnit';
import { Decimal, dropGuardDigits, SIGNIFICANT_DIGITS } from '@/lib/number/decimal';

import { enforceRange } from './range';

/** An angle as `rightAngleCount` right angles (0 to 3) plus `offset`, at most half of one. */
type ReducedAngle = { rightAngleCount: number; offset: Decimal };

/** Reducing an angle of 1E308 radians cancels 308 digits of π, and more next to a multiple of it. */
const HighPrecisionDecimal = Decimal.clone({ precision: 400 });

const RIGHT_ANGLES = { deg: new HighPrecisionDecimal(90), rad: HighPrecisionDecimal.acos(0) };

const ABSOLUTE_TOLERANCE = new Decimal('1E-15');
const RELATIVE_TOLERANCE = new Decimal('1E-47');

/** Returns the integer that `ratio` equals apart from rounding residue, or null. */
function findExactInteger(ratio: Decimal): Decimal | null {
  const rounded = dropGuardDigits(ratio);
  if (!rounded.isInteger()) return null;
  // Every large ratio rounds to an integer, so its guard digits must confirm the match.
  const tolerance = Decimal.max(ABSOLUTE_TOLERANCE, rounded.abs().times(RELATIVE_TOLERANCE));
  return ratio.minus(rounded).abs().lessThan(tolerance) ? rounded : null;
}

/** Rounding moves an angle such as 2^200 by many turns, whereas 2^150 and 10^300 are exact. */
function isLostToRounding(angle: Decimal): boolean {
  if (angle.e < SIGNIFICANT_DIGITS || angle.precision() <= SIGNIFICANT_DIGITS) return false;
  return !angle.isInteger() || angle.e >= Decimal.precision;
}

function wrapRightAngleCount(count: Decimal): number {
  return (count.modulo(4).toNumber() + 4) % 4;
}

/** The offset is in `angleUnit`, and is exactly 0 at a multiple of 90° or π/2. */
export function reduceAngle(angle: Decimal, angleUnit: AngleUnit): ReducedAngle {
  const rightAngle = RIGHT_ANGLES[angleUnit];
  const exactCount = findExactInteger(enforceRange(angle).dividedBy(rightAngle));
  if (exactCount) {
    return { rightAngleCount: wrapRightAngleCount(exactCount), offset: new Decimal(0) };
  }
  if (isLostToRounding(angle)) {
    throw new CalculationError('invalid-input', 'The angle is too large for an accurate result');
  }
  // toNearest keeps all digits of the multiple, so only the difference is rounded.
  const nearestMultiple = angle.toNearest(rightAngle);
  const count = new HighPrecisionDecimal(nearestMultiple).dividedToIntegerBy(rightAngle);
  return { rightAngleCount: wrapRightAngleCount(count), offset: angle.minus(nearestMultiple) };
}
