import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import {
  createCalendarDate,
  formatCalendarDate,
  getLocalCalendarDate,
  type CalendarDate,
  type DateOrder,
} from '@/lib/datetime/calendarDate';

export const MAX_FRESH_AGE_DAYS = 30;

function parseCaptureDate(capturedAt: string): CalendarDate {
  const [year, month, day] = capturedAt.split('-').map(Number);
  return createCalendarDate(year, month, day);
}

export function formatCaptureDate(capturedAt: string, dateOrder: DateOrder): string {
  return formatCalendarDate(parseCaptureDate(capturedAt), dateOrder);
}

export function isCaptureDateStale(capturedAt: string, now: Date): boolean {
  const ageDays = differenceInCalendarDays(getLocalCalendarDate(now), parseCaptureDate(capturedAt));
  return ageDays > MAX_FRESH_AGE_DAYS;
}
