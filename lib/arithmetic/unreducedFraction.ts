import Fraction from 'fraction.js';

import { getAbsoluteValue } from '@/lib/integers/gcd';
import { splitMixedNumber } from '@/lib/number/mixedNumber';
import { normalizeCharacters } from '@/lib/number/normalizeCharacters';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { parseFieldFraction, parseFieldQuotient } from '@/lib/rational/fraction';

/** Keeps 18/24 as it is, for the steps; a Fraction reduces at once. The denominator is positive. */
export type UnreducedFraction = { numerator: bigint; denominator: bigint };

/** A fraction with the notation in which it was entered. */
export type FractionInput = UnreducedFraction & { notation: 'fraction' | 'mixed' | 'decimal' };

export function reduceFraction({ numerator, denominator }: UnreducedFraction): Fraction {
  return new Fraction(numerator, denominator);
}

/** Parses a fraction, mixed number or decimal in the dot format. Throws an InputError. */
export function parseFractionInput(text: string): FractionInput {
  const value = parseFieldFraction(text);
  const quotient = parseFieldQuotient(text);
  if (!quotient.numerator.isInteger() || !quotient.denominator.isInteger()) {
    return { numerator: value.s * value.n, denominator: value.d, notation: 'decimal' };
  }
  const unsignedText = normalizeCharacters(text)
    .trim()
    .replace(/^[+-] */, '');
  const isMixed = value.n > value.d && splitMixedNumber(unsignedText) !== null;
  return {
    numerator: BigInt(quotient.numerator.toFixed()),
    denominator: BigInt(quotient.denominator.toFixed()),
    notation: isMixed ? 'mixed' : 'fraction',
  };
}

export function formatUnreducedFraction(
  { numerator, denominator }: UnreducedFraction,
  { formatInteger }: NumberFormatter,
): string {
  return `${formatInteger(numerator)}/${formatInteger(denominator)}`;
}

/** Returns text such as "−1 5/12", or null for an integer or a proper fraction. */
export function formatMixedNumber(
  { numerator, denominator }: UnreducedFraction,
  formatter: NumberFormatter,
): string | null {
  const whole = numerator / denominator;
  const remainder = getAbsoluteValue(numerator) % denominator;
  if (whole === 0n || remainder === 0n) return null;
  const fractionText = formatUnreducedFraction({ numerator: remainder, denominator }, formatter);
  return `${formatter.formatInteger(whole)} ${fractionText}`;
}

export function simplifyFraction(fraction: UnreducedFraction) {
  const { s: sign, n: magnitude, d: denominator } = reduceFraction(fraction);
  return {
    commonDivisor: fraction.denominator / denominator,
    lowestTerms: { numerator: sign * magnitude, denominator },
  };
}
