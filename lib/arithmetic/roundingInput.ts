import { InputError } from '@/lib/InputError';
import { Decimal } from '@/lib/number/decimal';
import { normalizeCharacters } from '@/lib/number/normalizeCharacters';
import { normalizeNumberLiteral } from '@/lib/number/numberLiteral';
import { assertMagnitude } from '@/lib/number/numberRange';
import { MAX_NUMBER_TEXT_LENGTH } from '@/lib/number/parseDecimal';
import { parseFieldQuotient } from '@/lib/rational/fraction';

/** Holds every typed digit, and enough digits of any fraction to round it correctly. */
export const RoundingDecimal = Decimal.clone({ precision: 2 * MAX_NUMBER_TEXT_LENGTH });

/** Parses the stored text of a field at the precision of RoundingDecimal. Throws an InputError. */
export function parseRoundingInput(text: string): Decimal {
  const { numerator, denominator } = parseFieldQuotient(text);
  const value = RoundingDecimal.div(numerator, denominator);
  assertMagnitude(value);
  return value;
}

/** `digitCount` includes the trailing zeros of a number with decimals: 0.0450 has 3. */
export function parseNotationInput(text: string): { value: Decimal; digitCount: number } {
  const value = parseRoundingInput(text);
  if (value.precision() > MAX_NUMBER_TEXT_LENGTH) {
    throw new InputError('This fraction has too many digits. Round it under Significant figures.');
  }
  const unsignedText = normalizeCharacters(text)
    .trim()
    .replace(/^[+-] */, '');
  const [mantissa] = (normalizeNumberLiteral(unsignedText) ?? '').split('E');
  const digits = mantissa.includes('.') ? mantissa.replace('.', '').replace(/^0+/, '') : '';
  return { value, digitCount: Math.max(digits.length, value.precision()) };
}
