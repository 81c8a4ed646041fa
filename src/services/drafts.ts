import type { ScopedStorage } from './scopedStorage';

/** Holds the signed-in user's drafts in memory and writes each change through to storage. */
class DraftStore {
  private storage: ScopedStorage | undefined;
  private jsonByKey = new Map<string, string>();

  async open(storage: ScopedStorage): Promise<void> {
    this.jsonByKey = await storage.readAll();
    this.storage = storage;
  }

  close(): void {
    this.storage = undefined;
    this.jsonByKey = new Map();
  }

  get<Value>(key: string): Value | undefined {
    const json = this.jsonByKey.get(key);
    return json === undefined ? undefined : JSON.parse(json);
  }

  set(key: string, value: unknown): void {
    const json = JSON.stringify(value);
    this.jsonByKey.set(key, json);
    this.storage?.setItem(key, json).catch(console.error);
  }

  remove(key: string): void {
    this.jsonByKey.delete(key);
    this.storage?.removeItem(key).catch(console.error);
  }
}

export const draftStore = new DraftStore();
