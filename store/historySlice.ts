import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import {
  historyEntrySchema,
  MAX_HISTORY_ENTRIES,
  type HistoryEntry,
} from '@/lib/history/historyEntry';
import { createFilteredArraySchema } from '@/lib/storage/schemas';

type Calculation = Pick<HistoryEntry, 'expression' | 'result' | 'mode' | 'angleUnit'>;

export const historySchema = v.object({
  /** Newest first. */
  entries: v.optional(createFilteredArraySchema(historyEntrySchema), []),
});

function insertEntry(entries: HistoryEntry[], entry: HistoryEntry, index: number): void {
  entries.splice(index, 0, entry);
  entries.splice(MAX_HISTORY_ENTRIES);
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
      const newerEntryCount = entries.filter(({ createdAt }) => createdAt > entry.createdAt).length;
      insertEntry(entries, entry, newerEntryCount);
    },
    clearHistory(history) {
      history.entries = [];
    },
  },
  selectors: {
    selectHistoryEntries: (history) => history.entries,
  },
});

export const { addHistoryEntry, deleteHistoryEntry, restoreHistoryEntry, clearHistory } =
  historySlice.actions;
export const { selectHistoryEntries } = historySlice.selectors;
