import type { Decimal } from '@/lib/number/decimal';

/** Gross energy: it includes what the body uses at rest in the same time. */
export function calculateCaloriesBurned(
  met: number,
  weightKilograms: Decimal,
  durationHours: Decimal,
) {
  const kilocaloriesPerHour = weightKilograms.times(met);
  return { kilocaloriesPerHour, kilocalories: kilocaloriesPerHour.times(durationHours) };
}
