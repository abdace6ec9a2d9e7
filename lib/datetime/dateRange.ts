import type { CalendarDate } from './calendarDate';

/** `startDate` is on or before `endDate`. */
export type DateRange = { startDate: CalendarDate; endDate: CalendarDate };

export function orderDates(
  firstDate: CalendarDate,
  secondDate: CalendarDate,
): DateRange & { isSwapped: boolean } {
  return firstDate > secondDate
    ? { startDate: secondDate, endDate: firstDate, isSwapped: true }
    : { startDate: firstDate, endDate: secondDate, isSwapped: false };
}
