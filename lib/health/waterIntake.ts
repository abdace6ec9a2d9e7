import { Decimal } from '@/lib/number/decimal';

/** EFSA's adequate daily intake of total water for adults (2010), food included. */
export const EFSA_LITERS = { male: new Decimal('2.5'), female: new Decimal(2) };

const LITERS_PER_KILOGRAM = '0.035';
const LITERS_PER_EXERCISE_INTERVAL = '0.35';
const EXERCISE_INTERVAL_MINUTES = 30;

/** A popular rule of thumb for one day. It is no recommendation of EFSA. */
export function calculateWaterIntake(weightKilograms: Decimal, exerciseMinutes: Decimal) {
  const baseLiters = weightKilograms.times(LITERS_PER_KILOGRAM);
  const exerciseLiters = exerciseMinutes
    .times(LITERS_PER_EXERCISE_INTERVAL)
    .dividedBy(EXERCISE_INTERVAL_MINUTES);
  return { baseLiters, exerciseLiters, totalLiters: baseLiters.plus(exerciseLiters) };
}
