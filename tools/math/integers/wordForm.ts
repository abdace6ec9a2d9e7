import { mapField } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import type { ResultItem, ToolResult } from '@/components/results/toolResult';
import { InputError } from '@/lib/InputError';
import { getWordRange } from '@/lib/integers/bitwise';
import { formatInRadix } from '@/lib/integers/radix';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { createRadixItem } from './createRadixItem';
import { parseRadixField } from './radixField';

const BITS_PER_HEX_DIGIT = 4;

/** The values of a wider word take a row of the panel each, which pushes the inputs off the screen. */
const MAX_TILED_BIT_COUNT = 32;

export const wordFields = {
  wordRadix: mapField(
    createChoiceField({
      label: 'Input base',
      initialValue: '10',
      options: [
        { value: '2', label: 'Bin' },
        { value: '8', label: 'Oct' },
        { value: '10', label: 'Dec' },
        { value: '16', label: 'Hex' },
      ],
    }),
    Number,
  ),
  bitCount: mapField(
    createChoiceField({
      label: 'Bits',
      options: ['8', '16', '32', '64'].map((value) => ({ value, label: value })),
    }),
    Number,
  ),
};

/** Accepts a signed or an unsigned value. Throws an InputError for the field `fieldName`. */
export function parseWordField(
  fieldName: string,
  text: string,
  { wordRadix, bitCount }: { wordRadix: number; bitCount: number },
  formatter: NumberFormatter,
): bigint {
  const { value } = parseRadixField(fieldName, text, wordRadix, formatter);
  const { min, max } = getWordRange(bitCount);
  if (value >= min && value <= max) return value;
  throw new InputError(
    `${bitCount} bits hold values from ${formatter.formatInteger(min)} to ${formatter.formatInteger(max)}`,
    fieldName,
  );
}

export function createBitsItem(
  value: bigint,
  bitCount: number,
  formatter: NumberFormatter,
): ResultItem {
  const bits = formatInRadix(BigInt.asUintN(bitCount, value), 2);
  return createRadixItem(bits.padStart(bitCount, '0'), 2, formatter);
}

export function buildWordResult(
  value: bigint,
  bitCount: number,
  formatter: NumberFormatter,
): Pick<ToolResult, 'primary' | 'tiles' | 'details'> {
  const unsignedValue = BigInt.asUintN(bitCount, value);
  const hexDigits = formatInRadix(unsignedValue, 16).padStart(bitCount / BITS_PER_HEX_DIGIT, '0');
  const primary = createBitsItem(value, bitCount, formatter);
  const items = [
    { label: 'Signed', value: formatter.formatInteger(BigInt.asIntN(bitCount, value)) },
    { label: 'Unsigned', value: formatter.formatInteger(unsignedValue) },
    createRadixItem(hexDigits, 16, formatter),
  ];
  return bitCount <= MAX_TILED_BIT_COUNT ? { primary, tiles: items } : { primary, details: items };
}
