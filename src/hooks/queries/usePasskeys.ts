import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';
import type { Schemas } from '../../services/apiTypes';
import { queryClient } from '../../services/queryClient';

const passkeysKey = ['passkeys'] as const;

export function usePasskeys(): UseQueryResult<Schemas['Passkey'][]> {
  return useQuery({
    queryKey: passkeysKey,
    queryFn: async ({ signal }) =>
      (await api.get('/me/passkeys', { signal })).items,
  });
}

export function useDeletePasskey(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: id => api.delete('/me/passkeys/{id}', { params: { id } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: passkeysKey }),
  });
}
