import type { HistoryEntry } from '@/lib/history/historyEntry';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

import { runWidgetTransaction } from './widgetStorage';

/** Resolves to no entries when the read fails. */
export function readPendingEntries(storage: KeyValueStorage): Promise<HistoryEntry[]> {
  return runWidgetTransaction(storage, ({ getSnapshot }) => getSnapshot().state.pendingEntries);
}

export function removePendingEntries(storage: KeyValueStorage, entryIds: string[]): Promise<void> {
  return runWidgetTransaction(storage, ({ getSnapshot, saveState }) => {
    const { state } = getSnapshot();
    const pendingEntries = state.pendingEntries.filter(({ id }) => !entryIds.includes(id));
    return saveState({ ...state, pendingEntries });
  });
}
