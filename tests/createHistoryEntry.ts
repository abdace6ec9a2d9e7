import type { HistoryEntry } from '@/lib/history/historyEntry';

export function createHistoryEntry(overrides: Partial<HistoryEntry> = {}): HistoryEntry {
  return {
    id: 'entry-1',
    expression: '2+3',
    result: '5',
    mode: 'basic',
    angleUnit: 'deg',
    createdAt: '2027-01-08T09:30:00.000Z',
    source: 'app',
    ...overrides,
  };
}
