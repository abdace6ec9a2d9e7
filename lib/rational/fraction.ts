import Fraction from 'fraction.js';

import { InputError } from '@/lib/InputError';
import { calculatePowerOfTen, scaleToInteger } from '@/lib/integers/decimalScale';
import { Decimal } from '@/lib/number/decimal';
import { normalizeCharacters } from '@/lib/number/normalizeCharacters';
import { assertMagnitude } from '@/lib/number/numberRange';
import { parseQuotient } from '@/lib/number/parseDecimal';
import { parseRequiredText } from '@/lib/number/parseFieldNumber';
import { toggleSign } from '@/lib/number/toggleSign';

/** Keeps exact arithmetic quick, and far below the 65,536 bits that a BigInt holds on Hermes. */
const MAX_TERM_DIGITS = 40;

const NEGATIVE_DENOMINATOR_PATTERN = /\/ *-/;

export function convertToFraction(value: Decimal): Fraction {
  const scale = value.decimalPlaces();
  return new Fraction(scaleToInteger(value, scale), calculatePowerOfTen(scale));
}

export function convertToDecimal({ s: sign, n: numerator, d: denominator }: Fraction): Decimal {
  return Decimal.div((sign * numerator).toString(), denominator.toString());
}

function moveSignToNumerator(text: string): string {
  return NEGATIVE_DENOMINATOR_PATTERN.test(text)
    ? toggleSign(text.replace(NEGATIVE_DENOMINATOR_PATTERN, '/'))
    : text;
}

/** Reads the stored text of a field without reducing it. Throws an InputError. */
export function parseFieldQuotient(fieldText: string) {
  const text = moveSignToNumerator(normalizeCharacters(fieldText).trim());
  return parseRequiredText(text, () => parseQuotient(text, 'dot'));
}

/** Reads the stored text of a field exactly, so that "1/3" is one third. Throws an InputError. */
export function parseUnboundedFraction(text: string): Fraction {
  const { numerator, denominator } = parseFieldQuotient(text);
  [numerator, denominator].forEach(assertMagnitude);
  return convertToFraction(numerator).div(convertToFraction(denominator));
}

/** Like parseUnboundedFraction, but a term of more than MAX_TERM_DIGITS is an InputError. */
export function parseFieldFraction(text: string): Fraction {
  const fraction = parseUnboundedFraction(text);
  if ([fraction.n, fraction.d].some((term) => term.toString().length > MAX_TERM_DIGITS)) {
    throw new InputError(`Use at most ${MAX_TERM_DIGITS} digits`);
  }
  return fraction;
}
