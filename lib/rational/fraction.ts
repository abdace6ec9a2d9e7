import Fraction from 'fraction.js';

import { InputError } from '@/lib/InputError';
import { Decimal } from '@/lib/number/decimal';
import { assertMagnitude } from '@/lib/number/numberRange';
import { parseQuotient } from '@/lib/number/parseDecimal';
import { parseRequiredText } from '@/lib/number/parseFieldNumber';

/** Keeps exact arithmetic quick, and far below the 65,536 bits that a BigInt holds on Hermes. */
const MAX_TERM_DIGITS = 40;

export function convertToFraction(value: Decimal): Fraction {
  const numerator = BigInt(value.toFixed().replace('.', ''));
  return new Fraction(numerator, BigInt(`1${'0'.repeat(value.decimalPlaces())}`));
}

export function convertToDecimal({ s: sign, n: numerator, d: denominator }: Fraction): Decimal {
  return Decimal.div((sign * numerator).toString(), denominator.toString());
}

/** Reads the stored text of a field exactly, so that "1/3" is one third. Throws an InputError. */
export function parseFieldFraction(text: string): Fraction {
  const { numerator, denominator } = parseRequiredText(text, () => parseQuotient(text, 'dot'));
  [numerator, denominator].forEach(assertMagnitude);
  const fraction = convertToFraction(numerator).div(convertToFraction(denominator));
  if ([fraction.n, fraction.d].some((term) => term.toString().length > MAX_TERM_DIGITS)) {
    throw new InputError(`Use at most ${MAX_TERM_DIGITS} digits`);
  }
  return fraction;
}
