import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import { createCalendarDate } from '../calendarDate';
import { getSupportedZone } from './supportedZone';
import { padTwoDigits } from '../time/clockTime';
import { countSeconds, SECONDS_PER_DAY, splitSeconds } from '../time/duration';
import { countLocalSeconds, MS_PER_SECOND, type LocalDateTime } from '../time/localDateTime';

export type ZonedTime = LocalDateTime & { offsetSeconds: number };

function createInstant(epochSeconds: number): Date {
  return new Date(epochSeconds * MS_PER_SECOND);
}

/** Returns the date, time and UTC offset in a zone at `instant`. */
export function getZonedTime(instant: Date, zoneName: string): ZonedTime {
  const parts = getSupportedZone(zoneName).format.formatToParts(instant);
  const getPart = (type: Intl.DateTimeFormatPartTypes) =>
    Number(parts.find((part) => part.type === type)?.value);

  const date = createCalendarDate(getPart('year'), getPart('month'), getPart('day'));
  // Some engines write the hour after midnight as 24.
  const time = countSeconds(getPart('hour') % 24, getPart('minute'), getPart('second'));
  // iOS splits the timeZoneName part incorrectly, so the offset is derived from the numeric parts.
  const epochSeconds = Math.floor(instant.getTime() / MS_PER_SECOND);
  return { date, time, offsetSeconds: countLocalSeconds({ date, time }) - epochSeconds };
}

type ResolvedTime = {
  kind: 'unique' | 'skipped' | 'repeated';
  /** Two in chronological order for a repeated time, otherwise one. */
  instants: Date[];
};

/** Finds when a zone's clocks show `local`. A skipped time moves forward by the length of the gap. */
export function resolveLocalTime(local: LocalDateTime, zoneName: string): ResolvedTime {
  const localSeconds = countLocalSeconds(local);
  const [offsetBefore, offsetAfter] = [-SECONDS_PER_DAY, SECONDS_PER_DAY].map(
    (shift) => getZonedTime(createInstant(localSeconds + shift), zoneName).offsetSeconds,
  );
  if (offsetBefore === offsetAfter) {
    const localText = createInstant(localSeconds).toISOString().replace('Z', '');
    const instant = fromZonedTime(localText, getSupportedZone(zoneName).name);
    return { kind: 'unique', instants: [instant] };
  }

  // Near a transition, the result of fromZonedTime depends on the device's zone.
  const candidates = [offsetBefore, offsetAfter].map((offset) =>
    createInstant(localSeconds - offset),
  );
  const instants = candidates.filter(
    (instant) => countLocalSeconds(getZonedTime(instant, zoneName)) === localSeconds,
  );
  if (instants.length === 0) return { kind: 'skipped', instants: [candidates[0]] };
  return { kind: instants.length === 1 ? 'unique' : 'repeated', instants };
}

/** Returns "UTC+0", "UTC−4" or "UTC+5:45". */
export function formatUtcOffset(offsetSeconds: number): string {
  const { hours, minutes, seconds } = splitSeconds(offsetSeconds);
  const digits = `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
  return `UTC${offsetSeconds < 0 ? '−' : '+'}${digits.replace(/(:00)+$/, '')}`;
}
