import { EmptyInputError, InputError } from '@/lib/InputError';
import { normalizeCharacters } from '@/lib/number/normalizeCharacters';

import {
  createCalendarDate,
  NUMERIC_DATE_PATTERNS,
  type CalendarDate,
  type DateOrder,
} from './calendarDate';

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const LEADING_WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;

/** "20051112" is 2005-11-12 in every date order, because the other reading has the year 1112. */
const COMPACT_ISO_PATTERN = /^(?:19|20)\d\d(?:0\d|1[0-2])\d\d$/;

type DateParts = { year: string; month: string; day: string };

/** Returns 1 to 12 for a month name or its first three letters, and 0 for any other text. */
function findMonthNumber(text: string): number {
  return (
    MONTH_NAMES.findIndex((name) => text.length >= 3 && name.toLowerCase().startsWith(text)) + 1
  );
}

/** Separates the parts of a date of eight digits, and returns any other text unchanged. */
function separateCompactDate(text: string, dateOrder: DateOrder): string {
  const isYearFirst = dateOrder === 'ymd' || COMPACT_ISO_PATTERN.test(text);
  return text.replace(isYearFirst ? /^(\d{4})(\d\d)(\d\d)$/ : /^(\d\d)(\d\d)(\d{4})$/, '$1 $2 $3');
}

function splitDateText(text: string, dateOrder: DateOrder): string[] {
  return separateCompactDate(text, dateOrder)
    .replace(LEADING_WEEKDAY_PATTERN, '')
    .replace(/(\d)(?:st|nd|rd|th)(?: of)?\b/, '$1')
    .split(/[\s,./-]+/)
    .filter((part) => part !== '');
}

function assignParts([first, second, third]: string[], dateOrder: DateOrder): DateParts {
  const isMonthFirst =
    findMonthNumber(first) > 0 || (dateOrder === 'mdy' && findMonthNumber(second) === 0);
  if (/^\d{4}$/.test(first)) return { year: first, month: second, day: third };
  return isMonthFirst
    ? { month: first, day: second, year: third }
    : { day: first, month: second, year: third };
}

/**
 * Reads a date in `dateOrder`, with a leading year, or with an English month name.
 * Throws an InputError that names the cause; an impossible day never rolls into the next month.
 */
export function parseCalendarDate(text: string, dateOrder: DateOrder): CalendarDate {
  const normalizedText = normalizeCharacters(text).trim().toLowerCase();
  if (normalizedText === '') throw new EmptyInputError('Enter a date');

  const parts = splitDateText(normalizedText, dateOrder);
  const formatError = new InputError(
    `Enter the date as ${NUMERIC_DATE_PATTERNS[dateOrder].toUpperCase()}`,
  );
  if (parts.length !== 3) throw formatError;

  const { year, month, day } = assignParts(parts, dateOrder);
  const hasMonthName = findMonthNumber(month) > 0;
  // Where the year comes first, "01/02/2027" has no conventional reading.
  const isAmbiguous = dateOrder === 'ymd' && !hasMonthName && year !== parts[0];
  if (isAmbiguous || !/^\d\d?$/.test(day) || !(hasMonthName || /^\d\d?$/.test(month))) {
    throw formatError;
  }
  if (!/^[1-9]\d{3}$/.test(year)) throw new InputError('Enter the year with four digits');

  const monthNumber = hasMonthName ? findMonthNumber(month) : Number(month);
  if (monthNumber < 1 || monthNumber > 12) {
    throw new InputError(`There is no month ${monthNumber}. ${formatError.message}.`);
  }

  const date = createCalendarDate(Number(year), monthNumber, Number(day));
  if (date.getDate() !== Number(day)) {
    throw new InputError(`${MONTH_NAMES[monthNumber - 1]} ${year} has no day ${Number(day)}`);
  }
  return date;
}
