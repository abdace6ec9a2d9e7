import { add } from 'date-fns/add';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { sub } from 'date-fns/sub';

import { InputError } from '@/lib/InputError';

import type { CalendarDate } from './calendarDate';
import type { Period } from './period';

const MIN_YEAR = 1000;
const MAX_YEAR = 9999;

type ShiftOperation = 'add' | 'subtract';

function validateYearRange(date: CalendarDate): CalendarDate {
  const year = date.getFullYear();
  if (year < MIN_YEAR) throw new InputError(`The result is before the year ${MIN_YEAR}`);
  if (year > MAX_YEAR) throw new InputError(`The result is after the year ${MAX_YEAR}`);
  return date;
}

/** Applies the years and months in one step, clamped to the month's end, then the weeks and days. */
export function shiftByPeriod(
  date: CalendarDate,
  operation: ShiftOperation,
  period: Period,
): CalendarDate {
  return validateYearRange(operation === 'add' ? add(date, period) : sub(date, period));
}

/** `date` itself is not counted, so one workday after a Friday, Saturday or Sunday is Monday. */
export function shiftByWorkdays(
  date: CalendarDate,
  operation: ShiftOperation,
  workdayCount: number,
): CalendarDate {
  return validateYearRange(
    addBusinessDays(date, operation === 'add' ? workdayCount : -workdayCount),
  );
}
