import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { createUuid } from '../utils/uuid';
import type { ScopedStorage } from './scopedStorage';

const FORMAT_VERSION = 1;

/** A UTF-16 unit takes at most 3 bytes in UTF-8, so a chunk stays below 1 MB. */
const CHUNK_LENGTH = 300_000;
const SAVE_DELAY_MS = 250;
const MAX_AGE_MS = 90 * 24 * 60 * 60 * 1000;
const MANIFEST_PREFIX = 'manifest/';

/**
 * Names the chunks that hold one query's JSON. It is written after them, so an
 * interrupted save leaves the previous value readable.
 */
interface Manifest {
  version: number;
  queryKey: QueryKey;
  updatedAt: number;
  chunkKeys: string[];
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + CHUNK_LENGTH;
    // Half of a surrogate pair has no UTF-8 encoding.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) {
      end += 1;
    }
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Mirrors each query's data to storage on its own, whenever it changes. */
export class QueryPersister {
  private readonly chunkKeysByHash = new Map<string, string[]>();
  private readonly savedDataByHash = new Map<string, unknown>();
  private readonly changedHashes = new Set<string>();
  private saveTimer: ReturnType<typeof setTimeout> | undefined;
  private saving: Promise<void> = Promise.resolve();
  private unsubscribe: (() => void) | undefined;

  constructor(
    private readonly client: QueryClient,
    private readonly storage: ScopedStorage,
  ) {}

  /** Loads the stored queries into the client, marked stale, then follows its changes. */
  async start(): Promise<void> {
    const entries = await this.storage.readAll();
    const unusedKeys = new Set(entries.keys());
    for (const key of entries.keys()) {
      if (key.startsWith(MANIFEST_PREFIX)) {
        for (const usedKey of this.restoreQuery(key, entries)) {
          unusedKeys.delete(usedKey);
        }
      }
    }
    await this.storage.removeMany([...unusedKeys]);
    await this.client.invalidateQueries({ refetchType: 'none' });
    this.unsubscribe = this.client.getQueryCache().subscribe(event => {
      if (
        event.type === 'removed' ||
        (event.type === 'updated' && event.action.type === 'success')
      ) {
        this.scheduleSave(event.query);
      }
    });
  }

  /** Writes the pending changes now. */
  flush(): Promise<void> {
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    const hashes = [...this.changedHashes];
    this.changedHashes.clear();
    for (const hash of hashes) {
      const query = this.client.getQueryCache().get(hash);
      this.saving = this.saving
        .then(() => this.saveQuery(hash, query))
        .catch(console.error);
    }
    return this.saving;
  }

  stop(): Promise<void> {
    this.unsubscribe?.();
    return this.flush();
  }

  /** Returns the storage keys that the query uses: none when it is expired or unreadable. */
  private restoreQuery(key: string, entries: Map<string, string>): string[] {
    try {
      const manifest: Manifest = JSON.parse(entries.get(key) ?? '');
      const { version, queryKey, updatedAt, chunkKeys } = manifest;
      if (version !== FORMAT_VERSION || Date.now() - updatedAt > MAX_AGE_MS) {
        return [];
      }
      const json = chunkKeys.map(chunkKey => entries.get(chunkKey)).join('');
      this.client.setQueryData(queryKey, JSON.parse(json), { updatedAt });
      this.chunkKeysByHash.set(key.slice(MANIFEST_PREFIX.length), chunkKeys);
      return [key, ...chunkKeys];
    } catch (error) {
      console.warn(`Dropping unreadable cache entry ${key}`, error);
      return [];
    }
  }

  private scheduleSave(query: Query): void {
    if (query.meta?.persist !== false) {
      this.changedHashes.add(query.queryHash);
      this.saveTimer ??= setTimeout(() => this.flush(), SAVE_DELAY_MS);
    }
  }

  private async saveQuery(hash: string, query?: Query): Promise<void> {
    const previousKeys = this.chunkKeysByHash.get(hash) ?? [];
    if (query?.state.data === undefined) {
      this.chunkKeysByHash.delete(hash);
      this.savedDataByHash.delete(hash);
      await this.storage.removeMany([MANIFEST_PREFIX + hash, ...previousKeys]);
      return;
    }
    const { data, dataUpdatedAt } = query.state;
    // Structural sharing keeps the reference when a refetch returns equal data.
    const isUnchanged = this.savedDataByHash.get(hash) === data;
    const manifest: Manifest = {
      version: FORMAT_VERSION,
      queryKey: query.queryKey,
      updatedAt: dataUpdatedAt,
      chunkKeys: isUnchanged ? previousKeys : await this.writeChunks(data),
    };
    await this.storage.setItem(
      MANIFEST_PREFIX + hash,
      JSON.stringify(manifest),
    );
    this.chunkKeysByHash.set(hash, manifest.chunkKeys);
    this.savedDataByHash.set(hash, data);
    if (!isUnchanged) {
      await this.storage.removeMany(previousKeys);
    }
  }

  private writeChunks(data: unknown): Promise<string[]> {
    return Promise.all(
      splitIntoChunks(JSON.stringify(data)).map(async chunk => {
        const key = `chunk/${createUuid()}`;
        await this.storage.setItem(key, chunk);
        return key;
      }),
    );
  }
}
