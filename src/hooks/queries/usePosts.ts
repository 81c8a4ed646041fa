import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../../services/api';
import type { Schemas } from '../../services/apiTypes';
import { cacheNewPost, threadKeys } from '../../services/forum/cache';
import { queryClient } from '../../services/queryClient';
import { writeQueue } from '../../services/writeQueue';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export function usePosts(threadId: string): PagedQuery<Schemas['PostPage']> {
  // A sent reply replaces its pending card without waiting for the refetch.
  useEffect(
    () => writeQueue.onSuccess('post', '/threads/{id}/posts', cacheNewPost),
    [],
  );
  return usePagedQuery({
    queryKey: threadKeys.getPosts(threadId),
    fetchPage: (cursor, signal) =>
      api.get('/threads/{id}/posts', {
        params: { id: threadId },
        query: { cursor },
        signal,
      }),
  });
}

function refetchThread({ threadId }: Schemas['Post']): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: threadKeys.getThread(threadId),
  });
}

export function useUpdatePost(
  id: string,
): UseMutationResult<Schemas['Post'], Error, string> {
  return useMutation({
    mutationFn: body =>
      api.put('/posts/{id}', { params: { id }, body: { body } }),
    onSuccess: refetchThread,
  });
}

export async function deletePost(post: Schemas['Post']): Promise<void> {
  await api.delete('/posts/{id}', { params: { id: post.id } });
  await refetchThread(post);
}
