import { InputError } from '@/lib/InputError';
import { normalizeCharacters } from '@/lib/number/normalizeCharacters';
import { convertSeparators, type NumberFormat } from '@/lib/number/numberFormat';

const DIGITS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const MAX_DIGIT_COUNT = 256;
const PREFIX_RADIXES: Partial<Record<string, number>> = { '0b': 2, '0o': 8, '0x': 16 };
const GROUPED_DECIMAL_PATTERN = /^[1-9]\d{0,2}(,\d{3})+$/;

export const MAX_RADIX = DIGITS.length;

/** `radix` is the one in which the text was read, which a prefix may have selected. */
export type RadixInteger = { value: bigint; radix: number };

function isDigit(character: string, radix: number): boolean {
  return !Number.isNaN(parseInt(character, radix));
}

function describeInvalidDigit(character: string, radix: number): string {
  if (character === '.' || character === ',') return `Enter a whole number, without “${character}”`;
  const lastDigit = DIGITS[radix - 1];
  const letterRange = radix === 11 ? 'A' : `A to ${lastDigit}`;
  const digitRange = radix <= 10 ? `0 to ${lastDigit}` : `0 to 9 and ${letterRange}`;
  return `“${character}” is not a digit in base ${radix}. Use ${radix === 2 ? '0 and 1' : digitRange}.`;
}

/** A prefix whose letter is a digit of `radix` is read as digits: 0B1 is hexadecimal B1. */
function splitPrefix(text: string, radix: number): { digitText: string; radix: number } {
  const prefixRadix = PREFIX_RADIXES[text.slice(0, 2).toLowerCase()];
  return prefixRadix === undefined || isDigit(text[1], radix)
    ? { digitText: text, radix }
    : { digitText: text.slice(2), radix: prefixRadix };
}

/** Accepts a sign, a prefix, either case, spaces and underscores. Throws an InputError. */
export function parseRadixInteger(
  text: string,
  defaultRadix: number,
  numberFormat: NumberFormat,
): RadixInteger {
  const compactText = normalizeCharacters(text).replace(/[\s_]/g, '');
  const { digitText, radix } = splitPrefix(compactText.replace(/^[+-]/, ''), defaultRadix);
  const isGrouped =
    radix === 10 && GROUPED_DECIMAL_PATTERN.test(convertSeparators(digitText, numberFormat));
  const digits = Array.from(isGrouped ? digitText.replace(/[.,]/g, '') : digitText);

  if (digits.length === 0) throw new InputError('Enter at least one digit');
  const invalidDigit = digits.find((digit) => !isDigit(digit, radix));
  if (invalidDigit !== undefined) throw new InputError(describeInvalidDigit(invalidDigit, radix));
  if (digits.length > MAX_DIGIT_COUNT) {
    throw new InputError(`Use at most ${MAX_DIGIT_COUNT} digits`);
  }

  const magnitude = digits.reduce(
    (sum, digit) => sum * BigInt(radix) + BigInt(parseInt(digit, radix)),
    0n,
  );
  return { value: compactText.startsWith('-') ? -magnitude : magnitude, radix };
}

/** Returns upper-case digits with an ASCII minus and no grouping. */
export function formatInRadix(value: bigint, radix: number): string {
  return value.toString(radix).toUpperCase();
}
