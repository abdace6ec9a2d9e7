import { formatDate } from '@/components/date/deviceDateFormat';
import type { DateRange } from '@/lib/datetime/dateRange';

export const SWAPPED_DATES_NOTE = 'The end date is before the start date, so the two were swapped.';

export function formatDateRange({ startDate, endDate }: DateRange): string {
  return `${formatDate(startDate)} to ${formatDate(endDate)}`;
}
