// parseISO reads a date without a time as local midnight, so no time zone shifts the day.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const MAX_FRESH_AGE_DAYS = 30;

/** Formats "2026-09-29" as "September 29, 2026". */
export function formatCaptureDate(capturedAt: string): string {
  return format(parseISO(capturedAt), 'MMMM d, yyyy');
}

export function isCaptureDateStale(capturedAt: string, today: Date): boolean {
  return differenceInCalendarDays(today, parseISO(capturedAt)) > MAX_FRESH_AGE_DAYS;
}
