import { Decimal, dropGuardDigits } from '@/lib/number/decimal';

/**
 * Writes a positive `value` as `digits` × 10^`exponent` with exactly `digitCount` digits.
 * Returns null when that would need rounding.
 */
export function splitSignificand(value: Decimal, digitCount: number) {
  const exactValue = dropGuardDigits(value);
  if (exactValue.precision() > digitCount) return null;
  const exponent = exactValue.e - digitCount + 1;
  return { digits: exactValue.times(`1e${-exponent}`).toFixed(), exponent };
}

/** Returns the nearest values of `digitCount` significant digits below and above `value`. */
export function findAdjacentValues(value: Decimal, digitCount: number): Decimal[] {
  return [Decimal.ROUND_FLOOR, Decimal.ROUND_CEIL].map((rounding) =>
    value.toSignificantDigits(digitCount, rounding),
  );
}
