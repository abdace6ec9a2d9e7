import { minutesInDay } from 'date-fns/constants';

import type { ResultItem } from '@/components/results/toolResult';
import type { DateDifference } from '@/lib/datetime/dateDifference';
import { formatPeriod, splitIntoWeeks } from '@/lib/datetime/period';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

const HOURS_PER_DAY = 24;

/** Returns the same difference in each unit from months to minutes. */
export function buildTotalItems(
  { days, totalMonths, totalDays }: DateDifference,
  formatter: NumberFormatter,
): Record<'months' | 'weeks' | 'days' | 'hours' | 'minutes', ResultItem> {
  const { formatInteger } = formatter;
  return {
    months: { label: 'In months', value: formatPeriod({ months: totalMonths, days }, formatter) },
    weeks: { label: 'In weeks', value: formatPeriod(splitIntoWeeks(totalDays), formatter) },
    days: { label: 'In days', value: formatInteger(totalDays) },
    hours: { label: 'In hours', value: formatInteger(totalDays * HOURS_PER_DAY) },
    minutes: { label: 'In minutes', value: formatInteger(totalDays * minutesInDay) },
  };
}
