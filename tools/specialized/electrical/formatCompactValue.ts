import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatWithSiPrefix } from '@/lib/units/formatWithSiPrefix';

const DIGIT_COUNT = 4;

/** Rounds before it chooses the prefix, so that 999.99 Ω becomes 1 kΩ. */
export function formatCompactValue(
  value: Decimal,
  symbol: string,
  { formatExact }: NumberFormatter,
): string {
  return formatWithSiPrefix(value.toSignificantDigits(DIGIT_COUNT), symbol, formatExact);
}
