import type Fraction from 'fraction.js';

import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { convertToDecimal } from '@/lib/rational/fraction';

export function formatCoordinates(
  x: Fraction,
  y: Fraction,
  { formatList, formatNumber }: NumberFormatter,
): string {
  return formatList([
    `x = ${formatNumber(convertToDecimal(x))}`,
    `y = ${formatNumber(convertToDecimal(y))}`,
  ]);
}
