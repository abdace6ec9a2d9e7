import { Decimal } from '@/lib/number/decimal';

import type { PasswordPolicy } from './characterSets';

export const STRENGTH_BANDS = [
  { name: 'Weak', minBits: 0 },
  { name: 'Fair', minBits: 50 },
  { name: 'Strong', minBits: 75 },
  { name: 'Very strong', minBits: 100 },
];

/** Inclusion–exclusion: the strings with a required set are all strings minus those without it. */
function countPasswords(
  length: number,
  alphabetSize: number,
  requiredSets: readonly string[],
): Decimal {
  if (requiredSets.length === 0) return Decimal.pow(alphabetSize, length);
  const [firstSet, ...otherSets] = requiredSets;
  return countPasswords(length, alphabetSize, otherSets).minus(
    countPasswords(length, alphabetSize - firstSet.length, otherSets),
  );
}

/** `entropyBits` is rounded to one decimal, so that the band agrees with the value shown. */
export function calculatePasswordStrength({ length, characterSets }: PasswordPolicy) {
  const alphabetSize = characterSets.join('').length;
  const passwordCount = countPasswords(length, alphabetSize, characterSets);
  // The largest count, about 1e250, fits a double, and a Decimal logarithm is slow on Hermes.
  const entropyBits = Math.round(Math.log2(passwordCount.toNumber()) * 10) / 10;
  const [band] = STRENGTH_BANDS.filter(({ minBits }) => entropyBits >= minBits).slice(-1);
  return { alphabetSize, passwordCount, entropyBits, bandName: band.name };
}
