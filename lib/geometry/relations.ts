import { InputError } from '@/lib/InputError';
import { Decimal, subtractWithoutResidue, type DecimalValue } from '@/lib/number/decimal';

/** Compares without the guard digits, which a unit conversion leaves inexact. */
export function isLessThan(left: Decimal, right: DecimalValue): boolean {
  return subtractWithoutResidue(left, new Decimal(right)).lessThan(0);
}

/** Returns left² − right², factored so that no digits cancel. */
export function subtractSquares(left: Decimal, right: Decimal): Decimal {
  return subtractWithoutResidue(left, right).times(left.plus(right));
}

/** Returns the other leg of a right triangle. `leg` must not exceed `hypotenuse`. */
export function calculateLeg(hypotenuse: Decimal, leg: Decimal): Decimal {
  return subtractSquares(hypotenuse, leg).sqrt();
}

export function assertInteriorAngle(degrees: Decimal, inputName: string): void {
  if (!isLessThan(degrees, 180)) {
    throw new InputError('A corner must be less than 180° (π rad)', inputName);
  }
}
