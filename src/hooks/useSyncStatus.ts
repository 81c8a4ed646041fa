import {
  timedAnswerQueue,
  writeQueue,
  type WriteKind,
} from '../services/writeQueue';
import { useWriteQueueState } from './usePendingWrites';

export interface SyncStatus {
  pendingCount: number;
  /** The kind that all pending writes share, or `change` for a mix. */
  pendingKind: WriteKind;
  failedCount: number;
  /** Whether a server or network error has interrupted sending. */
  isBlocked: boolean;
}

/** Summarises both write queues. */
export function useSyncStatus(): SyncStatus {
  const main = useWriteQueueState(writeQueue);
  const timed = useWriteQueueState(timedAnswerQueue);
  const pending = [...main.pending, ...timed.pending];
  const firstKind = pending[0]?.kind ?? 'change';
  return {
    pendingCount: pending.length,
    pendingKind: pending.every(write => write.kind === firstKind)
      ? firstKind
      : 'change',
    failedCount: main.failed.length + timed.failed.length,
    isBlocked: Boolean(main.blockingError ?? timed.blockingError),
  };
}
