import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import {
  createSliceStorage,
  type StorageContext,
  type StoredFormat,
} from '@/lib/storage/sliceStorage';

/** Returns the reducer of `slice`, extended to keep its state under a storage key of its own. */
export function persistSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  format: StoredFormat<NoInfer<State>>,
  context: StorageContext,
) {
  const { readState, writeState } = createSliceStorage(slice.name, format, context);

  return persistReducer(
    {
      key: slice.name,
      version: format.version,
      // With the default timeout, a read slower than 5 s ends with the stored state overwritten.
      timeout: 0,
      // writeState serializes the state as one JSON object.
      serialize: false,
      getStoredState: readState,
      storage: { ...context.storage, setItem: (_key, state: State) => writeState(state) },
    },
    slice.reducer,
  );
}
