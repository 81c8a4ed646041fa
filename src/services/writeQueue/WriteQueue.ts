import { onlineManager, type QueryKey } from '@tanstack/react-query';
import { createEventChannel } from '../../platform/eventChannel';
import { getBackoffDelayMs } from '../../utils/backoff';
import { sendApiRequest } from '../api';
import {
  ApiError,
  createOfflineError,
  getSessionEndReason,
  isTransientError,
} from '../apiError';
import type { ApiPath, ApiResult, WriteMethod } from '../apiTypes';
import { queryClient } from '../queryClient';
import type { ScopedStorage } from '../scopedStorage';
import type {
  FailedWrite,
  QueuedWrite,
  TypedQueuedWrite,
  TypedWriteRequest,
  WriteQueueState,
  WriteRequest,
} from './types';
import { WriteJournal } from './WriteJournal';

/** Sends the signed-in user's writes in order, each until the server accepts or refuses it. */
export class WriteQueue {
  private journal: WriteJournal | undefined;
  private sending: Promise<void> | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private blockingError: ApiError | null = null;
  private state: WriteQueueState | undefined;
  private readonly changes = createEventChannel<void>();
  private readonly successes = createEventChannel<[QueuedWrite, unknown]>();
  private readonly refusals = createEventChannel<[QueuedWrite, ApiError]>();

  constructor(private readonly maxRetryDelayMs: number) {}

  /** Loads the stored writes. Nothing is sent before `resume`, `flush` or `enqueue`. */
  async open(storage: ScopedStorage): Promise<void> {
    this.journal = await WriteJournal.load(storage);
    this.publishChange();
  }

  /** Stops sending. The writes stay in storage for the next `open`. */
  async close(): Promise<void> {
    const { journal } = this;
    this.cancelRetry();
    this.journal = undefined;
    this.sending = undefined;
    this.failureCount = 0;
    this.blockingError = null;
    this.publishChange();
    await journal?.waitForStorage();
  }

  /** Resolves once the write is stored, before it is sent. Rejects when it cannot be stored. */
  async enqueue<M extends WriteMethod, P extends ApiPath<M>>(
    request: TypedWriteRequest<M, P>,
  ): Promise<TypedQueuedWrite<M, P>> {
    const write = await this.getJournal().append(request as WriteRequest);
    this.publishChange();
    if (!this.retryTimer) {
      this.resume();
    }
    return write as unknown as TypedQueuedWrite<M, P>;
  }

  /** Starts sending now, without waiting for the backoff delay. */
  resume(): void {
    if (!this.journal || this.sending || !onlineManager.isOnline()) {
      return;
    }
    this.cancelRetry();
    this.sending = this.sendPending(this.journal);
  }

  /** Sends now and resolves when no write is pending. Rejects with the `ApiError` that blocks the queue. */
  async flush(): Promise<void> {
    const journal = this.getJournal();
    await journal.waitForStorage();
    this.resume();
    while (this.sending) {
      await this.sending;
    }
    if (journal.pending.size > 0) {
      throw this.blockingError ?? createOfflineError();
    }
  }

  /** Queues a refused write again, as a new write. */
  async retryFailed(write: FailedWrite): Promise<void> {
    const journal = this.getJournal();
    const request: QueuedWrite & Partial<FailedWrite> = { ...write };
    delete request.failure;
    // Without its key, the write cannot replace a newer save of the same entity.
    delete request.coalesceKey;
    await journal.append(request);
    await this.discardFailed(write);
    this.resume();
  }

  async discardFailed(write: FailedWrite): Promise<void> {
    await this.getJournal().remove(write);
    this.publishChange();
  }

  readonly subscribe = this.changes.subscribe;

  readonly getState = (): WriteQueueState =>
    (this.state ??= {
      pending: [...(this.journal?.pending.values() ?? [])],
      failed: [...(this.journal?.failed.values() ?? [])],
      blockingError: this.blockingError,
    });

  /** Returns the pending writes to one operation, in sending order. */
  getPending<M extends WriteMethod, P extends ApiPath<M>>(
    method: M,
    path: P,
  ): TypedQueuedWrite<M, P>[] {
    return filterWrites(this.getState().pending, method, path);
  }

