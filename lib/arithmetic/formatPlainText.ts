import { convertSeparators } from '@/lib/number/numberFormat';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

/** Gives text such as "-0.50" the sign and separators of `formatter`, and changes no digit. */
export function formatPlainText(
  plainText: string,
  { formatInteger, numberFormat }: NumberFormatter,
): string {
  // An integer part of "-0" would lose its sign in formatInteger.
  const [minusSign] = formatInteger(-1n);
  return convertSeparators(plainText, numberFormat)
    .replace(/\d+/, (integerDigits) => formatInteger(integerDigits))
    .replace('-', minusSign);
}
