import { EmptyInputError, InputError } from '@/lib/InputError';
import { truncateText } from '@/lib/text/truncateText';

import type { Decimal } from './decimal';
import { localizePlainText } from './formatDecimal';
import { convertSeparators, type NumberFormat } from './numberFormat';
import { assertMagnitude } from './numberRange';
import { parseDecimal, parsePercent } from './parseDecimal';
import { splitListText } from './splitListText';

const MAX_LIST_LENGTH = 10_000;

/** One separator and three digits, as in "3.000": the value depends on the number format. */
const AMBIGUOUS_NUMBER_PATTERN = /^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/;
/** A decimal comma or repeated grouping dots: "2,5", "1.200,50" or "1.250.000". */
const COMMA_FORMAT_PATTERN = /\d,(?:\d\d?|\d{4,})\D*$|\.\d{3}[.,]\d/;

export type NumberList = {
  values: Decimal[];
  /** The lines that were skipped above the values. */
  header?: string;
  /** The first item that is a percentage or in the other number format. */
  unusualItem?: { text: string; value: Decimal };
};

const ITEM_PARSERS = {
  dot: (item: string) => parseDecimal(item, 'dot'),
  comma: (item: string) => parseDecimal(item, 'comma'),
  percent: parsePercent,
};

type ItemNotation = keyof typeof ITEM_PARSERS;

/** The values of the last parsed list, by item text. A key press changes one item of up to 10,000. */
const itemCaches: Partial<Record<ItemNotation, Map<string, Decimal>>> = {};

function parseItems(items: string[], notation: ItemNotation): Decimal[] {
  const nextCache = new Map<string, Decimal>();
  const values = items.map((item, index) => {
    const value = itemCaches[notation]?.get(item) ?? ITEM_PARSERS[notation](item);
    if (!value) throw new InputError(`Item ${index + 1}, “${truncateText(item)}”, is not a number`);
    assertMagnitude(value);
    nextCache.set(item, value);
    return value;
  });
  itemCaches[notation] = nextCache;
  return values;
}

/** Throws when a value would differ in the number format that `foreignItem` is written in. */
function assertUnambiguousFormat(items: string[], foreignItem: string): void {
  const ambiguousItem = items.find((item) => AMBIGUOUS_NUMBER_PATTERN.test(item));
  if (ambiguousItem === undefined) return;
  throw new InputError(
    `“${truncateText(foreignItem)}” is in another number format, so “${ambiguousItem}” is unclear. Retype it, or change the number format in Settings.`,
  );
}

/** Reads a typed or pasted list, or throws an InputError. */
export function parseNumberList(text: string, numberFormat: NumberFormat): NumberList {
  const { items, header } = splitListText(text, numberFormat);
  if (items.length === 0) throw new EmptyInputError('Enter some numbers');
  if (items.length > MAX_LIST_LENGTH) {
    throw new InputError(
      `Enter at most ${localizePlainText(String(MAX_LIST_LENGTH), numberFormat)} values`,
    );
  }

  // Among plain numbers, "12%" could be 12 or 0.12.
  if (items.every((item) => item.endsWith('%'))) {
    const values = parseItems(items, 'percent');
    return { values, header, unusualItem: { text: items[0], value: values[0] } };
  }

  const values = parseItems(items, numberFormat);
  const foreignIndex = items.findIndex((item) =>
    COMMA_FORMAT_PATTERN.test(convertSeparators(item, numberFormat)),
  );
  if (foreignIndex === -1) return { values, header };

  const unusualItem = { text: items[foreignIndex], value: values[foreignIndex] };
  assertUnambiguousFormat(items, unusualItem.text);
  return { values, header, unusualItem };
}
