import { formatTerms } from '@/lib/algebra/formatTerms';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import type { Regression } from './regression';

/** Returns text such as "y = 0.6x + 2.2", without a zero term or a coefficient of 1. */
export function formatLineEquation(
  { slope, intercept }: Regression,
  { formatNumber }: NumberFormatter,
): string {
  return `y = ${formatTerms([formatNumber(slope), formatNumber(intercept)], ['x', ''])}`;
}
