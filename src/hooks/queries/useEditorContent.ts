import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { showToast } from '../../components/ui';
import { api } from '../../services/api';
import type { Schemas } from '../../services/apiTypes';
import { describeError } from '../../services/describeError';
import { invalidateContent } from '../../services/editor/contentCache';
import { queryClient } from '../../services/queryClient';
import { decksQuery, subjectsQuery } from '../../services/study/queries';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

/** A form starts from the server's current text, never from a cached copy. */
export const FORM_QUERY_OPTIONS = {
  meta: { persist: false },
  gcTime: 0,
  staleTime: Infinity,
} as const;

export function useEditorOverview(): UseQueryResult<Schemas['EditorOverview']> {
  return useQuery({
    queryKey: ['editor', 'overview'],
    queryFn: ({ signal }) => api.get('/editor/overview', { signal }),
  });
}

export function usePublicDecks(): UseQueryResult<Schemas['Deck'][]> {
  return useQuery({
    ...decksQuery,
    select: decks => decks.filter(deck => deck.subjectId),
  });
}

export function useEditorNotes(
  subjectId: string,
  query: string,
): PagedQuery<Schemas['NotePage']> {
  return usePagedQuery({
    queryKey: ['editor', 'notes', subjectId, query],
    fetchPage: (cursor, signal) =>
      api.get('/notes', {
        query: { subjectId, query: query || undefined, cursor },
        signal,
      }),
    persist: false,
    keepPrevious: true,
  });
}

export function useEditedNote(
  id: string | undefined,
): UseQueryResult<Schemas['Note']> {
  return useQuery({
    ...FORM_QUERY_OPTIONS,
    queryKey: ['editorForm', 'note', id],
    queryFn: () => api.get('/notes/{id}', { params: { id: id ?? '' } }),
    enabled: id !== undefined,
  });
}

export function useEditorCards(
  deckId: string,
  query: string,
): PagedQuery<Schemas['EditorCardPage']> {
  return usePagedQuery({
    queryKey: ['editor', 'cards', deckId, query],
    fetchPage: (cursor, signal) =>
      api.get('/editor/decks/{id}/cards', {
        params: { id: deckId },
        query: { query, cursor },
        signal,
      }),
    persist: false,
    keepPrevious: true,
  });
}

const REORDER_KEY = ['subjectOrder'];

/** Shows the new order at once, and sends successive orders one after the other. */
export function useReorderSubjects(): UseMutationResult<
  unknown,
  Error,
  Schemas['Subject'][]
> {
  return useMutation({
    mutationKey: REORDER_KEY,
    scope: { id: 'subjectOrder' },
    mutationFn: subjects =>
      api.put('/subject-order', {
        body: { subjectIds: subjects.map(subject => subject.id) },
      }),
    onMutate: async subjects => {
      await queryClient.cancelQueries(subjectsQuery);
      const previous = queryClient.getQueryData(subjectsQuery.queryKey);
      queryClient.setQueryData(subjectsQuery.queryKey, subjects);
      return previous;
    },
    onError: (error, _subjects, previous) => {
      queryClient.setQueryData(subjectsQuery.queryKey, previous);
      showToast(describeError(error), { tone: 'danger' });
    },
    onSettled: () => {
      if (queryClient.isMutating({ mutationKey: REORDER_KEY }) === 1) {
        invalidateContent();
      }
    },
  });
}
