import { calculatePercentOf } from '@/lib/arithmetic/percentage';
import { InputError } from '@/lib/InputError';
import { Decimal } from '@/lib/number/decimal';

const ZONE_INTENSITIES = [
  { name: 'Very light', minPercent: 50, maxPercent: 60 },
  { name: 'Light', minPercent: 60, maxPercent: 70 },
  { name: 'Moderate', minPercent: 70, maxPercent: 80 },
  { name: 'Hard', minPercent: 80, maxPercent: 90 },
  { name: 'Very hard', minPercent: 90, maxPercent: 100 },
];

export type HeartRateZone = (typeof ZONE_INTENSITIES)[number] & { minBpm: number; maxBpm: number };

/** Zones are shares of the maximum, or of the reserve above `restingBpm` if given (Karvonen). */
export function calculateHeartRateZones(ageYears: number, restingBpm: number | null) {
  const maxBpm = 220 - ageYears;
  const baselineBpm = restingBpm ?? 0;
  const reserveBpm = maxBpm - baselineBpm;
  if (reserveBpm <= 0) {
    throw new InputError(
      `The resting rate must be below the maximum for this age, ${maxBpm} bpm`,
      'restingBpm',
    );
  }

  const calculateTargetBpm = (percent: number) =>
    calculatePercentOf(new Decimal(percent), new Decimal(reserveBpm))
      .plus(baselineBpm)
      .round()
      .toNumber();
  const zones: HeartRateZone[] = ZONE_INTENSITIES.map((intensity) => ({
    ...intensity,
    minBpm: calculateTargetBpm(intensity.minPercent),
    maxBpm: calculateTargetBpm(intensity.maxPercent),
  }));
  return { maxBpm, zones };
}
