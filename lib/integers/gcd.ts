export const MAX_LCM_DIGITS = 200;

const LCM_LIMIT = BigInt(`1${'0'.repeat(MAX_LCM_DIGITS)}`);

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

export function calculateListGcd(values: readonly bigint[]): bigint {
  return values.reduce(calculateGcd, 0n);
}

/** Returns 0 when a value is 0, and null when the LCM has more than MAX_LCM_DIGITS digits. */
export function calculateListLcm(values: readonly bigint[]): bigint | null {
  if (values.some((value) => value === 0n)) return 0n;
  let lcm = 1n;
  for (const value of values) {
    lcm *= getAbsoluteValue(value) / calculateGcd(lcm, value);
    if (lcm >= LCM_LIMIT) return null;
  }
  return lcm;
}
