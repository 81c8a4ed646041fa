import type { FileLocation } from '../../platform';
import { toApiError } from '../apiError';
import { getPlatform } from '../currentPlatform';
import { resolveMediaUrl } from '../media';
import type { ScopedStorage } from '../scopedStorage';
import type { Attempt } from './attemptCache';

/** The audio and images of one set, stored on the device. */
export interface SetDownload extends Pick<
  Attempt,
  'id' | 'exam' | 'mode' | 'part' | 'isMistakesSet' | 'total'
> {
  urls: string[];
  byteCount: number;
}

const AUDIO_BYTES_PER_MS = 4;

function getDownloadScope(storage: ScopedStorage): ScopedStorage {
  return storage.createScope('practiceDownloads');
}

export function getMediaLocation(url: string): FileLocation {
  return {
    directory: 'documents',
    name: `practice${url.replace(/\W+/g, '-')}`,
  };
}

export function hasAudio({ questions }: Attempt): boolean {
  return questions.some(question => question.audioUrl);
}

/** Estimates the size of the clips from their duration, at the 32 kb/s of synthesized speech. */
export function estimateAudioByteCount({ questions }: Attempt): number {
  const durationsByUrl = new Map(
    questions.map(question => [question.audioUrl, question.audioDurationMs]),
  );
  return [...durationsByUrl.values()].reduce<number>(
    (total, durationMs = 0) => total + durationMs * AUDIO_BYTES_PER_MS,
    0,
  );
}

export async function listDownloads(
  storage: ScopedStorage,
): Promise<SetDownload[]> {
  const entries = await getDownloadScope(storage).readAll();
  return [...entries.values()].map(entry => JSON.parse(entry));
}

async function removeUnusedFiles(
  storage: ScopedStorage,
  urls: string[],
): Promise<void> {
  const downloads = await listDownloads(storage);
  const usedUrls = new Set(downloads.flatMap(download => download.urls));
  await Promise.all(
    urls
      .filter(url => !usedUrls.has(url))
      .map(url => getPlatform().files.remove(getMediaLocation(url))),
  );
}

/** Downloads every file of `attempt`, or none. `onProgress` receives a fraction from 0 to 1. */
export async function downloadSet(
  storage: ScopedStorage,
  { id, exam, mode, part, isMistakesSet, total, questions }: Attempt,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { files } = getPlatform();
  const urls = [
    ...new Set(questions.flatMap(item => [item.audioUrl, item.imageUrl])),
  ].filter(url => url !== undefined);
  const summary = { id, exam, mode, part, isMistakesSet, total };
  const download: SetDownload = { ...summary, urls, byteCount: 0 };
  try {
    for (const [index, url] of urls.entries()) {
      const destination = getMediaLocation(url);
      const file =
        (await files.getFile(destination)) ??
        (await files.download({ url: resolveMediaUrl(url), destination }));
      download.byteCount += file.byteCount;
      onProgress((index + 1) / urls.length);
    }
    await getDownloadScope(storage).setItem(id, JSON.stringify(download));
  } catch (error) {
    await removeUnusedFiles(storage, urls);
    throw toApiError(error);
  }
}

export async function removeDownload(
  storage: ScopedStorage,
  { id, urls }: SetDownload,
): Promise<void> {
  await getDownloadScope(storage).removeItem(id);
  await removeUnusedFiles(storage, urls);
}
