import type Fraction from 'fraction.js';

type Division = { quotient: Fraction; remainder: Fraction; truncatedRemainder: Fraction };

/** Returns the remainder of floored division, which has the sign of `modulus`. */
export function calculateModulo(value: bigint, modulus: bigint): bigint {
  return ((value % modulus) + modulus) % modulus;
}

/** Exact floored division by a non-zero `divisor`. `truncatedRemainder` has the dividend's sign. */
export function divideWithRemainder(dividend: Fraction, divisor: Fraction): Division {
  const quotient = dividend.div(divisor).floor();
  return {
    quotient,
    remainder: dividend.sub(divisor.mul(quotient)),
    truncatedRemainder: dividend.mod(divisor),
  };
}

/** Square-and-multiply. `exponent` must not be negative, and `modulus` must be positive. */
export function calculateModularPower(base: bigint, exponent: bigint, modulus: bigint): bigint {
  const reducedBase = calculateModulo(base, modulus);
  let power = 1n;
  for (const bit of exponent.toString(2)) {
    const square = power * power;
    power = (bit === '1' ? square * reducedBase : square) % modulus;
  }
  return power;
}

/** The extended Euclidean algorithm. Returns null when `value` and `modulus` are not coprime. */
export function calculateModularInverse(value: bigint, modulus: bigint): bigint | null {
  // Invariant of both rows: remainder ≡ coefficient × value (mod modulus).
  let previous = { remainder: modulus, coefficient: 0n };
  let current = { remainder: calculateModulo(value, modulus), coefficient: 1n };
  while (current.remainder !== 0n) {
    const quotient = previous.remainder / current.remainder;
    const next = {
      remainder: previous.remainder - quotient * current.remainder,
      coefficient: previous.coefficient - quotient * current.coefficient,
    };
    previous = current;
    current = next;
  }
  return previous.remainder === 1n ? calculateModulo(previous.coefficient, modulus) : null;
}
