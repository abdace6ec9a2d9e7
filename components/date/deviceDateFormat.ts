import { lruMemoize } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';

import { formatCalendarDate, type CalendarDate, type DateOrder } from '@/lib/datetime/calendarDate';
import { normalizeCharacters } from '@/lib/number/normalizeCharacters';

const findDateOrder = lruMemoize((languageTag: string): DateOrder => {
  const options = {
    calendar: 'gregory',
    timeZone: 'UTC',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  } as const;
  const sample = new Intl.DateTimeFormat(languageTag, options).format(Date.UTC(2033, 10, 22));
  const [firstNumber] = normalizeCharacters(sample).match(/\d+/) ?? [];
  if (firstNumber === '22') return 'dmy';
  return firstNumber === '11' ? 'mdy' : 'ymd';
});

export function getDeviceDateOrder(): DateOrder {
  return findDateOrder(getLocales()[0].languageTag);
}

/** Returns a date for a result, in the device's date order. */
export function formatDate(date: CalendarDate): string {
  return formatCalendarDate(date, getDeviceDateOrder());
}
