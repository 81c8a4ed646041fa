import { isAxiosError } from 'axios';
import { DownloadStatusError } from '../platform';
import type { SessionEndReason } from '../store/session';
import type { Schemas } from './apiTypes';

export type Problem = Partial<Schemas['Problem']>;

/** A refused or failed API request. `status` is 0 when no response arrived. */
export class ApiError extends Error {
  readonly code: string;
  readonly fieldErrors: NonNullable<Problem['errors']>;

  constructor(
    readonly status: number,
    readonly problem: Problem,
    readonly retryAfterSeconds?: number,
  ) {
    const code = problem.code ?? (status >= 500 ? 'internalError' : 'unknown');
    super(`API request failed with status ${status} and code ${code}`);
    this.name = 'ApiError';
    this.code = code;
    this.fieldErrors = problem.errors ?? [];
  }
}

export function createOfflineError(): ApiError {
  return new ApiError(0, { code: 'offline' });
}

function parseProblem(body: unknown): Problem {
  if (typeof body !== 'string') {
    return body ?? {};
  }
  try {
    return JSON.parse(body) ?? {};
  } catch {
    // A proxy answers with HTML or plain text; the status alone describes it.
    return {};
  }
}

/** Converts a failure of axios or of `Files.download`. Returns any other error unchanged. */
export function toApiError(error: unknown): unknown {
  if (error instanceof DownloadStatusError) {
    return new ApiError(error.status, parseProblem(error.body));
  }
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED') {
    return error;
  }
  if (!error.response) {
    const code = error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable';
    return new ApiError(0, { code });
  }
  const { status, data, headers } = error.response;
  const retryAfterSeconds = Number(headers['retry-after']) || undefined;
  return new ApiError(status, parseProblem(data), retryAfterSeconds);
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Returns why `error` ends the session, or `null` when it does not. */
export function getSessionEndReason(error: ApiError): SessionEndReason | null {
  if (error.code === 'accountClosed' || error.code === 'accountSuspended') {
    return error.code;
  }
  return error.status === 401 ? 'expired' : null;
}

/** Reports whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    ([0, 408, 429].includes(error.status) || error.status >= 500)
  );
}
