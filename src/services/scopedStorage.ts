import type { KeyValueStorage } from '../platform';

/** The keys of a `KeyValueStorage` that share one prefix. */
export class ScopedStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  createScope(name: string): ScopedStorage {
    return new ScopedStorage(this.storage, `${this.prefix}${name}/`);
  }

  getItem(key: string): Promise<string | null> {
    return this.storage.getItem(this.prefix + key);
  }

  setItem(key: string, value: string): Promise<void> {
    return this.storage.setItem(this.prefix + key, value);
  }

  removeItem(key: string): Promise<void> {
    return this.storage.removeItem(this.prefix + key);
  }

  removeMany(keys: string[]): Promise<void> {
    return this.storage.removeMany(keys.map(key => this.prefix + key));
  }

  /** Returns every entry of the scope, keyed without the prefix. */
  async readAll(): Promise<Map<string, string>> {
    const values = await this.storage.getMany(await this.getPrefixedKeys());
    const entries = new Map<string, string>();
    for (const [key, value] of Object.entries(values)) {
      if (value !== null) {
        entries.set(key.slice(this.prefix.length), value);
      }
    }
    return entries;
  }

  async clear(): Promise<void> {
    await this.storage.removeMany(await this.getPrefixedKeys());
  }

  private async getPrefixedKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter(key => key.startsWith(this.prefix));
  }
}

export function createUserStorage(
  storage: KeyValueStorage,
  userId: string,
): ScopedStorage {
  return new ScopedStorage(storage, `user/${userId}/`);
}
