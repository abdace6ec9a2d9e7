import { dropGuardDigits, SIGNIFICANT_DIGITS, type Decimal } from '@/lib/number/decimal';

import type { Unit } from './unit';

/** A value whose significant digits end in at least 8 zeros is a terminating decimal. */
const MAX_TERMINATING_DIGITS = SIGNIFICANT_DIGITS - 8;

/**
 * A factor such as 1/72 has no finite decimal form, so 1 pica comes out as 11.99…9 points.
 * Returns 12 for that, and keeps the guard digits of a value that really does not terminate.
 */
function removeResidue(value: Decimal): Decimal {
  const roundedValue = dropGuardDigits(value);
  return roundedValue.precision() <= MAX_TERMINATING_DIGITS ? roundedValue : value;
}

/** Converts between two units of one quantity. Throws an InputError when `value` is impossible. */
export function convertUnit(value: Decimal, fromUnit: Unit, toUnit: Unit): Decimal {
  return removeResidue(toUnit.convertFromBase(fromUnit.convertToBase(value)));
}
