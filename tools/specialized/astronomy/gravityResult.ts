import { METERS_PER_KILOMETER, type PhysicalBody } from '@/lib/astronomy/bodies';
import { formatEstimateInUnit } from '@/lib/astronomy/formatEstimate';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { SPEED } from '@/lib/units/quantities/speed';
import { getUnit } from '@/lib/units/unit';

const STEP_DIGIT_COUNT = 5;

export const CONSTANTS_SOURCE =
  'Masses come from Astronomy Engine (Pluto’s from Brozović et al., 2015), and radii from the IAU.';

export function formatSpeeds(metersPerSecond: Decimal, formatter: NumberFormatter) {
  const formatSpeed = (unitId: string) =>
    formatEstimateInUnit(metersPerSecond, getUnit(SPEED, unitId), formatter);
  return {
    kilometersPerSecond: formatSpeed('kilometer-per-second'),
    kilometersPerHour: formatSpeed('kilometer-per-hour'),
    milesPerHour: formatSpeed('mile-per-hour'),
  };
}

/** States GM and the distance r from the center, in kilometers. */
export function buildGravitySteps(
  body: PhysicalBody,
  distanceMeters: Decimal,
  { formatSignificant }: NumberFormatter,
): string[] {
  return [
    `GM ≈ ${formatSignificant(body.gravitationalParameter.div(METERS_PER_KILOMETER ** 3), STEP_DIGIT_COUNT)} km³/s²`,
    `r ≈ ${formatSignificant(distanceMeters.div(METERS_PER_KILOMETER), STEP_DIGIT_COUNT)} km from the center`,
  ];
}
