import { Body, PlanetOrbitalPeriod } from 'astronomy-engine';

import type { Decimal } from '@/lib/number/decimal';

import { BODY_NAMES } from './bodies';

export const PLANET_NAMES = BODY_NAMES.filter((name) => name !== 'Sun' && name !== 'Moon');

export type PlanetName = (typeof PLANET_NAMES)[number];

/** Returns the sidereal period in Earth days. */
export function getOrbitalPeriodDays(planetName: PlanetName): number {
  return PlanetOrbitalPeriod(Body[planetName]);
}

/** Returns the number of orbits that the planet completes in `earthYears`. */
export function calculatePlanetAge(earthYears: Decimal, planetName: PlanetName): Decimal {
  return earthYears.times(getOrbitalPeriodDays('Earth')).div(getOrbitalPeriodDays(planetName));
}
