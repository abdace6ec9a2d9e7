import {
  Body,
  Equator,
  Horizon,
  Observer,
  SearchAltitude,
  SearchHourAngle,
} from 'astronomy-engine';
import { addSeconds } from 'date-fns/addSeconds';
import { millisecondsInDay } from 'date-fns/constants';

import { MS_PER_SECOND } from '@/lib/datetime/time/localDateTime';

import type { ZonedDay } from './zonedDay';

/** The Sun's center when its upper limb touches the horizon: 34′ of refraction and 16′ of radius. */
const SUNRISE_ALTITUDE_DEGREES = -50 / 60;

const TWILIGHTS = [
  { name: 'Civil', altitudeDegrees: -6 },
  { name: 'Nautical', altitudeDegrees: -12 },
  { name: 'Astronomical', altitudeDegrees: -18 },
];

/** Degrees, positive to the north and east. */
type Coordinates = { latitude: number; longitude: number };

/** How the Sun crosses one altitude during a day. Each list has zero, one or two instants. */
export type AltitudeCrossings = { isAboveAtStart: boolean; ascents: Date[]; descents: Date[] };

export type SunDay = {
  horizon: AltitudeCrossings;
  /** From the brightest to the darkest. */
  twilights: (AltitudeCrossings & { name: string })[];
  daylightSeconds: number;
  solarNoon: Date | null;
};

function calculateSunAltitude(observer: Observer, instant: Date): number {
  // Equator of date, with aberration and without refraction, as in SearchAltitude.
  const { ra, dec } = Equator(Body.Sun, instant, observer, true, true);
  return Horizon(instant, observer, ra, dec).altitude;
}

function findCrossings(
  observer: Observer,
  day: ZonedDay,
  altitudeDegrees: number,
): AltitudeCrossings {
  const isAboveAtStart = calculateSunAltitude(observer, day.start) >= altitudeDegrees;
  const isAboveAtEnd = calculateSunAltitude(observer, day.end) >= altitudeDegrees;
  const crossings: AltitudeCrossings = { isAboveAtStart, ascents: [], descents: [] };
  let direction = isAboveAtStart ? -1 : 1;
  let searchStart = day.start;
  while (searchStart < day.end) {
    const limitDays = (day.end.getTime() - searchStart.getTime()) / millisecondsInDay;
    const time = SearchAltitude(
      Body.Sun,
      observer,
      direction,
      searchStart,
      limitDays,
      altitudeDegrees,
    );
    if (!time) break;
    (direction > 0 ? crossings.ascents : crossings.descents).push(time.date);
    // A full cycle that ends after noon leaves no time for a second one, which saves a slow search.
    const isCycleComplete = crossings.ascents.length === crossings.descents.length;
    if (isCycleComplete && time.date > day.noon && isAboveAtEnd === isAboveAtStart) break;
    direction = -direction;
    searchStart = addSeconds(time.date, 1);
  }
  return crossings;
}

/** Each ascent adds the rest of the day, and each descent subtracts it. */
function countSecondsAbove(
  { isAboveAtStart, ascents, descents }: AltitudeCrossings,
  day: ZonedDay,
): number {
  const sumRemainingMs = (instants: Date[]) =>
    instants.reduce((sum, instant) => sum + day.end.getTime() - instant.getTime(), 0);
  const intervalStarts = isAboveAtStart ? [day.start, ...ascents] : ascents;
  return (sumRemainingMs(intervalStarts) - sumRemainingMs(descents)) / MS_PER_SECOND;
}

/** Finds the events that fall within `day` for an observer at sea level. */
export function calculateSunDay({ latitude, longitude }: Coordinates, day: ZonedDay): SunDay {
  const observer = new Observer(latitude, longitude, 0);
  const horizon = findCrossings(observer, day, SUNRISE_ALTITUDE_DEGREES);
  const transit = SearchHourAngle(Body.Sun, observer, 0, day.start).time.date;
  return {
    horizon,
    twilights: TWILIGHTS.map(({ name, altitudeDegrees }) => ({
      name,
      ...findCrossings(observer, day, altitudeDegrees),
    })),
    daylightSeconds: countSecondsAbove(horizon, day),
    solarNoon: transit < day.end ? transit : null,
  };
}
