import { EmptyInputError, InputError } from '@/lib/InputError';

import type { Decimal } from './decimal';
import { assertMagnitude } from './numberRange';
import { parseDecimal } from './parseDecimal';

function parseStoredText(text: string): Decimal | null {
  return parseDecimal(text, 'dot');
}

/** Parses the text of a number field, which is stored in the dot format, or throws an InputError. */
export function parseFieldNumber(text: string, parseText = parseStoredText): Decimal {
  if (text.trim() === '') throw new EmptyInputError('Enter a number');
  const value = parseText(text);
  if (!value) throw new InputError('This is not a number');
  assertMagnitude(value);
  return value;
}
