import type { Persistor } from 'redux-persist';
import * as v from 'valibot';

import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { readSliceProperties } from '@/lib/storage/sliceStorage';
import { readPendingEntries, removePendingEntries } from '@/widget/pendingEntries';

import type { AppDispatch } from './createStore';
import { historySlice, mergedEntryIdsSchema, mergeWidgetEntries } from './historySlice';

type ImportContext = { storage: KeyValueStorage; dispatch: AppDispatch; persistor: Persistor };

/** Moves the widget's pending entries into History. It can be interrupted or repeated at any step. */
export async function importWidgetEntries({
  storage,
  dispatch,
  persistor,
}: ImportContext): Promise<void> {
  const pendingEntries = await readPendingEntries(storage);
  if (pendingEntries.length === 0) return;

  dispatch(mergeWidgetEntries(pendingEntries));
  await persistor.flush();

  // flush also resolves after a failed or disabled write, so only the stored item proves the merge.
  const { mergedWidgetEntryIds } = await readSliceProperties(storage, historySlice.name);
  await removePendingEntries(storage, v.parse(mergedEntryIdsSchema, mergedWidgetEntryIds));
}
