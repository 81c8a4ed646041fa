import { queryOptions } from '@tanstack/react-query';
import { api } from '../api';
import type { Page } from '../apiTypes';

export async function fetchAllPages<Item>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor || undefined;
  } while (cursor);
  return items;
}

export const subjectsQuery = queryOptions({
  queryKey: ['subjects'],
  queryFn: async () => (await api.get('/subjects')).items,
});

/** Every public deck, and the user's private one. */
export const decksQuery = queryOptions({
  queryKey: ['decks', 'all'],
  queryFn: () =>
    fetchAllPages(cursor => api.get('/decks', { query: { cursor } })),
});

export const bookmarksQuery = queryOptions({
  queryKey: ['bookmarks'],
  queryFn: ({ signal }) =>
    fetchAllPages(cursor =>
      api.get('/bookmarks', { query: { cursor }, signal }),
    ),
});

export function createSubjectNotesQuery(subjectId: string) {
  return queryOptions({
    queryKey: ['notes', 'subject', subjectId],
    queryFn: () =>
      fetchAllPages(cursor =>
        api.get('/notes', { query: { subjectId, cursor } }),
      ),
  });
}

export const NOTE_KEY_PREFIX = ['notes', 'detail'];

export function createNoteQuery(id: string) {
  return queryOptions({
    queryKey: [...NOTE_KEY_PREFIX, id],
    queryFn: () => api.get('/notes/{id}', { params: { id } }),
  });
}

export function createCardsQuery(deckId: string) {
  return queryOptions({
    queryKey: ['cards', deckId],
    queryFn: () =>
      fetchAllPages(cursor =>
        api.get('/decks/{id}/cards', {
          params: { id: deckId },
          query: { cursor },
        }),
      ),
  });
}
