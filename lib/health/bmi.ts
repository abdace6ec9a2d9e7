import { Decimal, dropGuardDigits } from '@/lib/number/decimal';
import { getSmallestPart } from '@/lib/units/compoundUnit';
import { convertUnit } from '@/lib/units/convertUnit';
import type { Unit } from '@/lib/units/unit';

/** The WHO bands for adults. Each runs from its `min` to just below the next band's. */
export const BMI_BANDS = [
  { name: 'Underweight', min: 0 },
  { name: 'Normal weight', min: 18.5 },
  { name: 'Overweight', min: 25 },
  { name: 'Obesity class I', min: 30 },
  { name: 'Obesity class II', min: 35 },
  { name: 'Obesity class III', min: 40 },
] as const;

/** The unrounded BMIs that round to 18.5 and to 25, where Normal weight and Overweight begin. */
const NORMAL_WEIGHT_THRESHOLD = '18.45';
const OVERWEIGHT_THRESHOLD = '24.95';

const WEIGHT_STEP = '0.1';

/** `bmi` is rounded to one decimal before it is classified, so the band agrees with the value shown. */
export function calculateBmi(heightMeters: Decimal, weightKilograms: Decimal) {
  const bmi = dropGuardDigits(weightKilograms.dividedBy(heightMeters.pow(2))).toDecimalPlaces(1);
  const bandIndex = BMI_BANDS.filter(({ min }) => bmi.greaterThanOrEqualTo(min)).length - 1;
  return { bmi, band: BMI_BANDS[bandIndex] };
}

/**
 * Returns the lowest and the highest weight in `unit` that calculateBmi classifies as Normal weight.
 * Both are multiples of WEIGHT_STEP of the smallest part of `unit`.
 */
export function calculateHealthyWeightRange(heightMeters: Decimal, unit: Unit): Decimal[] {
  const smallestPart = getSmallestPart(unit);
  const findLowestWeight = (bmi: string) => {
    const weight = smallestPart.convertFromBase(heightMeters.pow(2).times(bmi));
    return dropGuardDigits(weight).toNearest(WEIGHT_STEP, Decimal.ROUND_CEIL);
  };
  return [
    findLowestWeight(NORMAL_WEIGHT_THRESHOLD),
    findLowestWeight(OVERWEIGHT_THRESHOLD).minus(WEIGHT_STEP),
  ].map((weight) => convertUnit(weight, smallestPart, unit));
}
