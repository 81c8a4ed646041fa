import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';
import { hasErrorCode } from '../../services/apiError';
import type { Schemas } from '../../services/apiTypes';
import { queryClient } from '../../services/queryClient';
import { useLiveTopic } from '../useLiveTopic';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

const TOPIC = 'moderation';

function refetchModeration(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [TOPIC] });
}

/** Reported items include private messages, so no moderation list is stored on the device. */
function useModerationList<P extends { items: unknown[]; nextCursor?: string }>(
  keyParts: unknown[],
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<P>,
): PagedQuery<P> {
  useLiveTopic(TOPIC);
  return usePagedQuery({
    queryKey: [TOPIC, ...keyParts],
    fetchPage,
    persist: false,
  });
}

export function useModerationQueue(
  category: Schemas['ModerationCategory'] | undefined,
): PagedQuery<Schemas['ModerationQueuePage']> {
  return useModerationList(['queue', { category }], (cursor, signal) =>
    api.get('/moderation/queue', { query: { category, cursor }, signal }),
  );
}

export function useAuditLog(): PagedQuery<Schemas['AuditEntryPage']> {
  return useModerationList(['audit-log'], (cursor, signal) =>
    api.get('/moderation/audit-log', { query: { cursor }, signal }),
  );
}

export function useSuspendedUsers(): PagedQuery<Schemas['RestrictedUserPage']> {
  return useModerationList(['suspensions'], (cursor, signal) =>
    api.get('/moderation/suspensions', { query: { cursor }, signal }),
  );
}

export function useDecision(): UseMutationResult<
  unknown,
  Error,
  Schemas['ModerationDecisionInput']
> {
  return useMutation({
    mutationFn: body => api.post('/moderation/decisions', { body }),
    // A decision changes the lists of the item's own feature too.
    onSuccess: () => {
      queryClient.invalidateQueries();
    },
    onError: error => {
      if (
        hasErrorCode(error, 'decisionNotApplicable') ||
        hasErrorCode(error, 'notFound')
      ) {
        refetchModeration();
      }
    },
  });
}

export function useSuspendUser(): UseMutationResult<
  unknown,
  Error,
  Schemas['SuspensionInput']
> {
  return useMutation({
    mutationFn: body => api.post('/moderation/suspensions', { body }),
    onSuccess: refetchModeration,
  });
}

export function useReinstateUser(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: id =>
      api.delete('/moderation/suspensions/{id}', { params: { id } }),
    onSuccess: refetchModeration,
  });
}

export function useBlockedTerms(): UseQueryResult<Schemas['BlockedTermList']> {
  return useQuery({
    queryKey: [TOPIC, 'blocked-terms'],
    queryFn: ({ signal }) => api.get('/moderation/blocked-terms', { signal }),
  });
}

export function useAddBlockedTerm(): UseMutationResult<
  Schemas['BlockedTerm'],
  Error,
  string
> {
  return useMutation({
    mutationFn: term =>
      api.post('/moderation/blocked-terms', { body: { term } }),
    onSuccess: refetchModeration,
  });
}

export function useDeleteBlockedTerm(): UseMutationResult<
  unknown,
  Error,
  string
> {
  return useMutation({
    mutationFn: id =>
      api.delete('/moderation/blocked-terms/{id}', { params: { id } }),
    onSuccess: refetchModeration,
  });
}
