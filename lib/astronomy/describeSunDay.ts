import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { AltitudeCrossings, SunDay } from './sun';
import type { ZonedDay } from './zonedDay';

/** In the far west of China, solar noon is up to 200 minutes after noon on the clock. */
const MAX_NOON_OFFSET_MINUTES = 210;

export function hasCrossings({ ascents, descents }: AltitudeCrossings): boolean {
  return ascents.length + descents.length > 0;
}

/** Returns undefined for an ordinary day: one sunrise, then one sunset. */
export function describeHorizon(horizon: AltitudeCrossings): string | undefined {
  const { isAboveAtStart, ascents, descents } = horizon;
  if (!hasCrossings(horizon)) {
    return `The Sun stays ${isAboveAtStart ? 'above' : 'below'} the horizon all day`;
  }
  if (descents.length === 0) return 'The Sun rises but does not set on this date';
  if (ascents.length === 0) return 'The Sun sets but does not rise on this date';
  if (ascents.length > 1) return 'The Sun rises twice on this date';
  if (descents.length > 1) return 'The Sun sets twice on this date';
  return isAboveAtStart ? 'In this time zone, sunset comes before sunrise' : undefined;
}

/** Returns undefined when the night gets fully dark, and on a polar day. */
export function describeEndlessTwilight({ horizon, twilights }: SunDay): string | undefined {
  const isAlwaysAbove = (crossings: AltitudeCrossings) =>
    crossings.isAboveAtStart && !hasCrossings(crossings);
  const twilight = twilights.find(isAlwaysAbove);
  if (!twilight || isAlwaysAbove(horizon)) return undefined;
  return `${twilight.name} twilight never ends on this date, so the sky does not get fully dark.`;
}

/** Returns undefined when the time zone is plausible for the longitude. */
export function describeZoneMismatch(
  { solarNoon }: SunDay,
  { noon }: ZonedDay,
): string | undefined {
  const isPlausible =
    solarNoon && Math.abs(differenceInMinutes(solarNoon, noon)) <= MAX_NOON_OFFSET_MINUTES;
  return isPlausible
    ? undefined
    : 'This time zone is far from this longitude. Check the zone, and that a western longitude has a minus sign or a W.';
}
