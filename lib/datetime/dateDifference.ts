import { addMonths } from 'date-fns/addMonths';
import { monthsInYear } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import type { DateRange } from './dateRange';

export type DateDifference = {
  years: number;
  months: number;
  days: number;
  totalMonths: number;
  totalDays: number;
};

/**
 * Returns the most months that can be added to `startDate` without passing `endDate`.
 * differenceInMonths of date-fns follows another rule at the end of a month.
 */
function countWholeMonths({ startDate, endDate }: DateRange): number {
  const monthCount = differenceInCalendarMonths(endDate, startDate);
  return addMonths(startDate, monthCount) > endDate ? monthCount - 1 : monthCount;
}

export function calculateDateDifference({ startDate, endDate }: DateRange): DateDifference {
  const totalMonths = countWholeMonths({ startDate, endDate });
  return {
    years: Math.floor(totalMonths / monthsInYear),
    months: totalMonths % monthsInYear,
    days: differenceInCalendarDays(endDate, addMonths(startDate, totalMonths)),
    totalMonths,
    totalDays: differenceInCalendarDays(endDate, startDate),
  };
}
