import { Body, GeoVector } from 'astronomy-engine';

import type { Decimal } from '@/lib/number/decimal';
import { SPEED_OF_LIGHT } from '@/lib/units/factors';

import { METERS_PER_AU, type BodyName } from './bodies';

/** Returns the meters, center to center, traveled by the light that reaches Earth at `instant`. */
export function calculateDistanceFromEarth(bodyName: BodyName, instant: Date): Decimal {
  const correctsAberration = false;
  return METERS_PER_AU.times(GeoVector(Body[bodyName], instant, correctsAberration).Length());
}

export function calculateLightSeconds(distanceMeters: Decimal): Decimal {
  return distanceMeters.div(SPEED_OF_LIGHT);
}
