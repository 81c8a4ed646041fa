import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { createEventChannel } from '../platform/eventChannel';
import { getSessionToken, type SessionEndReason } from '../store/session';
import {
  ApiError,
  createOfflineError,
  getSessionEndReason,
  toApiError,
} from './apiError';
import { recordServerTime } from './serverClock';

export const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  // Repeats the key of an array parameter, which is OpenAPI's default style.
  paramsSerializer: { indexes: null },
});

/** Emits when the server rejects the current session's token. */
export const sessionRejections = createEventChannel<SessionEndReason>();

function readServerTime(response?: AxiosResponse): void {
  const serverTimeMs = Number(response?.headers['x-server-time']);
  if (serverTimeMs > 0) {
    recordServerTime(serverTimeMs);
  }
}

/** Sends an authenticated request and returns its body. Rejects with `ApiError`. */
export async function sendHttpRequest<Result>(
  config: AxiosRequestConfig,
): Promise<Result> {
  const token = getSessionToken();
  try {
    const response = await httpClient.request<Result>({
      ...config,
      headers: { ...config.headers, Authorization: token && `Bearer ${token}` },
    });
    readServerTime(response);
    return response.data;
  } catch (cause) {
    const error = toApiError(cause);
    if (!(error instanceof ApiError)) {
      throw error;
    }
    if (error.status === 0 && !onlineManager.isOnline()) {
      throw createOfflineError();
    }
    const endReason = getSessionEndReason(error);
    if (endReason && token && token === getSessionToken()) {
      sessionRejections.emit(endReason);
    }
    throw error;
  }
}
