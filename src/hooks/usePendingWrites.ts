import { useMemo, useSyncExternalStore } from 'react';
import type { ApiPath, WriteMethod } from '../services/apiTypes';
import {
  filterWrites,
  writeQueue,
  type TypedQueuedWrite,
  type WriteQueue,
  type WriteQueueState,
} from '../services/writeQueue';

export function useWriteQueueState(queue: WriteQueue): WriteQueueState {
  return useSyncExternalStore(queue.subscribe, queue.getState);
}

/** Returns the unsent writes to one operation, in order, to overlay them on fetched data. */
export function usePendingWrites<M extends WriteMethod, P extends ApiPath<M>>(
  method: M,
  path: P,
  queue: WriteQueue = writeQueue,
): TypedQueuedWrite<M, P>[] {
  const { pending } = useWriteQueueState(queue);
  return useMemo(
    () => filterWrites(pending, method, path),
    [pending, method, path],
  );
}
