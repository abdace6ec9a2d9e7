import { calculatePowerOfTen } from './decimalScale';

export const MAX_LCM_DIGITS = 200;

const LCM_LIMIT = calculatePowerOfTen(MAX_LCM_DIGITS);

export function getAbsoluteValue(value: bigint): bigint {
  return value < 0n ? -value : value;
}

/** Euclid's algorithm. The result is never negative, and gcd(0, 0) is 0. */
export function calculateGcd(left: bigint, right: bigint): bigint {
  let dividend = left;
  let divisor = right;
  while (divisor !== 0n) {
    const remainder = dividend % divisor;
    dividend = divisor;
    divisor = remainder;
  }
  return getAbsoluteValue(dividend);
}

/** `left` and `right` must not both be 0. */
export function calculateLcm(left: bigint, right: bigint): bigint {
  return getAbsoluteValue(left * (right / calculateGcd(left, right)));
}

export function calculateListGcd(values: readonly bigint[]): bigint {
  return values.reduce(calculateGcd, 0n);
}

/** At least one of `values` must not be 0. */
export function divideByGcd(values: readonly bigint[]): bigint[] {
  const gcd = calculateListGcd(values);
  return values.map((value) => value / gcd);
}

/** Returns 0 when a value is 0, and null when the LCM has more than MAX_LCM_DIGITS digits. */
export function calculateListLcm(values: readonly bigint[]): bigint | null {
  if (values.some((value) => value === 0n)) return 0n;
  let lcm = 1n;
  for (const value of values) {
    lcm = calculateLcm(lcm, value);
    if (lcm >= LCM_LIMIT) return null;
  }
  return lcm;
}
