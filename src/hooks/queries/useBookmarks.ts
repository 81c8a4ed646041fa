import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../services/apiTypes';
import { queryClient } from '../../services/queryClient';
import { bookmarksQuery, createNoteQuery } from '../../services/study/queries';
import { writeQueue, type TypedQueuedWrite } from '../../services/writeQueue';
import { usePendingWrites } from '../usePendingWrites';

type NoteSummary = Schemas['NoteSummary'];

/** Returns `notes` as a bookmark write leaves them. */
export function applyBookmarkWrite(
  notes: NoteSummary[],
  { params, body }: TypedQueuedWrite<'put', '/notes/{id}/bookmark'>,
): NoteSummary[] {
  const otherNotes = notes.filter(({ id }) => id !== params.id);
  const note =
    notes.find(({ id }) => id === params.id) ??
    queryClient.getQueryData(createNoteQuery(params.id).queryKey);
  return body.isBookmarked && note ? [note, ...otherNotes] : otherNotes;
}

/** Returns the bookmarked notes, newest first, unsent changes included. */
export function useBookmarks(): {
  query: UseQueryResult<NoteSummary[]>;
  notes: NoteSummary[];
} {
  const query = useQuery(bookmarksQuery);
  const writes = usePendingWrites('put', '/notes/{id}/bookmark');
  return { query, notes: writes.reduce(applyBookmarkWrite, query.data ?? []) };
}

export async function setBookmark(
  { id, title }: NoteSummary,
  isBookmarked: boolean,
): Promise<void> {
  await writeQueue.enqueue({
    kind: 'bookmark',
    method: 'put',
    path: '/notes/{id}/bookmark',
    params: { id },
    body: { isBookmarked },
    coalesceKey: `bookmark/${id}`,
    invalidates: [bookmarksQuery.queryKey],
    summary: title,
  });
}
