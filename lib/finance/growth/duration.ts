import { InputError } from '@/lib/InputError';
import { dropGuardDigits, type Decimal } from '@/lib/number/decimal';

export const UNITS_PER_YEAR = { years: 1, months: 12, days: 365 };

/** Throws an InputError unless `years` is a whole number of months. */
export function convertYearsToMonthCount(years: Decimal): number {
  const monthCount = dropGuardDigits(years.times(UNITS_PER_YEAR.months));
  if (!monthCount.isInteger()) {
    throw new InputError('Deposits are monthly, so enter a whole number of months');
  }
  return monthCount.toNumber();
}
