import { createSlice, current, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import {
  historyEntrySchema,
  MAX_HISTORY_ENTRIES,
  type HistoryEntry,
} from '@/lib/history/historyEntry';
import { createFilteredArraySchema } from '@/lib/storage/schemas';

type Calculation = Pick<HistoryEntry, 'expression' | 'result' | 'mode' | 'angleUnit'>;

export const mergedEntryIdsSchema = v.fallback(v.array(v.string()), () => []);

export const historySchema = v.object({
  /** Newest first. */
  entries: v.optional(createFilteredArraySchema(historyEntrySchema), []),
  /** The widget's pending entries at the last merge, including those deleted since. */
  mergedWidgetEntryIds: mergedEntryIdsSchema,
});

function insertEntry(entries: HistoryEntry[], entry: HistoryEntry, index: number): void {
  entries.splice(index, 0, entry);
  entries.splice(MAX_HISTORY_ENTRIES);
}

function insertEntryByTime(entries: HistoryEntry[], entry: HistoryEntry): void {
  const newerEntryCount = entries.filter(({ createdAt }) => createdAt > entry.createdAt).length;
  insertEntry(entries, entry, newerEntryCount);
}

export const historySlice = createSlice({
  name: 'history',
  initialState: v.parse(historySchema, {}),
  reducers: {
    addHistoryEntry: {
      prepare: (calculation: Calculation): { payload: HistoryEntry } => ({
        payload: {
          ...calculation,
          id: nanoid(),
          createdAt: new Date().toISOString(),
          source: 'app',
        },
      }),
      reducer({ entries }, action: PayloadAction<HistoryEntry>) {
        insertEntry(entries, action.payload, 0);
      },
    },
    deleteHistoryEntry(history, { payload: entryId }: PayloadAction<string>) {
      history.entries = history.entries.filter(({ id }) => id !== entryId);
    },
    restoreHistoryEntry({ entries }, { payload: entry }: PayloadAction<HistoryEntry>) {
      if (entries.some(({ id }) => id === entry.id)) return;
      insertEntryByTime(entries, entry);
    },
    /** Takes all pending entries of the widget, oldest first. Idempotent. */
    mergeWidgetEntries(history, { payload: pendingEntries }: PayloadAction<HistoryEntry[]>) {
      const mergedIds = new Set(history.mergedWidgetEntryIds);
      const newEntries = pendingEntries.filter(({ id }) => !mergedIds.has(id));
      // The cap applies first, or a new entry would be the one dropped after the clock is set back.
      const entries = current(history).entries.slice(0, MAX_HISTORY_ENTRIES - newEntries.length);
      for (const entry of newEntries) insertEntryByTime(entries, entry);
      history.entries = entries;
      history.mergedWidgetEntryIds = pendingEntries.map(({ id }) => id);
    },
    clearHistory(history) {
      history.entries = [];
    },
  },
  selectors: {
    selectHistoryEntries: (history) => history.entries,
  },
});

export const {
  addHistoryEntry,
  deleteHistoryEntry,
  restoreHistoryEntry,
  mergeWidgetEntries,
  clearHistory,
} = historySlice.actions;
export const { selectHistoryEntries } = historySlice.selectors;
