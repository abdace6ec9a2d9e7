import * as v from 'valibot';

import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

import type { StorageFailure } from './storageFailure';

export type StorageContext = {
  storage: KeyValueStorage;
  reportFailure: (failure: StorageFailure) => void;
};

export type StoredFormat<State> = { schema: v.GenericSchema<unknown, State>; version: number };

/** AsyncStorage on Android accepts a larger item but can never read it again. */
const MAX_ITEM_BYTES = 2_000_000;

/** A JSON object with the slice's properties and the `_persist` metadata of redux-persist. */
const storedItemSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ _persist: v.object({ version: v.number(), rehydrated: v.boolean() }) }),
);

function getStorageKey(sliceName: string): string {
  return `persist:${sliceName}`;
}

export function getBackupKey(sliceName: string): string {
  return `backup:${sliceName}`;
}

/** Reads a slice that other code writes. Resolves to an empty object if it has no readable item. */
export async function readSliceProperties(
  storage: KeyValueStorage,
  sliceName: string,
): Promise<Record<string, unknown>> {
  const json = await storage.getItem(getStorageKey(sliceName)).catch(() => null);
  const item = v.safeParse(storedItemSchema, json);
  return item.success ? item.output : {};
}

function assertItemSize(json: string): void {
  const byteCount = new TextEncoder().encode(json).length;
  if (byteCount > MAX_ITEM_BYTES) {
    throw new RangeError(`json must be at most ${MAX_ITEM_BYTES} bytes, received ${byteCount}`);
  }
}

/**
 * Reads and writes one slice. redux-persist writes the initial state after any failed read, so
 * `writeState` does nothing while the stored item is neither loaded nor backed up.
 */
export function createSliceStorage<State extends object>(
  sliceName: string,
  { schema, version }: StoredFormat<State>,
  { storage, reportFailure }: StorageContext,
) {
  const storageKey = getStorageKey(sliceName);
  let loadedJson: string | null = null;
  let isReadOnly = false;
  let hasLastWriteFailed = false;

  function disableWrites(failure: StorageFailure): undefined {
    isReadOnly = true;
    reportFailure(failure);
  }

  async function backUpCorruptItem(json: string): Promise<undefined> {
    await storage.setItem(getBackupKey(sliceName), json);
    reportFailure('corrupt-data');
  }

  async function readValidatedState() {
    const json = await storage.getItem(storageKey);
    if (json === null) return undefined;

    const item = v.safeParse(storedItemSchema, json);
    if (!item.success) return backUpCorruptItem(json);

    const { _persist, ...properties } = item.output;
    if (_persist.version > version) return disableWrites('newer-version');

    const state = v.safeParse(schema, properties);
    if (!state.success) return backUpCorruptItem(json);

    const loadedState = { ...state.output, _persist };
    loadedJson = JSON.stringify(loadedState);
    return loadedState;
  }

  /** Resolves to undefined when the slice has to start from its initial state. */
  function readState() {
    return readValidatedState().catch(() => disableWrites('read-failed'));
  }

  async function writeState(state: State): Promise<void> {
    if (isReadOnly) return;
    const json = JSON.stringify(state);
    // redux-persist writes a slice back as soon as it is loaded, changed or not.
    if (json === loadedJson) return;
    loadedJson = null;
    try {
      assertItemSize(json);
      await storage.setItem(storageKey, json);
      hasLastWriteFailed = false;
    } catch {
      // Every key press causes a write, so consecutive failures are reported once.
      if (!hasLastWriteFailed) reportFailure('write-failed');
      hasLastWriteFailed = true;
    }
  }

  return { readState, writeState };
}
