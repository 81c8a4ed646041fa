import { onlineManager } from '@tanstack/react-query';
import type { StoredFile } from '../platform';
import { getSessionToken } from '../store/session';
import { ApiError, createOfflineError, toApiError } from './apiError';
import { getPlatform } from './currentPlatform';
import { resolveMediaUrl } from './media';

export interface PrivateFileSource {
  /** A path on the API, such as `/cvs/<id>/pdf`. */
  path: string;
  /** The name in the cache directory, which the recipient of a share sees. */
  fileName: string;
}

/** Downloads a file into the cache directory with the session's token. Rejects with an `ApiError`. */
export async function downloadPrivateFile(
  { path, fileName }: PrivateFileSource,
  signal?: AbortSignal,
): Promise<StoredFile> {
  if (!onlineManager.isOnline()) {
    throw createOfflineError();
  }
  try {
    return await getPlatform().files.download({
      url: resolveMediaUrl(path),
      token: getSessionToken(),
      destination: { directory: 'cache', name: fileName },
      signal,
    });
  } catch (error) {
    const converted = toApiError(error);
    throw converted instanceof ApiError
      ? converted
      : new ApiError(0, { code: 'unreachable' });
  }
}
