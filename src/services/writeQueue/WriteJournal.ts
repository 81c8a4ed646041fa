import { createUuid } from '../../utils/uuid';
import type { ScopedStorage } from '../scopedStorage';
import { getServerTimestamp } from '../serverClock';
import type { FailedWrite, QueuedWrite, WriteRequest } from './types';

const FORMAT_VERSION = 1;

interface StoredWrite {
  version: number;
  write: QueuedWrite | FailedWrite;
}

function parseStoredWrite(json: string): StoredWrite['write'] | undefined {
  try {
    const stored: StoredWrite = JSON.parse(json);
    return stored.version === FORMAT_VERSION ? stored.write : undefined;
  } catch (error) {
    console.error('Skipping an unreadable queued write', error);
    return undefined;
  }
}

/**
 * Holds one user's pending and failed writes. Each write has its own storage
 * key, its sequence number, so every change costs one storage operation.
 */
export class WriteJournal {
  readonly pending = new Map<number, QueuedWrite>();
  readonly failed = new Map<number, FailedWrite>();

  /** By `coalesceKey`, the writes that are known never to have been sent. */
  private readonly replaceableSequences = new Map<string, number>();
  private nextSequence = 0;
  private lastOperation: Promise<unknown> = Promise.resolve();

  private constructor(private readonly storage: ScopedStorage) {}

  /** Entries of an unknown format version stay in storage untouched. */
  static async load(storage: ScopedStorage): Promise<WriteJournal> {
    const journal = new WriteJournal(storage);
    const entries = [...(await storage.readAll())];
    entries.sort(([first], [second]) => Number(first) - Number(second));
    for (const [key, json] of entries) {
      journal.nextSequence = Number(key) + 1;
      const write = parseStoredWrite(json);
      if (write && 'failure' in write) {
        journal.failed.set(write.sequence, write);
      } else if (write) {
        journal.pending.set(write.sequence, write);
      }
    }
    return journal;
  }

  append(request: WriteRequest): Promise<QueuedWrite> {
    return this.runExclusively(async () => {
      const { coalesceKey } = request;
      const replacedSequence = coalesceKey
        ? this.replaceableSequences.get(coalesceKey)
        : undefined;
      const write: QueuedWrite = {
        ...request,
        id: createUuid(),
        sequence: replacedSequence ?? this.nextSequence++,
        createdAt: getServerTimestamp(),
      };
      await this.save(write);
      this.pending.set(write.sequence, write);
      if (coalesceKey) {
        this.replaceableSequences.set(coalesceKey, write.sequence);
      }
      return write;
    });
  }

  /** Returns the first pending write, which from then on cannot be replaced. */
  claimFirst(): Promise<QueuedWrite | undefined> {
    return this.runExclusively(async () => {
      const [write] = this.pending.values();
      const coalesceKey = write?.coalesceKey;
      if (
        coalesceKey &&
        this.replaceableSequences.get(coalesceKey) === write.sequence
      ) {
        this.replaceableSequences.delete(coalesceKey);
      }
      return write;
    });
  }

  remove({ sequence }: QueuedWrite): Promise<void> {
    return this.runExclusively(async () => {
      await this.storage.removeItem(String(sequence));
      this.pending.delete(sequence);
      this.failed.delete(sequence);
    });
  }

  markFailed(write: FailedWrite): Promise<void> {
    return this.runExclusively(async () => {
      await this.save(write);
      this.pending.delete(write.sequence);
      this.failed.set(write.sequence, write);
    });
  }

  /** Resolves when the storage operations started so far have ended. */
  async waitForStorage(): Promise<void> {
    await this.lastOperation;
  }

  private save(write: StoredWrite['write']): Promise<void> {
    const stored: StoredWrite = { version: FORMAT_VERSION, write };
    return this.storage.setItem(String(write.sequence), JSON.stringify(stored));
  }

  private runExclusively<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = Promise.allSettled([result]);
    return result;
  }
}
