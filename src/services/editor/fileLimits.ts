import type { PickedFile } from '../../platform';
import { ApiError } from '../apiError';

const MEGABYTE = 1024 * 1024;

const LIMITS = {
  image: { byteCount: 5 * MEGABYTE, code: 'imageTooLarge' },
  audio: { byteCount: 50 * MEGABYTE, code: 'audioTooLarge' },
  table: { byteCount: 20 * MEGABYTE, code: 'importTooLarge' },
};

/** Refuses an oversized file as the server would, before any byte is sent. */
export function checkFileSize(
  file: PickedFile,
  kind: keyof typeof LIMITS,
): void {
  const { byteCount, code } = LIMITS[kind];
  if ((file.byteCount ?? 0) > byteCount) {
    throw new ApiError(413, { code });
  }
}
