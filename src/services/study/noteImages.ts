import { DownloadStatusError, type FileLocation } from '../../platform';
import { listImageUrls } from '../../utils/markdown';
import { toApiError } from '../apiError';
import type { Schemas } from '../apiTypes';
import { getPlatform } from '../currentPlatform';
import { resolveMediaUrl } from '../media';

/** Each subject has its own copy, so that removing one download leaves the others whole. */
function getImageLocation(subjectId: string, url: string): FileLocation {
  return {
    directory: 'documents',
    name: `note-${subjectId}${url.replace(/\W+/g, '-')}`,
  };
}

/** Lists the distinct images of `notes` that the API serves. */
export function listNoteImageUrls(notes: Schemas['Note'][]): string[] {
  const urls = notes.flatMap(note => listImageUrls(note.bodyMarkdown));
  return [...new Set(urls)].filter(url => url.startsWith('/'));
}

/** Stores an image. One that the server no longer has is skipped. */
export async function downloadNoteImage(
  subjectId: string,
  url: string,
): Promise<void> {
  const { files } = getPlatform();
  const destination = getImageLocation(subjectId, url);
  if (await files.getFile(destination)) {
    return;
  }
  try {
    await files.download({ url: resolveMediaUrl(url), destination });
  } catch (error) {
    if (!(error instanceof DownloadStatusError && error.status === 404)) {
      throw toApiError(error);
    }
  }
}

export async function removeNoteImages(
  subjectId: string,
  urls: string[],
): Promise<void> {
  const { files } = getPlatform();
  await Promise.all(
    urls.map(url => files.remove(getImageLocation(subjectId, url))),
  );
}

/** Maps each of `urls` that is stored on the device to the address of its file. */
export async function getStoredImageUris(
  subjectId: string,
  urls: string[],
): Promise<Record<string, string>> {
  const uris: Record<string, string> = {};
  for (const url of urls) {
    const location = getImageLocation(subjectId, url);
    const file = await getPlatform().files.getFile(location);
    if (file) {
      uris[url] = file.uri;
    }
  }
  return uris;
}
