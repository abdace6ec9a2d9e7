import { EmptyInputError, InputError } from '@/lib/InputError';
import { truncateText } from '@/lib/text/truncateText';

import type { Decimal } from './decimal';
import { localizePlainText } from './formatDecimal';
import { convertSeparators, type NumberFormat } from './numberFormat';
import { assertMagnitude } from './numberRange';
import { parseDecimal } from './parseDecimal';
import { splitListText } from './splitListText';

const MAX_LIST_LENGTH = 10_000;

/** One separator and three digits, as in "3.000": the value depends on the number format. */
const AMBIGUOUS_NUMBER_PATTERN = /^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/;
/** A decimal comma or repeated grouping dots: "2,5", "1.200,50" or "1.250.000". */
const COMMA_FORMAT_PATTERN = /\d,(?:\d\d?|\d{4,})\D*$|\.\d{3}[.,]\d/;

/** The values of the last parsed list, by item text. A key press changes one item of up to 10,000. */
const itemCaches: Partial<Record<NumberFormat, Map<string, Decimal>>> = {};

function parseItems(items: string[], numberFormat: NumberFormat): Decimal[] {
  const nextCache = new Map<string, Decimal>();
  const values = items.map((item, index) => {
    const value = itemCaches[numberFormat]?.get(item) ?? parseDecimal(item, numberFormat);
    if (!value) throw new InputError(`Item ${index + 1}, “${truncateText(item)}”, is not a number`);
    assertMagnitude(value);
    nextCache.set(item, value);
    return value;
  });
  itemCaches[numberFormat] = nextCache;
  return values;
}

/** Throws when a list shows the other number format, and a value would differ in that format. */
function assertUnambiguousFormat(items: string[], numberFormat: NumberFormat): void {
  const ambiguousItem = items.find((item) => AMBIGUOUS_NUMBER_PATTERN.test(item));
  if (ambiguousItem === undefined) return;
  const foreignItem = items.find((item) =>
    COMMA_FORMAT_PATTERN.test(convertSeparators(item, numberFormat)),
  );
  if (foreignItem === undefined) return;
  throw new InputError(
    `“${truncateText(foreignItem)}” is in another number format, so “${ambiguousItem}” is unclear. Retype it, or change the number format in Settings.`,
  );
}

/** Returns the values of a list and the header that it skipped, or throws an InputError. */
export function parseNumberList(
  text: string,
  numberFormat: NumberFormat,
): { values: Decimal[]; header?: string } {
  const { items, header } = splitListText(text, numberFormat);
  if (items.length === 0) throw new EmptyInputError('Enter some numbers');
  if (items.length > MAX_LIST_LENGTH) {
    throw new InputError(
      `Enter at most ${localizePlainText(String(MAX_LIST_LENGTH), numberFormat)} values`,
    );
  }

  const values = parseItems(items, numberFormat);
  assertUnambiguousFormat(items, numberFormat);
  return { values, header };
}
