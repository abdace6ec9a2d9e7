import { InputError } from '@/lib/InputError';
import { Decimal, dropGuardDigits, PI } from '@/lib/number/decimal';
import { SPEED_OF_LIGHT } from '@/lib/units/factors';

import { getPhysicalBody, type BodyName, type PhysicalBody } from './bodies';

/** CODATA 2018, in m³/(kg·s²). */
export const GRAVITATIONAL_CONSTANT = new Decimal('6.6743e-11');

/** Returns GM ÷ R² in m/s², without the effect of rotation. */
export function calculateSurfaceGravity(bodyName: BodyName): Decimal {
  const { gravitationalParameter, radiusMeters } = getPhysicalBody(bodyName);
  return gravitationalParameter.div(radiusMeters.pow(2));
}

const EARTH_GRAVITY = calculateSurfaceGravity('Earth');

/** Returns the surface gravity as a multiple of Earth's. */
export function calculateRelativeGravity(bodyName: BodyName): Decimal {
  return calculateSurfaceGravity(bodyName).div(EARTH_GRAVITY);
}

/** Throws an InputError when the radius of `body` does not exceed its Schwarzschild radius. */
function assertNotBlackHole({ gravitationalParameter, radiusMeters }: PhysicalBody): void {
  if (radiusMeters.lessThanOrEqualTo(gravitationalParameter.times(2).div(SPEED_OF_LIGHT.pow(2)))) {
    throw new InputError('This mass would be a black hole. Enter a larger radius.', 'radius');
  }
}

/** Returns meters per second. */
export function calculateEscapeVelocity(body: PhysicalBody, altitudeMeters: Decimal): Decimal {
  assertNotBlackHole(body);
  return body.gravitationalParameter.times(2).div(body.radiusMeters.plus(altitudeMeters)).sqrt();
}

/** Describes a circular orbit of a satellite of negligible mass. */
export function calculateOrbit(body: PhysicalBody, orbitRadiusMeters: Decimal) {
  assertNotBlackHole(body);
  if (dropGuardDigits(orbitRadiusMeters).lessThan(dropGuardDigits(body.radiusMeters))) {
    throw new InputError(
      'This orbit is inside the body. Enter a larger distance.',
      'orbitDistance',
    );
  }
  const metersPerSecond = body.gravitationalParameter.div(orbitRadiusMeters).sqrt();
  return {
    metersPerSecond,
    periodSeconds: PI.times(2).times(orbitRadiusMeters).div(metersPerSecond),
  };
}
