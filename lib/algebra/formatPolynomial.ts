import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatDecimalOrFraction } from '@/lib/rational/formatFraction';

import { formatTerms } from './formatTerms';
import type { Polynomial } from './polynomial';

const POWER_SYMBOLS = ['x³', 'x²', 'x', ''];

export function formatPolynomial(polynomial: Polynomial, formatter: NumberFormatter): string {
  return formatTerms(
    polynomial.map((coefficient) => formatDecimalOrFraction(coefficient, formatter)),
    POWER_SYMBOLS.slice(-polynomial.length),
  );
}
