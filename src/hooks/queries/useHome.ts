import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api';
import type { Schemas } from '../../services/apiTypes';

export function useHome(): UseQueryResult<Schemas['Home']> {
  return useQuery({
    queryKey: ['home'],
    queryFn: ({ signal }) => api.get('/home', { signal }),
  });
}
