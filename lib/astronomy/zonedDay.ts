import { addDays } from 'date-fns/addDays';

import type { CalendarDate } from '@/lib/datetime/calendarDate';
import { countSeconds, SECONDS_PER_MINUTE } from '@/lib/datetime/time/duration';
import type { LocalDateTime } from '@/lib/datetime/time/localDateTime';
import { getZonedTime, resolveLocalTime } from '@/lib/datetime/zones/zonedTime';
import { InputError } from '@/lib/InputError';

/** The instants of one calendar date in a time zone. `end` is exclusive. */
export type ZonedDay = { start: Date; noon: Date; end: Date };

export function resolveZonedDay(date: CalendarDate, zoneName: string): ZonedDay {
  const [start, noon, end] = [
    { date, time: 0 },
    { date, time: countSeconds(12, 0) },
    { date: addDays(date, 1), time: 0 },
  ].map((local) => resolveLocalTime(local, zoneName).instants[0]);
  if (end <= start) throw new InputError('This time zone skipped this date', 'date');
  return { start, noon, end };
}

/** Truncates to the minute, as a clock does. Rounding could move an event to the next date. */
export function getZonedMinute(instant: Date, zoneName: string): LocalDateTime {
  const { date, time } = getZonedTime(instant, zoneName);
  return { date, time: time - (time % SECONDS_PER_MINUTE) };
}
