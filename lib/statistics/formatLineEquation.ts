import type { NumberFormatter } from '@/lib/number/numberFormatter';

import type { Regression } from './regression';

/** Returns text such as "y = 0.6x + 2.2", without a zero term or a coefficient of 1. */
export function formatLineEquation(
  { slope, intercept }: Regression,
  { formatNumber }: NumberFormatter,
): string {
  if (slope.isZero()) return `y = ${formatNumber(intercept)}`;

  const slopeTerm = `${formatNumber(slope).replace(/^(\D?)1$/, '$1')}x`;
  if (intercept.isZero()) return `y = ${slopeTerm}`;
  return `y = ${slopeTerm} ${intercept.isNegative() ? '−' : '+'} ${formatNumber(intercept.abs())}`;
}
