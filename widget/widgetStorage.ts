import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { createSliceStorage } from '@/lib/storage/sliceStorage';
import type { StorageFailure } from '@/lib/storage/storageFailure';

import { INITIAL_WIDGET_STATE, widgetStateSchema, type WidgetState } from './widgetState';

/** The widget is not part of the Redux store, but its item has the format and rules of a slice. */
export const WIDGET_SLICE_NAME = 'widget';

const STORED_FORMAT = { schema: widgetStateSchema, version: 1 };

/** The state that storage holds, and the last failure to read or write it. */
export type WidgetSnapshot = { state: WidgetState; failure: StorageFailure | null };

type WidgetTransaction = {
  getSnapshot: () => WidgetSnapshot;
  /** Does nothing after a failed read, so an item that could not be loaded is never overwritten. */
  saveState: (state: WidgetState) => Promise<void>;
};

async function openTransaction(storage: KeyValueStorage): Promise<WidgetTransaction> {
  let failure: StorageFailure | null = null;
  const { readState, writeState } = createSliceStorage(WIDGET_SLICE_NAME, STORED_FORMAT, {
    storage,
    reportFailure: (reportedFailure) => {
      failure = reportedFailure;
    },
  });
  let state: WidgetState = (await readState()) ?? INITIAL_WIDGET_STATE;

  async function saveState(nextState: WidgetState): Promise<void> {
    const item = { ...nextState, _persist: { version: STORED_FORMAT.version, rehydrated: true } };
    await writeState(item);
    // A corrupt item has been backed up, so it does not prevent the write.
    if (failure === null || failure === 'corrupt-data') state = nextState;
  }

  return { getSnapshot: () => ({ state, failure }), saveState };
}

// Headless tasks and the app share one JavaScript runtime, so this queue orders all of them.
let queueTail: Promise<unknown> = Promise.resolve();

/** Loads the widget's state and runs `task`, after every earlier transaction has settled. */
export function runWidgetTransaction<Result>(
  storage: KeyValueStorage,
  task: (transaction: WidgetTransaction) => Result | Promise<Result>,
): Promise<Result> {
  const result = queueTail.then(() => openTransaction(storage)).then(task);
  queueTail = Promise.allSettled([result]);
  return result;
}
