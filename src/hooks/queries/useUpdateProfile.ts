import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '../../services/api';
import type { Schemas } from '../../services/apiTypes';
import { queryClient } from '../../services/queryClient';
import { currentUserKey, setCurrentUser } from '../../services/session';

export function useUpdateProfile(): UseMutationResult<
  Schemas['User'],
  Error,
  Schemas['ProfileUpdate']
> {
  return useMutation({
    mutationFn: body => api.patch('/me', { body }),
    onSuccess: async user => {
      await queryClient.cancelQueries({ queryKey: currentUserKey });
      setCurrentUser(user);
    },
  });
}
