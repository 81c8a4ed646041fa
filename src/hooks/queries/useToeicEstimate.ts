import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api';
import type { ApiResult } from '../../services/apiTypes';

export function useToeicEstimate(): UseQueryResult<
  ApiResult<'get', '/progress/toeic-estimate'>
> {
  return useQuery({
    queryKey: ['progress', 'toeic-estimate'],
    queryFn: ({ signal }) => api.get('/progress/toeic-estimate', { signal }),
    staleTime: 0,
  });
}
