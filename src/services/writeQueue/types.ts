import type { QueryKey } from '@tanstack/react-query';
import type { ApiError, Problem } from '../apiError';
import type {
  ApiInput,
  ApiPath,
  UntypedApiInput,
  WriteMethod,
} from '../apiTypes';

/** Selects the wording in the offline banner and in the list of failed writes. */
export type WriteKind =
  | 'answer'
  | 'review'
  | 'card'
  | 'bookmark'
  | 'cv'
  | 'application'
  | 'post'
  | 'message'
  | 'profile'
  | 'change';

export interface WriteOptions {
  kind: WriteKind;
  /** The write replaces, at its position, the last unsent write that has the same key. */
  coalesceKey?: string;
  /** Query key prefixes to invalidate once the server has answered this write and those queued with it. */
  invalidates?: QueryKey[];
  /** The user's own text, shown with the write if the server refuses it. */
  summary?: string;
}

export interface WriteRequest extends WriteOptions, UntypedApiInput {
  method: WriteMethod;
  path: string;
}

export type TypedWriteRequest<
  M extends WriteMethod,
  P extends ApiPath<M>,
> = WriteOptions & { method: M; path: P } & ApiInput<M, P>;

export interface QueuedWrite extends WriteRequest {
  /** The `Idempotency-Key` of every attempt to send the write. */
  id: string;
  sequence: number;
  createdAt: string;
}

export type TypedQueuedWrite<
  M extends WriteMethod,
  P extends ApiPath<M>,
> = TypedWriteRequest<M, P> & Pick<QueuedWrite, 'id' | 'createdAt'>;

export interface FailedWrite extends QueuedWrite {
  failure: { status: number; problem: Problem };
}

export interface WriteQueueState {
  /** In sending order. */
  pending: readonly QueuedWrite[];
  failed: readonly FailedWrite[];
  /** The transient error that blocks the first pending write. */
  blockingError: ApiError | null;
}
