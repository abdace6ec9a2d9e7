import { Decimal, dropGuardDigits } from '@/lib/number/decimal';

import type { Unit } from './unit';

/** The leading digits that the rounding errors of a conversion and its inverse cannot reach. */
const RELIABLE_DIGITS = Decimal.precision - 6;

/**
 * A factor such as 1/72 has no finite decimal form, so 1 pica comes out as 11.99…9 points.
 * Returns 12 for that, and keeps the guard digits of a value that really does not terminate.
 */
function removeResidue(value: Decimal): Decimal {
  const roundedValue = dropGuardDigits(value);
  return value.toSignificantDigits(RELIABLE_DIGITS).equals(roundedValue) ? roundedValue : value;
}

/** Converts between two units of one quantity. Throws an InputError when `value` is impossible. */
export function convertUnit(value: Decimal, fromUnit: Unit, toUnit: Unit): Decimal {
  return removeResidue(toUnit.convertFromBase(fromUnit.convertToBase(value)));
}
