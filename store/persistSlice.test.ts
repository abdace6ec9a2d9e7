import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { createHistoryEntry } from '@/tests/createHistoryEntry';
import { createMemoryStorage } from '@/tests/createMemoryStorage';
import { delayReads } from '@/tests/delayReads';
import { loadStore } from '@/tests/loadStore';
import { serializeSlice } from '@/tests/serializeSlice';

import type { AppStore } from './createStore';
import { addHistoryEntry, clearHistory, selectHistoryEntries } from './historySlice';
import { dismissMessage, selectMessage } from './messageSlice';
import { selectThemeSetting, updateSettings } from './settingsSlice';
import { saveToolValues, selectToolValues } from './toolInputsSlice';

const HISTORY_KEY = 'persist:history';
const BACKUP_KEY = 'backup:history';
const VALID_ITEM = serializeSlice({ entries: [createHistoryEntry({ expression: '2+3' })] });
const addEntryAction = addHistoryEntry({
  expression: '6×7',
  result: '42',
  mode: 'basic',
  angleUnit: 'deg',
});

function createHistoryStorage(item = VALID_ITEM) {
  return createMemoryStorage({ [HISTORY_KEY]: item });
}

function rejectHistoryRead(storage: KeyValueStorage): KeyValueStorage {
  return {
    ...storage,
    getItem: (key) =>
      key === HISTORY_KEY ? Promise.reject(new Error('I/O error')) : storage.getItem(key),
  };
}

function rejectWrites(storage: KeyValueStorage) {
  return jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk is full'));
}

/** Loads a store and runs all of its pending reads and writes. */
async function launchStore(storage: KeyValueStorage): Promise<AppStore> {
  const [{ store }] = await Promise.all([loadStore({ storage }), jest.runAllTimersAsync()]);
  return store;
}

async function dispatchAndWrite(store: AppStore, action: { type: string }): Promise<void> {
  store.dispatch(action);
  await jest.runAllTimersAsync();
}

function getExpressions(store: AppStore): string[] {
  return selectHistoryEntries(store.getState()).map(({ expression }) => expression);
}

function getMessageText(store: AppStore): string | undefined {
  return selectMessage(store.getState())?.text;
}

jest.useFakeTimers();

describe('working storage', () => {
  it('restores a change at the next launch', async () => {
    const storage = createHistoryStorage();
    await dispatchAndWrite(await launchStore(storage), addEntryAction);

    expect(getExpressions(await launchStore(storage))).toEqual(['6×7', '2+3']);
  });

  it('stores a setting that returns to the value it was loaded with', async () => {
    const storage = createMemoryStorage();
    await launchStore(storage);
    const store = await launchStore(storage);

    await dispatchAndWrite(store, updateSettings({ theme: 'dark' }));
    await dispatchAndWrite(store, updateSettings({ theme: 'system' }));

    expect(selectThemeSetting((await launchStore(storage)).getState())).toBe('system');
  });

  it('writes only the slice that changed', async () => {
    const storage = createHistoryStorage();
    const store = await launchStore(storage);
    const setItem = jest.spyOn(storage, 'setItem');

    await dispatchAndWrite(store, updateSettings({ theme: 'dark' }));

    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['persist:settings']);
  });

  it('shows no message at the first launch', async () => {
    expect(getMessageText(await launchStore(createMemoryStorage()))).toBeUndefined();
  });
});

describe('slow read', () => {
  it('loads a slice that takes a minute to read', async () => {
    const storage = delayReads(createHistoryStorage(), 60_000);

    expect(getExpressions(await launchStore(storage))).toEqual(['2+3']);
  });
});

