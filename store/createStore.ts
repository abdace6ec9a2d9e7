import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistStore } from 'redux-persist';

import type { NumberFormat } from '@/lib/number/numberFormat';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { getBackupKey } from '@/lib/storage/sliceStorage';
import { STORAGE_FAILURE_MESSAGES, type StorageFailure } from '@/lib/storage/storageFailure';
import { WIDGET_SLICE_NAME } from '@/widget/widgetStorage';

import { clearHistory, historySlice } from './historySlice';
import { showMessage } from './messageSlice';
import { createRootReducer } from './rootReducer';
import { updateSettings } from './settingsSlice';

type StoreOptions = { storage: KeyValueStorage; deviceNumberFormat: NumberFormat };

/** The backups that can hold history entries. */
const HISTORY_BACKUP_KEYS = [historySlice.name, WIDGET_SLICE_NAME].map(getBackupKey);

const DEVELOPMENT_CHECKS = {
  // Immer freezes the state, so a mutation throws without this traversal.
  immutableCheck: false,
  // The first traversal of a full history outlasts the default of 32 ms; later ones are cached.
  serializableCheck: { ignoredActions: [FLUSH, PERSIST], warnAfter: 1000 },
};

/** Creates the store and starts to load the stored slices; `persistor` tells when they are loaded. */
export function createStore({ storage, deviceNumberFormat }: StoreOptions) {
  const listenerMiddleware = createListenerMiddleware();
  const store = configureStore({
    reducer: createRootReducer({ storage, reportFailure }, deviceNumberFormat),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware(DEVELOPMENT_CHECKS).prepend(listenerMiddleware.middleware),
  });

  function reportFailure(failure: StorageFailure): void {
    store.dispatch(showMessage({ text: STORAGE_FAILURE_MESSAGES[failure] }));
  }

  listenerMiddleware.startListening({
    actionCreator: clearHistory,
    effect: async () => {
      const removals = HISTORY_BACKUP_KEYS.map((key) => storage.removeItem(key));
      await Promise.all(removals).catch(() => reportFailure('write-failed'));
    },
  });

  // A stored number format replaces this default when the settings load.
  store.dispatch(updateSettings({ numberFormat: deviceNumberFormat }));

  return { store, persistor: persistStore(store) };
}

export type AppStore = ReturnType<typeof createStore>['store'];
export type AppDispatch = AppStore['dispatch'];
export type RootState = ReturnType<AppStore['getState']>;
