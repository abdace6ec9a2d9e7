import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatSuperscript } from '@/lib/text/mathNotation';

import { findDivisor } from './findDivisor';
import { isPrime } from './primality';

/** Ascending primes with positive exponents. The factorization of 1 is empty. */
export type Factorization = readonly { prime: number; exponent: number }[];

function sortDistinctValues(values: number[]): number[] {
  return [...new Set(values)].sort((left, right) => left - right);
}

function listPrimeFactors(value: number): number[] {
  if (value === 1) return [];
  if (isPrime(value)) return [value];
  const divisor = findDivisor(value);
  return [...listPrimeFactors(divisor), ...listPrimeFactors(value / divisor)];
}

/** `value` must be a positive safe integer. */
export function factorizeInteger(value: number): Factorization {
  const factors = listPrimeFactors(value);
  return sortDistinctValues(factors).map((prime) => ({
    prime,
    exponent: factors.filter((factor) => factor === prime).length,
  }));
}

/** `Math.min` as `selectExponent` gives the factors of the GCD, and `Math.max` those of the LCM. */
export function mergeFactorizations(
  factorizations: readonly Factorization[],
  selectExponent: (...exponents: number[]) => number,
): Factorization {
  return sortDistinctValues(factorizations.flat().map(({ prime }) => prime))
    .map((prime) => {
      const exponents = factorizations.map(
        (factors) => factors.find((factor) => factor.prime === prime)?.exponent ?? 0,
      );
      return { prime, exponent: selectExponent(...exponents) };
    })
    .filter(({ exponent }) => exponent > 0);
}

export function countDivisors(factorization: Factorization): number {
  return factorization.reduce((count, { exponent }) => count * (exponent + 1), 1);
}

/** Returns the positive divisors in ascending order. */
export function listDivisors(factorization: Factorization): number[] {
  let divisors = [1];
  for (const { prime, exponent } of factorization) {
    let multiples = divisors;
    for (let index = 0; index < exponent; index += 1) {
      multiples = multiples.map((divisor) => divisor * prime);
      divisors = divisors.concat(multiples);
    }
  }
  return sortDistinctValues(divisors);
}

/** Returns text such as "2³ × 3² × 5". */
export function formatFactorization(
  factorization: Factorization,
  { formatInteger }: NumberFormatter,
): string {
  const powers = factorization.map(
    ({ prime, exponent }) =>
      formatInteger(prime) + (exponent > 1 ? formatSuperscript(exponent) : ''),
  );
  return powers.length === 0 ? '1' : powers.join(' × ');
}
