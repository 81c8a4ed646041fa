import { queryOptions, skipToken } from '@tanstack/react-query';
import { queryClient } from '../queryClient';
import { getServerNow } from '../serverClock';
import { flushQueryCache } from '../session';
import {
  downloadNoteImage,
  listNoteImageUrls,
  removeNoteImages,
} from './noteImages';
import {
  bookmarksQuery,
  createCardsQuery,
  createNoteQuery,
  createSubjectNotesQuery,
  decksQuery,
  subjectsQuery,
} from './queries';
import { schedulesQuery } from './scheduleCache';

const PARALLEL_REQUEST_COUNT = 6;
const REFRESH_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** A download fails, rather than pauses, when the connection drops. */
const DOWNLOAD_OPTIONS = { networkMode: 'always', staleTime: 0 } as const;

export interface SubjectDownload {
  downloadedAtMs: number;
  noteIds: string[];
  deckIds: string[];
  imageUrls: string[];
  cardCount: number;
}

/** The record lives in the query cache with the content, so both expire together. */
export function createDownloadQuery(subjectId: string) {
  return queryOptions<SubjectDownload | null>({
    queryKey: ['subjectDownloads', subjectId],
    queryFn: skipToken,
  });
}

async function mapInBatches<Item, Result>(
  items: Item[],
  fetchItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += PARALLEL_REQUEST_COUNT) {
    const batch = items.slice(start, start + PARALLEL_REQUEST_COUNT);
    results.push(...(await Promise.all(batch.map(item => fetchItem(item)))));
  }
  return results;
}

/** Stores a subject's notes, sheets, images and cards, and the user's schedules. */
export async function downloadSubject(subjectId: string): Promise<void> {
  const [notes, allDecks] = await Promise.all([
    queryClient.fetchQuery({
      ...createSubjectNotesQuery(subjectId),
      ...DOWNLOAD_OPTIONS,
    }),
    queryClient.fetchQuery({ ...decksQuery, ...DOWNLOAD_OPTIONS }),
    queryClient.fetchQuery({ ...schedulesQuery, ...DOWNLOAD_OPTIONS }),
    queryClient.fetchQuery({ ...bookmarksQuery, ...DOWNLOAD_OPTIONS }),
  ]);
  const decks = allDecks.filter(deck => deck.subjectId === subjectId);
  const fullNotes = await mapInBatches(notes, ({ id }) =>
    queryClient.fetchQuery({ ...createNoteQuery(id), ...DOWNLOAD_OPTIONS }),
  );
  await mapInBatches(decks, ({ id }) =>
    queryClient.fetchQuery({ ...createCardsQuery(id), ...DOWNLOAD_OPTIONS }),
  );
  const imageUrls = listNoteImageUrls(fullNotes);
  await mapInBatches(imageUrls, url => downloadNoteImage(subjectId, url));

  const { queryKey } = createDownloadQuery(subjectId);
  const previousUrls = queryClient.getQueryData(queryKey)?.imageUrls ?? [];
  await removeNoteImages(
    subjectId,
    previousUrls.filter(url => !imageUrls.includes(url)),
  );
  queryClient.setQueryData(queryKey, {
    downloadedAtMs: getServerNow(),
    noteIds: notes.map(({ id }) => id),
    deckIds: decks.map(({ id }) => id),
    imageUrls,
    cardCount: decks.reduce((sum, deck) => sum + deck.cardCount, 0),
  });
  await flushQueryCache();
}

/** Frees a subject's notes, images and cards. Schedules and unsent reviews stay. */
export async function removeSubjectDownload(subjectId: string): Promise<void> {
  const { queryKey } = createDownloadQuery(subjectId);
  const download = queryClient.getQueryData(queryKey);
  queryClient.setQueryData(queryKey, null);
  download?.noteIds.forEach(id =>
    queryClient.removeQueries({ queryKey: createNoteQuery(id).queryKey }),
  );
  download?.deckIds.forEach(id =>
    queryClient.removeQueries({ queryKey: createCardsQuery(id).queryKey }),
  );
  await removeNoteImages(subjectId, download?.imageUrls ?? []);
}

/** Downloads again each subject whose download is over a week old. */
export async function refreshOldDownloads(): Promise<void> {
  for (const { id } of queryClient.getQueryData(subjectsQuery.queryKey) ?? []) {
    const download = queryClient.getQueryData(createDownloadQuery(id).queryKey);
    if (download && getServerNow() - download.downloadedAtMs > REFRESH_AGE_MS) {
      await downloadSubject(id);
    }
  }
}
