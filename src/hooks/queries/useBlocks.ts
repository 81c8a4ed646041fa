import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '../../services/api';
import type { Schemas } from '../../services/apiTypes';
import { queryClient } from '../../services/queryClient';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export function useBlockedUsers(): PagedQuery<Schemas['RestrictedUserPage']> {
  return usePagedQuery({
    queryKey: ['blocks'],
    fetchPage: (cursor, signal) =>
      api.get('/blocks', { query: { cursor }, signal }),
  });
}

export function useUnblockUser(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: id => api.delete('/blocks/{id}', { params: { id } }),
    // A block filters the data of several features.
    onSuccess: () => {
      queryClient.invalidateQueries();
    },
  });
}