describe('rejected read', () => {
  it('tells the user', async () => {
    const store = await launchStore(rejectHistoryRead(createHistoryStorage()));

    expect(getMessageText(store)).toMatch(/^Couldn't load some saved data/);
  });

  it('does not overwrite the slice', async () => {
    const storage = createHistoryStorage();

    await dispatchAndWrite(await launchStore(rejectHistoryRead(storage)), addEntryAction);

    expect(await storage.getItem(HISTORY_KEY)).toBe(VALID_ITEM);
  });

  it('still writes the other slices', async () => {
    const storage = createHistoryStorage();

    await dispatchAndWrite(
      await launchStore(rejectHistoryRead(storage)),
      updateSettings({ theme: 'dark' }),
    );

    expect(selectThemeSetting((await launchStore(storage)).getState())).toBe('dark');
  });
});

describe.each([
  ['truncated JSON', VALID_ITEM.slice(0, 40)],
  ['JSON that is not an object', 'null'],
  ['an item without a version', '{"entries":[]}'],
  ['an item that fails the schema', serializeSlice({ entries: 'text' })],
])('%s', (_description, corruptItem) => {
  it('is copied to the backup key', async () => {
    const storage = createHistoryStorage(corruptItem);

    await launchStore(storage);

    expect(await storage.getItem(BACKUP_KEY)).toBe(corruptItem);
  });

  it('is replaced by the initial state', async () => {
    const storage = createHistoryStorage(corruptItem);

    await launchStore(storage);

    expect(await storage.getItem(HISTORY_KEY)).toBe(
      serializeSlice({ entries: [], mergedWidgetEntryIds: [] }),
    );
  });

  it('is reported to the user', async () => {
    const store = await launchStore(createHistoryStorage(corruptItem));

    expect(getMessageText(store)).toBe('Some saved data was damaged and has been reset.');
  });
});

describe('corrupt slice', () => {
  it('does not affect the other slices', async () => {
    const storage = createMemoryStorage({ [HISTORY_KEY]: VALID_ITEM, 'persist:settings': '{' });

    expect(getExpressions(await launchStore(storage))).toEqual(['2+3']);
  });

  it('is not overwritten when its backup fails', async () => {
    const storage = createHistoryStorage('{');
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk is full'));

    await dispatchAndWrite(await launchStore(storage), addEntryAction);

    expect(await storage.getItem(HISTORY_KEY)).toBe('{');
  });

  it('loses its backup when the history is cleared', async () => {
    const storage = createHistoryStorage('{');

    await dispatchAndWrite(await launchStore(storage), clearHistory());

    expect(await storage.getItem(BACKUP_KEY)).toBeNull();
  });
});

describe('slice of a newer version', () => {
  const newerItem = serializeSlice({ entries: 'another format' }, 2);

  it('is not overwritten', async () => {
    const storage = createHistoryStorage(newerItem);

    await dispatchAndWrite(await launchStore(storage), addEntryAction);

    expect(await storage.getItem(HISTORY_KEY)).toBe(newerItem);
  });

  it('is reported to the user', async () => {
    expect(getMessageText(await launchStore(createHistoryStorage(newerItem)))).toMatch(
      /newer version of the app/,
    );
  });
});

describe('rejected write', () => {
  async function launchAndFailWrite() {
    const storage = createHistoryStorage();
    const store = await launchStore(storage);
    const setItem = rejectWrites(storage);
    await dispatchAndWrite(store, addEntryAction);
    return { storage, store, setItem };
  }

  it('tells the user', async () => {
    const { store } = await launchAndFailWrite();

    expect(getMessageText(store)).toMatch(/^Couldn't save your changes/);
  });

  it('does not repeat the message while writes keep failing', async () => {
    const { store } = await launchAndFailWrite();
    store.dispatch(dismissMessage());

    await dispatchAndWrite(store, addEntryAction);

    expect(getMessageText(store)).toBeUndefined();
  });

  it('reports a new failure after a successful write', async () => {
    const { storage, store, setItem } = await launchAndFailWrite();
    store.dispatch(dismissMessage());
    setItem.mockRestore();
    await dispatchAndWrite(store, addEntryAction);
    rejectWrites(storage);

    await dispatchAndWrite(store, addEntryAction);

    expect(getMessageText(store)).toMatch(/^Couldn't save your changes/);
  });

  it('includes the unsaved change in the next successful write', async () => {
    const { storage, store, setItem } = await launchAndFailWrite();
    setItem.mockRestore();

    await dispatchAndWrite(
      store,
      addHistoryEntry({ ...addEntryAction.payload, expression: '40+2' }),
    );

    expect(getExpressions(await launchStore(storage))).toEqual(['40+2', '6×7', '2+3']);
  });

  it('shows no message at a launch that changes nothing', async () => {
    const storage = createMemoryStorage();
    await dispatchAndWrite(await launchStore(storage), addEntryAction);
    rejectWrites(storage);

    expect(getMessageText(await launchStore(storage))).toBeUndefined();
  });

  it('keeps the stored item when the new one exceeds 2 MB', async () => {
    const storage = createMemoryStorage();
    const store = await launchStore(storage);
    await dispatchAndWrite(store, saveToolValues({ toolId: 'tip', values: { bill: '20' } }));

    await dispatchAndWrite(
      store,
      saveToolValues({ toolId: 'tip', values: { bill: '√'.repeat(700_000) } }),
    );

    expect(selectToolValues((await launchStore(storage)).getState(), 'tip')).toEqual({
      bill: '20',
    });
  });
});
