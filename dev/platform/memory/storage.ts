import type { KeyValueStorage } from '../../../src/platform';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
}

/** Implements both `KeyValueStorage` and `SecureStorage`. */
export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    async setMany(entries) {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      keys.forEach(key => values.delete(key));
    },
    getAllKeys: async () => [...values.keys()],
  };
}
