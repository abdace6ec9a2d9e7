import { createRange } from '@/lib/createRange';
import { createHistoryEntry } from '@/tests/createHistoryEntry';
import { createMemoryStorage } from '@/tests/createMemoryStorage';
import { loadStore } from '@/tests/loadStore';
import { serializeSlice } from '@/tests/serializeSlice';
import { readPendingEntries } from '@/widget/pendingEntries';

import { clearHistory, deleteHistoryEntry, selectHistoryEntries } from './historySlice';
import { importWidgetEntries } from './importWidgetEntries';

function createEntry(id: string, time = '09:00') {
  return createHistoryEntry({ id, createdAt: `2027-01-08T${time}:00.000Z` });
}

function createStorage({ entries = [], pendingEntries = [createEntry('pending')] } = {}) {
  return createMemoryStorage({
    'persist:history': serializeSlice({ entries }),
    'persist:widget': serializeSlice({ pendingEntries }),
  });
}

function rejectCalls(storage, methodName: 'getItem' | 'setItem', rejectedKey: string) {
  return {
    ...storage,
    [methodName]: (key: string, value: string) =>
      key === rejectedKey
        ? Promise.reject(new Error(`${methodName} failed`))
        : storage[methodName](key, value),
  };
}

/** Loads the store and imports the pending entries, as a start of the app does. */
async function startApp(storage) {
  const { store, persistor } = await loadStore({ storage });
  const importEntries = () => importWidgetEntries({ storage, dispatch: store.dispatch, persistor });
  await importEntries();
  const getEntryIds = () => selectHistoryEntries(store.getState()).map(({ id }) => id);
  return { store, persistor, importEntries, getEntryIds };
}

it('merges the pending entries in time order', async () => {
  const storage = createStorage({
    entries: [createEntry('b', '10:00')],
    pendingEntries: [
      createEntry('a', '09:00'),
      createEntry('c', '11:00'),
      createEntry('d', '11:00'),
    ],
  });

  const { getEntryIds } = await startApp(storage);

  expect(getEntryIds()).toEqual(['d', 'c', 'b', 'a']);
});

it('removes the pending entries once History is stored', async () => {
  const storage = createStorage();

  await startApp(storage);

  expect(await readPendingEntries(storage)).toEqual([]);
});

describe('with 500 entries in History', () => {
  const entries = createRange(500).map((index) => createEntry(`${index}`, '10:00'));
  const keptIds = createRange(499).map(String);

  it('drops the oldest entry', async () => {
    const pendingEntries = [createEntry('pending', '11:00')];

    const { getEntryIds } = await startApp(createStorage({ entries, pendingEntries }));

    expect(getEntryIds()).toEqual(['pending', ...keptIds]);
  });

  it('keeps an entry that was made after the clock was set back', async () => {
    const pendingEntries = [createEntry('pending', '08:00')];

    const { getEntryIds } = await startApp(createStorage({ entries, pendingEntries }));

    expect(getEntryIds()).toEqual([...keptIds, 'pending']);
  });
});

// A rejected write leaves the same stored items as a kill just before that write.
it.each([
  ['setItem', 'persist:history'],
  ['setItem', 'persist:widget'],
  ['getItem', 'persist:history'],
  ['getItem', 'persist:widget'],
] as const)(
  'has the entry once after a start in which %s failed for %s',
  async (methodName, key) => {
    const storage = createStorage();
    await startApp(rejectCalls(storage, methodName, key));

    const { getEntryIds } = await startApp(storage);

    expect(getEntryIds()).toEqual(['pending']);
  },
);

it('adds an entry once when two imports overlap', async () => {
  const storage = createMemoryStorage();
  const { importEntries, getEntryIds } = await startApp(storage);
  await storage.setItem('persist:widget', serializeSlice({ pendingEntries: [createEntry('a')] }));

  await Promise.all([importEntries(), importEntries()]);

  expect(getEntryIds()).toEqual(['a']);
});

it.each([deleteHistoryEntry('pending'), clearHistory()])(
  'does not restore an entry that is still pending after $type',
  async (action) => {
    const storage = createStorage();
    const { store, persistor } = await startApp(rejectCalls(storage, 'setItem', 'persist:widget'));
    store.dispatch(action);
    await persistor.flush();

    const { getEntryIds } = await startApp(storage);

    expect(getEntryIds()).toEqual([]);
  },
);

it("deletes the widget's backup on Clear all", async () => {
  const storage = createMemoryStorage({ 'backup:widget': '{"pendingEntries' });
  const { store } = await startApp(storage);

  store.dispatch(clearHistory());

  expect(await storage.getItem('backup:widget')).toBeNull();
});
