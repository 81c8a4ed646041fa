import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { createEventChannel } from '../platform/eventChannel';
import { getSessionToken } from '../store/session';
import { ApiError, createOfflineError, toApiError } from './apiError';
import { recordServerTime } from './serverClock';

export const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  // Repeats the key of an array parameter, which is OpenAPI's default style.
  paramsSerializer: { indexes: null },
});

/** Receives each 401 or `accountClosed` answer to the current session's token. */
export const sessionRejections = createEventChannel<ApiError>();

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
    const isRejection = error.status === 401 || error.code === 'accountClosed';
    if (isRejection && token && token === getSessionToken()) {
      sessionRejections.emit(error);
    }
    throw error;
  }
}
