import type { Decimal } from './decimal';
import { convertSeparators, type NumberFormat } from './numberFormat';
import { toRoundedText } from './plainText';

export type DisplayOptions = { decimals: number; numberFormat: NumberFormat };

const GROUP_SIZE = 3;

// A loop, because the usual lookahead pattern takes quadratic time on a factorial's digits.
function groupThousands(digits: string): string {
  const firstGroupSize = digits.length % GROUP_SIZE || GROUP_SIZE;
  const groups = [digits.slice(0, firstGroupSize)];
  for (let index = firstGroupSize; index < digits.length; index += GROUP_SIZE) {
    groups.push(digits.slice(index, index + GROUP_SIZE));
  }
  return groups.join(',');
}

/** Gives plain text such as "-1234.5" its grouping, typographic minus and separators. */
export function localizePlainText(plainText: string, numberFormat: NumberFormat): string {
  const groupedText = plainText.replace(/\d+/, groupThousands).replace(/-/g, '−');
  return convertSeparators(groupedText, numberFormat);
}

/** Formats a result for display. Throws a CalculationError when `value` is NaN or infinite. */
export function formatDecimal(value: Decimal, { decimals, numberFormat }: DisplayOptions): string {
  return localizePlainText(toRoundedText(value, decimals), numberFormat);
}
