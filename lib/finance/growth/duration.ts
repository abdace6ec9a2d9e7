import { InputError } from '@/lib/InputError';
import { dropGuardDigits, type Decimal } from '@/lib/number/decimal';

import { MONTHS_PER_YEAR } from '../periods';

export const UNITS_PER_YEAR = { years: 1, months: MONTHS_PER_YEAR, days: 365 };

/** Throws an InputError unless `years` is a whole number of months. */
export function convertYearsToMonthCount(years: Decimal): number {
  const monthCount = dropGuardDigits(years.times(MONTHS_PER_YEAR));
  if (!monthCount.isInteger()) {
    throw new InputError('Deposits are monthly, so enter a whole number of months');
  }
  return monthCount.toNumber();
}
