import type Fraction from 'fraction.js';

import { calculateLcm } from '@/lib/integers/gcd';

/** Multiplies `fractions` by their least common denominator, which is `multiplier`. */
export function clearDenominators(fractions: readonly Fraction[]): {
  multiplier: bigint;
  integers: bigint[];
} {
  const multiplier = fractions.reduce((multiple, { d }) => calculateLcm(multiple, d), 1n);
  return { multiplier, integers: fractions.map(({ s, n, d }) => s * n * (multiplier / d)) };
}
