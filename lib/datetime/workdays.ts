import { addDays } from 'date-fns/addDays';
import { differenceInBusinessDays } from 'date-fns/differenceInBusinessDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isWeekend } from 'date-fns/isWeekend';

import type { CalendarDate } from './calendarDate';
import type { DateRange } from './dateRange';

/** The last three counts add up to `dayCount`. */
type WorkdayCounts = {
  dayCount: number;
  workdayCount: number;
  weekendDayCount: number;
  /** The distinct excluded dates that fall on a weekday within the range. */
  excludedDayCount: number;
};

/** Counts both `startDate` and `endDate`. The time taken does not depend on the range's length. */
export function countWorkdays(
  { startDate, endDate }: DateRange,
  excludedDates: readonly CalendarDate[],
): WorkdayCounts {
  const exclusiveEndDate = addDays(endDate, 1);
  const dayCount = differenceInCalendarDays(exclusiveEndDate, startDate);
  const weekdayCount = differenceInBusinessDays(exclusiveEndDate, startDate);
  const excludedTimestamps = excludedDates
    .filter((date) => date >= startDate && date <= endDate && !isWeekend(date))
    .map((date) => date.getTime());
  const excludedDayCount = new Set(excludedTimestamps).size;
  return {
    dayCount,
    workdayCount: weekdayCount - excludedDayCount,
    weekendDayCount: dayCount - weekdayCount,
    excludedDayCount,
  };
}
