import type Fraction from 'fraction.js';

import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatAsDecimal } from '@/lib/rational/formatFraction';

export function formatCoordinates(x: Fraction, y: Fraction, formatter: NumberFormatter): string {
  return formatter.formatList([
    `x = ${formatAsDecimal(x, formatter)}`,
    `y = ${formatAsDecimal(y, formatter)}`,
  ]);
}
