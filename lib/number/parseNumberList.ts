import { EmptyInputError, InputError } from '@/lib/InputError';
import { truncateText } from '@/lib/text/truncateText';

import type { Decimal } from './decimal';
import { localizePlainText } from './formatDecimal';
import type { NumberFormat } from './numberFormat';
import { assertMagnitude } from './numberRange';
import { parseDecimal } from './parseDecimal';
import { splitListText } from './splitListText';

const MAX_LIST_LENGTH = 10_000;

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

  const values = items.map((item, index) => {
    const value = parseDecimal(item, numberFormat);
    if (!value) throw new InputError(`Item ${index + 1}, “${truncateText(item)}”, is not a number`);
    assertMagnitude(value);
    return value;
  });
  return { values, header };
}
