import { Decimal, dropGuardDigits } from '@/lib/number/decimal';

/** The WHO bands for adults. Each runs from its `min` to just below the next band's. */
export const BMI_BANDS = [
  { name: 'Underweight', min: 0 },
  { name: 'Normal weight', min: 18.5 },
  { name: 'Overweight', min: 25 },
  { name: 'Obesity class I', min: 30 },
  { name: 'Obesity class II', min: 35 },
  { name: 'Obesity class III', min: 40 },
] as const;

const MIN_HEALTHY_BMI = new Decimal('18.5');
const MAX_HEALTHY_BMI = new Decimal('24.9');

/** `bmi` is rounded to one decimal before it is classified, so the band agrees with the value shown. */
export function calculateBmi(heightMeters: Decimal, weightKilograms: Decimal) {
  const heightSquared = heightMeters.times(heightMeters);
  const bmi = dropGuardDigits(weightKilograms.dividedBy(heightSquared)).toDecimalPlaces(1);
  const bandIndex = BMI_BANDS.filter(({ min }) => bmi.greaterThanOrEqualTo(min)).length - 1;
  return {
    bmi,
    band: BMI_BANDS[bandIndex],
    minHealthyKilograms: heightSquared.times(MIN_HEALTHY_BMI),
    maxHealthyKilograms: heightSquared.times(MAX_HEALTHY_BMI),
  };
}
