import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { InputError } from '@/lib/InputError';

import type { City } from './cities';
import { getZonedTime, resolveLocalTime, type ZonedTime } from './zonedTime';
import type { LocalDateTime } from '../time/localDateTime';

/** The IANA database does not distinguish the histories of all places before 1970. */
const MIN_YEAR = 1970;
const MAX_YEAR = 2200;

type ConversionInput = LocalDateTime & {
  sourceCity: City;
  targetCities: readonly City[];
  /** Applies only to a repeated time. */
  occurrence: 'first' | 'second' | null;
};

export type TargetTime = ZonedTime & {
  city: City;
  /** Calendar days after the date in the source zone. */
  dayChange: number;
};

export function convertTime({ sourceCity, targetCities, occurrence, date, time }: ConversionInput) {
  if (date.getFullYear() < MIN_YEAR || date.getFullYear() > MAX_YEAR) {
    throw new InputError(`Enter a year from ${MIN_YEAR} to ${MAX_YEAR}`, 'date');
  }

  const { kind, instants } = resolveLocalTime({ date, time }, sourceCity.zoneName);
  const instant = instants[kind === 'repeated' && occurrence === 'second' ? 1 : 0];
  const source = getZonedTime(instant, sourceCity.zoneName);
  const targets = targetCities.map((city): TargetTime => {
    const target = getZonedTime(instant, city.zoneName);
    return { ...target, city, dayChange: differenceInCalendarDays(target.date, source.date) };
  });
  return { kind, source, targets };
}

export function formatDayChange(dayChange: number): string {
  if (dayChange === 0) return 'same day';
  if (dayChange === 1) return 'next day';
  if (dayChange === -1) return 'previous day';
  return `${Math.abs(dayChange)} days ${dayChange > 0 ? 'later' : 'earlier'}`;
}
