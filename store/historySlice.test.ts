import { createHistoryEntry } from '@/tests/createHistoryEntry';
import { createMemoryStorage } from '@/tests/createMemoryStorage';
import { loadStore } from '@/tests/loadStore';
import { serializeSlice } from '@/tests/serializeSlice';

import {
  addHistoryEntry,
  clearHistory,
  deleteHistoryEntry,
  historySlice,
  restoreHistoryEntry,
  selectHistoryEntries,
} from './historySlice';

const { reducer } = historySlice;
const calculation = { expression: '6×7', result: '42', mode: 'basic', angleUnit: 'deg' } as const;
const newest = createHistoryEntry({ id: 'newest', createdAt: '2027-01-08T12:00:00.000Z' });
const middle = createHistoryEntry({ id: 'middle', createdAt: '2027-01-08T11:00:00.000Z' });
const oldest = createHistoryEntry({ id: 'oldest', createdAt: '2027-01-08T10:00:00.000Z' });

async function loadEntries(entries: unknown[]) {
  const storage = createMemoryStorage({ 'persist:history': serializeSlice({ entries }) });
  const { store } = await loadStore({ storage });
  return selectHistoryEntries(store.getState());
}

jest.useFakeTimers({ now: new Date('2027-01-08T13:00:00.000Z') });

it('adds an id, the time and the source to a calculation', () => {
  expect(reducer(undefined, addHistoryEntry(calculation)).entries).toEqual([
    {
      ...calculation,
      id: expect.any(String),
      createdAt: '2027-01-08T13:00:00.000Z',
      source: 'app',
    },
  ]);
});

it('puts a new entry first', () => {
  const { entries } = reducer({ entries: [oldest] }, addHistoryEntry(calculation));

  expect(entries.map(({ expression }) => expression)).toEqual(['6×7', '2+3']);
});

it('drops the oldest entry when the history exceeds 500 entries', () => {
  const fullHistory = Array.from({ length: 500 }, (_, index) =>
    createHistoryEntry({ id: `entry-${index}` }),
  );

  const { entries } = reducer({ entries: fullHistory }, addHistoryEntry(calculation));

  expect(entries).toHaveLength(500);
  expect(entries[499].id).toBe('entry-498');
});

it('deletes an entry by its id', () => {
  const { entries } = reducer({ entries: [newest, middle, oldest] }, deleteHistoryEntry('middle'));

  expect(entries).toEqual([newest, oldest]);
});

it.each([newest, middle, oldest])('restores the $id entry at its former index', (entry) => {
  const history = reducer({ entries: [newest, middle, oldest] }, deleteHistoryEntry(entry.id));

  expect(reducer(history, restoreHistoryEntry(entry)).entries).toEqual([newest, middle, oldest]);
});

it('does not restore an entry twice', () => {
  expect(reducer({ entries: [newest] }, restoreHistoryEntry(newest)).entries).toEqual([newest]);
});

it('clears all entries', () => {
  expect(reducer({ entries: [newest, oldest] }, clearHistory()).entries).toEqual([]);
});

it.each([
  { id: 7 },
  { expression: null },
  { expression: '2+[1E99999999999999999]' },
  { result: 'abc' },
  { result: 'NaN' },
  { result: 5 },
  { mode: 'graphing' },
  { angleUnit: 'grad' },
  { createdAt: 'yesterday' },
  { createdAt: '2027-01-08T09:30:00+01' },
  { source: 'watch' },
])('drops a stored entry with %j and keeps the others', async (overrides) => {
  expect(await loadEntries([newest, { ...middle, ...overrides }, oldest])).toEqual([
    newest,
    oldest,
  ]);
});

it.each(['0', '-0.25', '1e+308', '-1.5e-9999'])(
  'loads a stored entry with the result %s',
  async (result) => {
    expect(await loadEntries([{ ...newest, result }])).toHaveLength(1);
  },
);
