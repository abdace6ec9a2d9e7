// A list is scaled to integers once, so that its sums are exact and sorting it allocates no Decimals.

import { InputError } from '@/lib/InputError';
import { scaleToInteger, unscaleInteger } from '@/lib/integers/decimalScale';
import { Decimal } from '@/lib/number/decimal';

/** Keeps the integers short: one long value lengthens every value of its list. */
const MAX_SCALE = 150;

/** Each integer is a value × 10^scale, and `integerSum` is their sum. */
type ScaledList = { integers: bigint[]; integerSum: bigint; scale: number };

export function scaleToIntegers(values: readonly Decimal[]): ScaledList {
  const scale = values.reduce((maxScale, value) => Math.max(maxScale, value.decimalPlaces()), 0);
  if (scale > MAX_SCALE) throw new InputError(`Enter values with at most ${MAX_SCALE} decimals`);

  const integers = values.map((value) => scaleToInteger(value, scale));
  return { integers, integerSum: integers.reduce((sum, integer) => sum + integer, 0n), scale };
}

export function calculateMean({ integers, integerSum, scale }: ScaledList): Decimal {
  return unscaleInteger(integerSum, scale).dividedBy(integers.length);
}

/** Returns Σ(left − its mean)(right − its mean). Only the final division rounds. */
export function sumDeviationProducts(left: ScaledList, right: ScaledList): Decimal {
  const count = left.integers.length;
  const productSum = left.integers.reduce(
    (sum, integer, index) => sum + integer * right.integers[index],
    0n,
  );
  const numerator = BigInt(count) * productSum - left.integerSum * right.integerSum;
  return unscaleInteger(numerator, left.scale + right.scale).dividedBy(count);
}
