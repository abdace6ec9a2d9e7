import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatWithSiPrefix } from '@/lib/units/formatWithSiPrefix';

const COMPACT_DIGIT_COUNT = 4;

/** Without this minimum, 0 decimals would show 1,592 Hz as 2 kHz. */
const MIN_RESULT_DIGIT_COUNT = 3;

function formatRoundedValue(
  value: Decimal,
  symbol: string,
  digitCount: number,
  { formatSignificant }: NumberFormatter,
): string {
  return formatWithSiPrefix(value, symbol, (number) => formatSignificant(number, digitCount));
}

/** For a diagram, a tile or an estimate. It ignores the decimals setting. */
export function formatCompactValue(
  value: Decimal,
  symbol: string,
  formatter: NumberFormatter,
): string {
  return formatRoundedValue(value, symbol, COMPACT_DIGIT_COUNT, formatter);
}

/** Applies the decimals setting to the number before the prefix. */
export function formatResultValue(
  value: Decimal,
  symbol: string,
  formatter: NumberFormatter,
): string {
  const prefixExponent = 3 * Math.floor(value.e / 3);
  const integerDigitCount = value.e - prefixExponent + 1;
  const digitCount = Math.max(integerDigitCount + formatter.decimals, MIN_RESULT_DIGIT_COUNT);
  return formatRoundedValue(value, symbol, digitCount, formatter);
}
