// A list is scaled to integers once, so that its sums are exact and sorting it allocates no Decimals.

import { InputError } from '@/lib/InputError';
import { scaleToInteger, unscaleInteger } from '@/lib/integers/decimalScale';
import { Decimal, isNegligible, SIGNIFICANT_DIGITS } from '@/lib/number/decimal';

/** Keeps the integers short: one long value lengthens every value of its list. */
const MAX_SCALE = 150;

/** Each integer is a value × 10^scale. `integerSum` adds the integers, and `sum` the values. */
type ScaledList = { integers: bigint[]; integerSum: bigint; sum: Decimal; scale: number };

/** Whether `sum` is within the rounding error of a value such as 1/3. */
function isResidue(sum: Decimal, values: readonly Decimal[]): boolean {
  return values.some((value) => isNegligible(sum, value) && value.precision() > SIGNIFICANT_DIGITS);
}

export function scaleToIntegers(values: readonly Decimal[]): ScaledList {
  const scale = values.reduce((maxScale, value) => Math.max(maxScale, value.decimalPlaces()), 0);
  if (scale > MAX_SCALE) throw new InputError(`Enter values with at most ${MAX_SCALE} decimals`);

  const integers = values.map((value) => scaleToInteger(value, scale));
  const integerSum = integers.reduce((total, integer) => total + integer, 0n);
  const sum = unscaleInteger(integerSum, scale);
  return { integers, integerSum, sum: isResidue(sum, values) ? new Decimal(0) : sum, scale };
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
