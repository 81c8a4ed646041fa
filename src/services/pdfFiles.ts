import { onlineManager } from '@tanstack/react-query';
import { i18n } from '../i18n';
import type { StoredFile } from '../platform';
import { getSessionToken } from '../store/session';
import { ApiError, createOfflineError, toApiError } from './apiError';
import { getPlatform } from './currentPlatform';
import { resolveMediaUrl } from './media';

/** At 4 bytes each, a name stays within the 255 bytes that file systems allow. */
const MAX_NAME_LENGTH = 60;

export interface PdfSource {
  /** A path on the API, such as `/cvs/<id>/pdf`. */
  path: string;
  /** The name in the cache directory, which the recipient of a share sees. */
  fileName: string;
}

/** Returns a file name that is valid on every system and in a URL, such as `CV-Inès-Marchal.pdf`. */
export function createCvFileName(fullName: string): string {
  const words = Array.from(fullName)
    .slice(0, MAX_NAME_LENGTH)
    .map(character => (character < ' ' ? ' ' : character))
    .join('')
    .split(/[\s\\/:*?"<>|#%&+.-]+/)
    .filter(Boolean);
  return `${['CV', ...words].join('-')}.pdf`;
}

/** Downloads a private PDF into the cache directory. Rejects with an `ApiError`. */
export async function downloadPdf(
  { path, fileName }: PdfSource,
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

export function sharePdf(file: StoredFile): Promise<void> {
  return getPlatform().share.shareFile({
    uri: file.uri,
    mimeType: 'application/pdf',
    title: i18n.t('actions.share'),
  });
}
