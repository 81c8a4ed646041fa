import type { Schemas } from '../apiTypes';
import { queryClient } from '../queryClient';
import { getServerTimestamp } from '../serverClock';
import { writeQueue } from '../writeQueue';
import {
  bookmarksQuery,
  createNoteQuery,
  createSubjectNotesQuery,
} from './queries';

/** Queues the reading position, and shows it in the note, its lists and Home. */
export async function saveReadingPosition(
  { id, subjectId, subjectName, title }: Schemas['NoteSummary'],
  progress: number,
): Promise<void> {
  await writeQueue.enqueue({
    kind: 'change',
    method: 'put',
    path: '/notes/{id}/reading-position',
    params: { id },
    body: { progress, readAt: getServerTimestamp() },
    coalesceKey: `readingPosition/${id}`,
    summary: title,
  });
  queryClient.setQueryData(
    createNoteQuery(id).queryKey,
    note => note && { ...note, progress },
  );
  for (const { queryKey } of [
    createSubjectNotesQuery(subjectId),
    bookmarksQuery,
  ]) {
    queryClient.setQueryData(queryKey, notes =>
      notes?.map(note => (note.id === id ? { ...note, progress } : note)),
    );
  }
  queryClient.setQueryData<Schemas['Home']>(['home'], home => {
    if (home && progress > 0 && progress < 1) {
      return { ...home, reading: { noteId: id, title, subjectName, progress } };
    }
    return home?.reading?.noteId === id
      ? { ...home, reading: undefined }
      : home;
  });
}
