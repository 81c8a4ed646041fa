import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';
import type { Schemas } from '../../services/apiTypes';

export function useCities(
  query: string,
  enabled: boolean,
): UseQueryResult<Schemas['CityList']> {
  return useQuery({
    queryKey: ['cities', query],
    queryFn: ({ signal }) => api.get('/cities', { query: { query }, signal }),
    enabled,
    placeholderData: keepPreviousData,
    meta: { persist: query === '' },
  });
}
