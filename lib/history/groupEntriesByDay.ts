import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { startOfDay } from 'date-fns/startOfDay';

import type { HistoryEntry } from './historyEntry';

type HistorySection = { title: string; data: HistoryEntry[] };

function formatDayTitle(day: Date, today: Date): string {
  const elapsedDayCount = differenceInCalendarDays(today, day);
  if (elapsedDayCount === 0) return 'Today';
  if (elapsedDayCount === 1) return 'Yesterday';
  return format(day, isSameYear(day, today) ? 'EEEE, MMMM d' : 'MMMM d, yyyy');
}

/** Returns one section per calendar day of the device's time zone, in the order of `entries`. */
export function groupEntriesByDay(entries: readonly HistoryEntry[], today: Date): HistorySection[] {
  const sectionsByDay = new Map<number, HistorySection>();
  for (const entry of entries) {
    const day = startOfDay(entry.createdAt);
    const section = sectionsByDay.get(day.getTime()) ?? {
      title: formatDayTitle(day, today),
      data: [],
    };
    section.data.push(entry);
    sectionsByDay.set(day.getTime(), section);
  }
  return Array.from(sectionsByDay.values());
}
