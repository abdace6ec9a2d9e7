import { Body, Illumination, MoonPhase, SearchMoonPhase } from 'astronomy-engine';

import type { ZonedDay } from './zonedDay';

const NEW_MOON_DEGREES = 0;
const FULL_MOON_DEGREES = 180;
const DEGREES_PER_QUARTER = 90;

/** Longer than any lunar month. */
const SEARCH_LIMIT_DAYS = 31;

const PRINCIPAL_PHASE_NAMES = ['New moon', 'First quarter', 'Full moon', 'Last quarter'];
const INTERMEDIATE_PHASE_NAMES = [
  'Waxing crescent',
  'Waxing gibbous',
  'Waning gibbous',
  'Waning crescent',
];

function getQuarterIndex(instant: Date): number {
  return Math.floor(MoonPhase(instant) / DEGREES_PER_QUARTER);
}

/** A principal phase names the whole day on which it occurs, as in a printed calendar. */
function getPhaseName({ start, end }: ZonedDay): string {
  const quarterIndex = getQuarterIndex(end);
  const names =
    quarterIndex === getQuarterIndex(start) ? INTERMEDIATE_PHASE_NAMES : PRINCIPAL_PHASE_NAMES;
  return names[quarterIndex];
}

function findNextPhase(phaseDegrees: number, start: Date): Date {
  const time = SearchMoonPhase(phaseDegrees, start, SEARCH_LIMIT_DAYS);
  if (!time) {
    throw new Error(`phaseDegrees ${phaseDegrees} not found after start ${start.toISOString()}`);
  }
  return time.date;
}

/** The appearance is that at noon. The next phases count from the start of `day`. */
export function calculateMoonDay(day: ZonedDay) {
  return {
    phaseName: getPhaseName(day),
    illuminatedFraction: Illumination(Body.Moon, day.noon).phase_fraction,
    isWaxing: MoonPhase(day.noon) < FULL_MOON_DEGREES,
    nextFullMoon: findNextPhase(FULL_MOON_DEGREES, day.start),
    nextNewMoon: findNextPhase(NEW_MOON_DEGREES, day.start),
  };
}
