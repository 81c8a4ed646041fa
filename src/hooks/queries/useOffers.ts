import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';
import type { Schemas } from '../../services/apiTypes';
import { useIsOnline } from '../useIsOnline';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

/** An empty `query` or `city` matches every offer. */
export interface OfferFilter {
  query: string;
  city: string;
  contractType?: Schemas['ContractType'];
}

export function useOfferSearch(
  filter: OfferFilter,
): PagedQuery<Schemas['OfferPage']> {
  return usePagedQuery({
    queryKey: ['offers', 'search', filter],
    fetchPage: (cursor, signal) =>
      api.get('/offers', { query: { ...filter, cursor }, signal }),
    persist: filter.query === '',
    // Offline, another filter's results would stay on screen as if they matched.
    keepPrevious: useIsOnline(),
  });
}

export function useOffer(id: string): UseQueryResult<Schemas['Offer']> {
  return useQuery({
    queryKey: ['offers', 'detail', id],
    queryFn: ({ signal }) =>
      api.get('/offers/{id}', { params: { id }, signal }),
  });
}

export function useOwnOffers(): PagedQuery<Schemas['OwnOfferPage']> {
  return usePagedQuery({
    queryKey: ['offers', 'own'],
    fetchPage: (cursor, signal) =>
      api.get('/me/offers', { query: { cursor }, signal }),
  });
}

/** Replaces the offer `id`, or creates one without it. */
export function useSaveOffer(
  id?: string,
): UseMutationResult<Schemas['Offer'], Error, Schemas['OfferInput']> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body =>
      id
        ? api.put('/offers/{id}', { params: { id }, body })
        : api.post('/offers', { body }),
    onSuccess: offer => {
      queryClient.setQueryData(['offers', 'detail', offer.id], offer);
      queryClient.invalidateQueries({ queryKey: ['offers'] });
    },
  });
}

export function useCloseOffer(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: id => api.post('/offers/{id}/close', { params: { id } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['offers'] }),
  });
}
