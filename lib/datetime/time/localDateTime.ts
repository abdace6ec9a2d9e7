import type { CalendarDate } from '../calendarDate';
import type { ClockTime } from './clockTime';

export const MS_PER_SECOND = 1000;

/** What a calendar and a clock show, without a time zone. */
export type LocalDateTime = { date: CalendarDate; time: ClockTime };

/** Returns the seconds since 1970-01-01 00:00 on the same clock, with 24 hours in every day. */
export function countLocalSeconds({ date, time }: LocalDateTime): number {
  return date.getTime() / MS_PER_SECOND + time;
}
