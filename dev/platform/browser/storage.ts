import * as database from 'idb-keyval';

import type { KeyValueStorage, SecureStorage } from '../../../src/platform';

const SECURE_ITEM_PREFIX = 'jalon-secure:';

export const secureStorage: SecureStorage = {
  getItem: async key => localStorage.getItem(SECURE_ITEM_PREFIX + key),
  setItem: async (key, value) =>
    localStorage.setItem(SECURE_ITEM_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(SECURE_ITEM_PREFIX + key),
};

export const keyValueStorage: KeyValueStorage = {
  getItem: async key => (await database.get<string>(key)) ?? null,
  setItem: (key, value) => database.set(key, value),
  removeItem: key => database.del(key),
  async getMany(keys) {
    const values = await database.getMany<string>(keys);
    return Object.fromEntries(
      keys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  setMany: entries => database.setMany(Object.entries(entries)),
  removeMany: keys => database.delMany(keys),
  getAllKeys: () => database.keys<string>(),
};
