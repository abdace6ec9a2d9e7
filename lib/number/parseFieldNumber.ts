import { EmptyInputError, InputError } from '@/lib/InputError';

import type { Decimal } from './decimal';
import { normalizeCharacters } from './normalizeCharacters';
import { assertMagnitude } from './numberRange';
import { parseDecimal } from './parseDecimal';

const ZERO_DENOMINATOR_PATTERN = /\d *\/ *0+(?:[.,]0*)?\s*$/;

function parseStoredText(text: string): Decimal | null {
  return parseDecimal(text, 'dot');
}

/** Returns the result of `parseText`, or throws an InputError for empty text or a null result. */
export function parseRequiredText<Value>(
  text: string,
  parseText: (text: string) => Value | null,
): Value {
  if (text.trim() === '') throw new EmptyInputError('Enter a number');
  const value = parseText(text);
  if (value !== null) return value;
  const hasZeroDenominator = ZERO_DENOMINATOR_PATTERN.test(normalizeCharacters(text));
  throw new InputError(hasZeroDenominator ? 'The denominator cannot be 0' : 'This is not a number');
}

/** Parses the text of a number field, which is stored in the dot format, or throws an InputError. */
export function parseFieldNumber(text: string, parseText = parseStoredText): Decimal {
  const value = parseRequiredText(text, parseText);
  assertMagnitude(value);
  return value;
}
