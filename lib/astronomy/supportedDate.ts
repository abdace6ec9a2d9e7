import type { CalendarDate } from '@/lib/datetime/calendarDate';
import { InputError } from '@/lib/InputError';

/** The years for which astronomy-engine is verified to one arcminute. */
const MIN_YEAR = 1700;
const MAX_YEAR = 2199;

export function checkSupportedDate(date: CalendarDate): CalendarDate {
  const year = date.getFullYear();
  if (year < MIN_YEAR || year > MAX_YEAR) {
    throw new InputError(`Enter a year from ${MIN_YEAR} to ${MAX_YEAR}`);
  }
  return date;
}