  /** Calls `listener` when the server accepts a write to the operation. Returns the unsubscribe function. */
  onSuccess<M extends WriteMethod, P extends ApiPath<M>>(
    method: M,
    path: P,
    listener: (result: ApiResult<M, P>, write: TypedQueuedWrite<M, P>) => void,
  ): () => void {
    return this.successes.subscribe(([write, result]) =>
      filterWrites([write], method, path).forEach(match =>
        listener(result as ApiResult<M, P>, match),
      ),
    );
  }

  /** Calls `listener` when a write to the operation becomes a failed write. Returns the unsubscribe function. */
  onRefusal<M extends WriteMethod, P extends ApiPath<M>>(
    method: M,
    path: P,
    listener: (error: ApiError, write: TypedQueuedWrite<M, P>) => void,
  ): () => void {
    return this.refusals.subscribe(([write, error]) =>
      filterWrites([write], method, path).forEach(match =>
        listener(error, match),
      ),
    );
  }

  private async sendPending(journal: WriteJournal): Promise<void> {
    const staleKeys = new Map<string, QueryKey>();
    try {
      do {
        const write = await journal.claimFirst();
        if (!write || this.journal !== journal) {
          break;
        }
        await this.sendWrite(journal, write);
        write.invalidates?.forEach(key =>
          staleKeys.set(JSON.stringify(key), key),
        );
      } while (onlineManager.isOnline());
    } catch (error) {
      if (this.journal === journal) {
        this.scheduleRetry(error);
      }
    }
    if (this.journal !== journal) {
      return;
    }
    this.sending = undefined;
    staleKeys.forEach(queryKey => queryClient.invalidateQueries({ queryKey }));
    if (journal.pending.size > 0 && !this.retryTimer) {
      this.resume();
    }
  }

  /** Rejects when the write stays pending. */
  private async sendWrite(
    journal: WriteJournal,
    write: QueuedWrite,
  ): Promise<void> {
    let result: unknown;
    let refusal: ApiError | undefined;
    try {
      result = await sendApiRequest(write.method, write.path, {
        ...write,
        idempotencyKey: write.id,
      });
    } catch (error) {
      if (!isRefusal(error) || this.journal !== journal) {
        throw error;
      }
      refusal = error;
    }
    if (refusal) {
      const { status, problem } = refusal;
      await journal.markFailed({ ...write, failure: { status, problem } });
    } else if (this.journal === journal) {
      await journal.remove(write);
    }
    if (this.journal !== journal) {
      return;
    }
    this.failureCount = 0;
    this.blockingError = null;
    this.publishChange();
    if (refusal) {
      this.refusals.emit([write, refusal]);
    } else {
      this.successes.emit([write, result]);
    }
  }

  private scheduleRetry(error: unknown): void {
    if (error instanceof ApiError) {
      this.blockingError = error;
    } else {
      console.error(error);
      this.blockingError = new ApiError(0, {});
    }
    this.failureCount += 1;
    const delayMs = Math.max(
      Math.min(getBackoffDelayMs(this.failureCount), this.maxRetryDelayMs),
      (this.blockingError.retryAfterSeconds ?? 0) * 1000,
    );
    this.retryTimer = setTimeout(() => this.resume(), delayMs);
    this.publishChange();
  }

  private cancelRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }

  private getJournal(): WriteJournal {
    if (!this.journal) {
      throw new Error('The write queue is closed: no user is signed in');
    }
    return this.journal;
  }

  private publishChange(): void {
    this.state = undefined;
    this.changes.emit();
  }
}

function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    !getSessionEndReason(error) &&
    !isTransientError(error)
  );
}

export function filterWrites<M extends WriteMethod, P extends ApiPath<M>>(
  writes: readonly QueuedWrite[],
  method: M,
  path: P,
): TypedQueuedWrite<M, P>[] {
  return writes.filter(
    write => write.method === method && write.path === path,
  ) as unknown as TypedQueuedWrite<M, P>[];
}
