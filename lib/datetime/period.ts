import { daysInWeek } from 'date-fns/constants';

import type { NumberFormatter } from '@/lib/number/numberFormatter';

/** A length of time in calendar units. */
export type Period = { years?: number; months?: number; weeks?: number; days?: number };

const UNITS = ['year', 'month', 'week', 'day'] as const;

export function splitIntoWeeks(dayCount: number): Period {
  return { weeks: Math.floor(dayCount / daysInWeek), days: dayCount % daysInWeek };
}

/** Returns text such as "1 year 22 days", without the units whose count is 0. */
export function formatPeriod(period: Period, { formatInteger }: NumberFormatter): string {
  const parts = UNITS.flatMap((unit) => {
    const pluralUnit = `${unit}s` as const;
    const count = period[pluralUnit];
    return count ? [`${formatInteger(count)} ${count === 1 ? unit : pluralUnit}`] : [];
  });
  return parts.length > 0 ? parts.join(' ') : '0 days';
}
