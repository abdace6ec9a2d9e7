import type { Decimal } from '@/lib/number/decimal';
import { formatCount } from '@/lib/text/formatCount';

export const MONTHS_PER_YEAR = 12;

/** Divides a nominal annual percentage into a fraction per period. */
export function calculatePeriodicRate(annualRatePercent: Decimal, periodsPerYear: number): Decimal {
  return annualRatePercent.dividedBy(100 * periodsPerYear);
}

export function calculateMonthlyRate(annualRatePercent: Decimal): Decimal {
  return calculatePeriodicRate(annualRatePercent, MONTHS_PER_YEAR);
}

/** Returns a duration such as "6 years 7 months". */
export function formatYearsAndMonths(monthCount: number): string {
  if (monthCount < MONTHS_PER_YEAR) return formatCount(monthCount, 'month');
  const yearText = formatCount(Math.floor(monthCount / MONTHS_PER_YEAR), 'year');
  const remainingMonthCount = monthCount % MONTHS_PER_YEAR;
  return remainingMonthCount === 0
    ? yearText
    : `${yearText} ${formatCount(remainingMonthCount, 'month')}`;
}
