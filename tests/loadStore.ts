import { createStore } from '@/store/createStore';

import { createMemoryStorage } from './createMemoryStorage';

/** Creates a store as a launch of the app does, and resolves when the stored slices are loaded. */
export async function loadStore({
  storage = createMemoryStorage(),
  deviceNumberFormat = 'dot',
}: Partial<Parameters<typeof createStore>[0]> = {}) {
  const { store, persistor } = createStore({ storage, deviceNumberFormat });
  await new Promise<void>((resolve) => {
    persistor.subscribe(() => {
      if (persistor.getState().bootstrapped) resolve();
    });
  });
  return { store, persistor };
}
