import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

/** Returns the end of a step: "= 12", or "≈ 0.33" when the display rounds `value`. */
export function formatEquality(value: Decimal, formatter: NumberFormatter): string {
  const text = formatter.formatNumber(value);
  return `${text === formatter.formatExact(value) ? '=' : '≈'} ${text}`;
}
