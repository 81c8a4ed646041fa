import {
  onlineManager,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { api } from '../../services/api';
import type { Schemas } from '../../services/apiTypes';
import { cacheThread, threadKeys } from '../../services/forum/cache';
import { enqueueThread } from '../../services/forum/writes';
import { queryClient } from '../../services/queryClient';
import { createUuid } from '../../utils/uuid';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export interface ThreadFilters {
  query?: string;
  subjectId?: string;
  sort: Schemas['ThreadSort'];
}

export function useThreads(
  filters: ThreadFilters,
): PagedQuery<Schemas['ThreadPage']> {
  return usePagedQuery({
    queryKey: [...threadKeys.lists, filters],
    fetchPage: (cursor, signal) =>
      api.get('/threads', { query: { ...filters, cursor }, signal }),
    persist: !filters.query,
    // Offline, the previous list would pass for the result of the new search.
    keepPrevious: Boolean(filters.query) && onlineManager.isOnline(),
  });
}

export function useThread(id: string): UseQueryResult<Schemas['Thread']> {
  return useQuery({
    queryKey: threadKeys.getThread(id),
    queryFn: ({ signal }) =>
      api.get('/threads/{id}', { params: { id }, signal }),
  });
}

/** Resolves to the new thread, or to `null` if the phone is offline and the write was queued. */
export function useCreateThread(): UseMutationResult<
  Schemas['Thread'] | null,
  Error,
  Schemas['ThreadInput']
> {
  const lastAttempt = useRef({ json: '', idempotencyKey: '' });
  return useMutation({
    mutationFn: async body => {
      if (!onlineManager.isOnline()) {
        await enqueueThread(body);
        return null;
      }
      // Sending the same input again after a timeout must not create a second thread.
      const json = JSON.stringify(body);
      if (lastAttempt.current.json !== json) {
        lastAttempt.current = { json, idempotencyKey: createUuid() };
      }
      const thread = await api.post('/threads', {
        body,
        idempotencyKey: lastAttempt.current.idempotencyKey,
      });
      cacheThread(thread);
      return thread;
    },
  });
}

export function useUpdateThread(
  id: string,
): UseMutationResult<Schemas['Thread'], Error, Schemas['ThreadInput']> {
  return useMutation({
    mutationFn: body => api.put('/threads/{id}', { params: { id }, body }),
    onSuccess: cacheThread,
  });
}

export async function deleteThread(id: string): Promise<void> {
  await api.delete('/threads/{id}', { params: { id } });
  await queryClient.invalidateQueries({ queryKey: threadKeys.lists });
}

/** Without `postId`, the thread has no accepted answer any more. */
export async function setAcceptedPost(
  id: string,
  postId: string | undefined,
): Promise<void> {
  cacheThread(
    await api.put('/threads/{id}/accepted-post', {
      params: { id },
      body: { postId },
    }),
  );
}
