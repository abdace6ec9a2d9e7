import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

export function createMemoryStorage(initialItems: Record<string, string> = {}): KeyValueStorage {
  const items = new Map(Object.entries(initialItems));

  return {
    async getItem(key) {
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}
