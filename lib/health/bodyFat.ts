import { calculatePercentOf } from '@/lib/arithmetic/percentage';
import { calculateCommonLogarithm } from '@/lib/expression/operations/logarithms';
import { InputError } from '@/lib/InputError';
import { Decimal, dropGuardDigits, subtractWithoutResidue } from '@/lib/number/decimal';
import { getSmallestPart } from '@/lib/units/compoundUnit';
import { convertUnit } from '@/lib/units/convertUnit';
import type { Measurement } from '@/lib/units/measurement';

import type { Sex } from './sex';

/** The body density equations of Hodgdon and Beckett (1984), for lengths in centimeters. */
export const DENSITY_COEFFICIENTS = {
  male: { intercept: '1.0324', girthFactor: '0.19077', heightFactor: '0.15456' },
  female: { intercept: '1.29579', girthFactor: '0.35004', heightFactor: '0.221' },
};

/** The equations are unbounded, so a result outside these limits counts as a measuring error. */
const MIN_FAT_PERCENT = 2;
const MAX_FAT_PERCENT = 75;

/** Lengths are in centimeters. `hip` is null for men. */
type BodyMeasurements = { height: Decimal; waist: Decimal; neck: Decimal; hip: Decimal | null };

/** The US Navy method. `fatPercent` is rounded to one decimal. */
export function calculateBodyFat(sex: Sex, { height, waist, neck, hip }: BodyMeasurements) {
  const waistMinusNeck = subtractWithoutResidue(waist, neck);
  if (waistMinusNeck.lessThanOrEqualTo(0)) {
    throw new InputError('The waist must be larger than the neck', 'waist');
  }

  const { intercept, girthFactor, heightFactor } = DENSITY_COEFFICIENTS[sex];
  const girth = waistMinusNeck.plus(hip ?? 0);
  const density = new Decimal(intercept)
    .minus(calculateCommonLogarithm(girth).times(girthFactor))
    .plus(calculateCommonLogarithm(height).times(heightFactor));
  const fatPercent = dropGuardDigits(Decimal.div(495, density).minus(450)).toDecimalPlaces(1);
  assertPossibleFatPercent(fatPercent);
  return { girth, density, fatPercent };
}

function assertPossibleFatPercent(fatPercent: Decimal): void {
  const isTooLow = fatPercent.lessThan(MIN_FAT_PERCENT);
  if (isTooLow || fatPercent.greaterThan(MAX_FAT_PERCENT)) {
    throw new InputError(
      `This gives an impossibly ${isTooLow ? 'low' : 'high'} result. Check the measurements.`,
    );
  }
}

/**
 * Both masses are in the unit of `weight`. `fatMass` is rounded as it is shown, to one decimal of
 * the unit's smallest part, so that the two shown masses sum to `weight`.
 */
export function splitBodyMass(weight: Measurement, fatPercent: Decimal) {
  const smallestPart = getSmallestPart(weight.unit);
  const exactMass = smallestPart.convertFromBase(calculatePercentOf(fatPercent, weight.baseValue));
  const roundedMass = dropGuardDigits(exactMass).toDecimalPlaces(1);
  const fatMass = convertUnit(roundedMass, smallestPart, weight.unit);
  return { fatMass, leanMass: weight.value.minus(fatMass) };
}
