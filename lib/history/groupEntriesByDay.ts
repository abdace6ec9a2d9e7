import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { startOfDay } from 'date-fns/startOfDay';

import type { HistoryEntry } from './historyEntry';

/** `key` is the start of the day, as an ISO time. */
type HistorySection = { key: string; data: HistoryEntry[] };

export function formatDayTitle(day: string, today: Date): string {
  const elapsedDayCount = differenceInCalendarDays(today, day);
  if (elapsedDayCount === 0) return 'Today';
  if (elapsedDayCount === 1) return 'Yesterday';
  return format(day, isSameYear(day, today) ? 'EEEE, MMMM d' : 'MMMM d, yyyy');
}

/** Returns one section per calendar day of the device's time zone, in the order of `entries`. */
export function groupEntriesByDay(entries: readonly HistoryEntry[]): HistorySection[] {
  const sectionsByDay = new Map<string, HistorySection>();
  let dayStart = '';
  let previousTime = '';
  for (const entry of entries) {
    // Zone lookups are slow on Hermes, and an entry between these two times has the same day.
    const isSameDay = entry.createdAt >= dayStart && entry.createdAt <= previousTime;
    if (!isSameDay) dayStart = startOfDay(entry.createdAt).toISOString();
    previousTime = entry.createdAt;

    const section = sectionsByDay.get(dayStart) ?? { key: dayStart, data: [] };
    section.data.push(entry);
    sectionsByDay.set(dayStart, section);
  }
  return Array.from(sectionsByDay.values());
}
