import type { PickedFile } from '../platform';
import { buildPath } from './api';
import type { ApiInput, ApiPath, ApiResult, UntypedApiInput } from './apiTypes';
import { getPlatform } from './currentPlatform';
import { sendHttpRequest } from './httpClient';

/** Allows a 50 MB file on a slow mobile connection. */
const UPLOAD_TIMEOUT_MS = 10 * 60 * 1000;

export interface UploadOptions {
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

type UploadInput<P extends ApiPath<'post'>> = Omit<
  ApiInput<'post', P>,
  'body'
> &
  UploadOptions;

/** Posts `file` as the multipart field `file`. */
export async function uploadFile<P extends ApiPath<'post'>>(
  path: P,
  file: PickedFile,
  input: UploadInput<P>,
): Promise<ApiResult<'post', P>> {
  const { params, query } = input as UntypedApiInput;
  return sendHttpRequest({
    method: 'post',
    url: buildPath(path, params),
    params: query,
    data: await getPlatform().files.createUploadBody(file),
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal: input.signal,
    onUploadProgress: event => input.onProgress?.(event.progress ?? 0),
  });
}

export function uploadMedia(
  file: PickedFile,
  input: UploadInput<'/media'> = {},
): Promise<ApiResult<'post', '/media'>> {
  return uploadFile('/media', file, input);
}

/** Returns the absolute address of a URL that the API gave relative to its root. */
export function resolveMediaUrl(url: string): string {
  return url.startsWith('/') ? getPlatform().apiUrl + url : url;
}
