import { formatNumericDate } from '@/lib/datetime/calendarDate';
import { parseCalendarDate } from '@/lib/datetime/parseCalendarDate';

export function parseIsoDate(text) {
  return parseCalendarDate(text, 'ymd');
}

export function parseIsoRange(startText, endText) {
  return { startDate: parseIsoDate(startText), endDate: parseIsoDate(endText) };
}

export function formatIsoDate(date) {
  return formatNumericDate(date, 'ymd');
}
