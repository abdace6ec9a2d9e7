import { calculatePercentOf } from '@/lib/arithmetic/percentage';
import { InputError } from '@/lib/InputError';
import { Decimal, dropGuardDigits, sumDecimals } from '@/lib/number/decimal';

import type { Sex } from './sex';

export const WIDMARK_FACTORS: Record<Sex, string> = { male: '0.68', female: '0.55' };
export const ETHANOL_GRAMS_PER_MILLILITER = '0.789';
export const ELIMINATION_PERCENT_PER_HOUR = '0.015';

/** About twice a commonly fatal concentration, so a higher result counts as an input error. */
const MAX_BLOOD_ALCOHOL_PERCENT = 1;

export type Drink = { count: Decimal; milliliters: Decimal; strengthPercent: Decimal };

type BloodAlcoholInput = {
  sex: Sex;
  weightKilograms: Decimal;
  drinks: readonly Drink[];
  /** Counted from the first drink. */
  elapsedHours: Decimal;
};

function calculateAlcoholGrams({ count, milliliters, strengthPercent }: Drink): Decimal {
  return calculatePercentOf(strengthPercent, milliliters.times(count)).times(
    ETHANOL_GRAMS_PER_MILLILITER,
  );
}

/** The Widmark formula. Percentages are grams per 100 mL; `percent` is rounded to three decimals. */
export function calculateBloodAlcohol({
  sex,
  weightKilograms,
  drinks,
  elapsedHours,
}: BloodAlcoholInput) {
  const alcoholGrams = sumDecimals(drinks.map(calculateAlcoholGrams));
  const absorbedPercent = alcoholGrams.dividedBy(
    weightKilograms.times(WIDMARK_FACTORS[sex]).times(10),
  );
  const eliminatedPercent = elapsedHours.times(ELIMINATION_PERCENT_PER_HOUR);
  const remainingPercent = Decimal.max(absorbedPercent.minus(eliminatedPercent), 0);
  const percent = dropGuardDigits(remainingPercent).toDecimalPlaces(3);
  if (percent.greaterThan(MAX_BLOOD_ALCOHOL_PERCENT)) {
    throw new InputError(
      'This much alcohol can be fatal. Check the drinks and the weight. If they are right, call emergency services.',
    );
  }
  return { alcoholGrams, absorbedPercent, percent, permille: percent.times(10) };
}
