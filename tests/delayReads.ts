import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

export function delayReads(storage: KeyValueStorage, delayMs: number): KeyValueStorage {
  return {
    ...storage,
    async getItem(key) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      return storage.getItem(key);
    },
  };
}
