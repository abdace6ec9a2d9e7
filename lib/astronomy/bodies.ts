import { Body, JUPITER_EQUATORIAL_RADIUS_KM, KM_PER_AU, MassProduct } from 'astronomy-engine';

import { Decimal } from '@/lib/number/decimal';
import { DAY } from '@/lib/units/factors';

export const BODY_NAMES = [
  'Sun',
  'Mercury',
  'Venus',
  'Earth',
  'Moon',
  'Mars',
  'Jupiter',
  'Saturn',
  'Uranus',
  'Neptune',
  'Pluto',
] as const;

export type BodyName = (typeof BODY_NAMES)[number];

export type PhysicalBody = {
  /** The product GM, in m³/s². */
  gravitationalParameter: Decimal;
  radiusMeters: Decimal;
};

export const METERS_PER_KILOMETER = 1000;
export const METERS_PER_AU = new Decimal(KM_PER_AU).times(METERS_PER_KILOMETER);

/** Converts the result of MassProduct from au³/day² to m³/s². */
const MASS_PRODUCT_FACTOR = METERS_PER_AU.pow(3).div(DAY.pow(2));

/** Brozović et al. (2015). MassProduct includes Charon, which makes its value 13% too high. */
const PLUTO_GRAVITATIONAL_PARAMETER = new Decimal('8.696e11');

/** The IAU values of 2015: equatorial radii, and the mean radii of the Moon and Pluto. */
const RADII_KILOMETERS: Record<BodyName, number> = {
  Sun: 695_700,
  Mercury: 2440.53,
  Venus: 6051.8,
  Earth: 6378.1366,
  Moon: 1737.4,
  Mars: 3396.19,
  Jupiter: JUPITER_EQUATORIAL_RADIUS_KM,
  Saturn: 60_268,
  Uranus: 25_559,
  Neptune: 24_764,
  Pluto: 1188.3,
};

export function getPhysicalBody(bodyName: BodyName): PhysicalBody {
  return {
    gravitationalParameter:
      bodyName === 'Pluto'
        ? PLUTO_GRAVITATIONAL_PARAMETER
        : MASS_PRODUCT_FACTOR.times(MassProduct(Body[bodyName])),
    radiusMeters: new Decimal(RADII_KILOMETERS[bodyName]).times(METERS_PER_KILOMETER),
  };
}

/** Returns the name as it stands in a sentence: "Mars", "the Moon". */
export function formatBodyName(bodyName: BodyName): string {
  return bodyName === 'Sun' || bodyName === 'Moon' ? `the ${bodyName}` : bodyName;
}
