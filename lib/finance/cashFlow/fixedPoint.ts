// Amounts as integers with a fixed number of decimals. On Hermes, a Decimal multiplication for each
// of 10,000 flows takes ten times as long.

import { calculatePowerOfTen, scaleToInteger } from '@/lib/integers/decimalScale';
import type { Decimal } from '@/lib/number/decimal';
import { scaleToIntegers } from '@/lib/statistics/scaledIntegers';

/** Decimals beyond those of the flows, which absorb the rounding of each product. */
const EXTRA_DECIMALS = 50;

const FRACTION_BITS = 1024n;
const ONE_HALF = 1n << (FRACTION_BITS - 1n);

/** Each integer is an amount × 10^scale, and each float approximates that amount. */
export type FixedPointList = {
  integers: readonly bigint[];
  scale: number;
  floats: readonly number[];
};

export function convertToFixedPoint(amounts: readonly Decimal[]): FixedPointList {
  const { integers, scale } = scaleToIntegers(amounts);
  const padding = calculatePowerOfTen(EXTRA_DECIMALS);
  return {
    integers: integers.map((integer) => integer * padding),
    scale: scale + EXTRA_DECIMALS,
    floats: amounts.map((amount) => amount.toNumber()),
  };
}

/**
 * Returns a function that multiplies an integer below 1e300 by `factor`, and rounds to the nearest
 * integer. `factor` becomes a binary fraction, because BigInt division is slow on Hermes.
 */
export function createMultiplier(factor: Decimal): (integer: bigint) => bigint {
  const scale = factor.decimalPlaces();
  const numerator = (scaleToInteger(factor, scale) << FRACTION_BITS) / calculatePowerOfTen(scale);
  return (integer) => (integer * numerator + ONE_HALF) >> FRACTION_BITS;
}
