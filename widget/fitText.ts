import { createRange } from '@/lib/createRange';
import type { Decimal } from '@/lib/number/decimal';
import { formatDecimal, localizePlainText, type DisplayOptions } from '@/lib/number/formatDecimal';
import { toRoundedText, toScientificText } from '@/lib/number/plainText';
import { MAX_DECIMALS } from '@/lib/settings/settings';
import { getEmWidth } from '@/lib/text/getEmWidth';

/** A widget cannot select tabular figures, and the widest proportional digit is this much wider. */
const PROPORTIONAL_WIDTH_RATIO = 1.05;

/** Returns an upper bound of the width, in em. */
export function measureText(text: string): number {
  return getEmWidth(text) * PROPORTIONAL_WIDTH_RATIO;
}

/** Returns `text`, or an ellipsis and as much of its end as fits `maxEmWidth`. */
export function truncateStart(text: string, maxEmWidth: number): string {
  if (measureText(text) <= maxEmWidth) return text;
  let length = 1;
  while (measureText(`…${text.slice(-length - 1)}`) <= maxEmWidth) length += 1;
  return `…${text.slice(-length)}`;
}

function listDecimalCounts(maxDecimals: number): number[] {
  return createRange(maxDecimals + 1).reverse();
}

/** Formats `value`. If that is wider than `maxEmWidth`, rounds it further and marks it with "≈". */
export function formatToFit(value: Decimal, options: DisplayOptions, maxEmWidth: number): string {
  const fullText = formatDecimal(value, options);
  if (measureText(fullText) <= maxEmWidth) return fullText;

  const approximations = [
    ...listDecimalCounts(options.decimals).map((decimals) => toRoundedText(value, decimals)),
    ...listDecimalCounts(MAX_DECIMALS).map((decimals) => toScientificText(value, decimals)),
  ].map((plainText) => `≈${localizePlainText(plainText, options.numberFormat)}`);
  return approximations.find((text) => measureText(text) <= maxEmWidth) ?? '…';
}
