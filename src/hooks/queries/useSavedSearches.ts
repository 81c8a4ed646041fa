import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { showToast } from '../../components/ui';
import { api } from '../../services/api';
import type { Schemas } from '../../services/apiTypes';
import { describeError } from '../../services/describeError';
import type { OfferFilter } from './useOffers';

type SavedSearch = Schemas['SavedSearch'];

const QUERY_KEY = ['savedSearches'];

export function useSavedSearches(): UseQueryResult<Schemas['SavedSearchList']> {
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ signal }) => api.get('/saved-searches', { signal }),
  });
}

function useSavedSearchMutation<Input>(
  mutationFn: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
    onError: error =>
      showToast(describeError(error, 'jobs'), { tone: 'danger' }),
  });
}

export function useSaveSearch(): UseMutationResult<
  unknown,
  Error,
  OfferFilter
> {
  return useSavedSearchMutation(body => api.post('/saved-searches', { body }));
}

export function useToggleSearchAlerts(): UseMutationResult<
  unknown,
  Error,
  SavedSearch
> {
  return useSavedSearchMutation(({ id, hasAlerts }) =>
    api.patch('/saved-searches/{id}', {
      params: { id },
      body: { hasAlerts: !hasAlerts },
    }),
  );
}

export function useDeleteSavedSearch(): UseMutationResult<
  unknown,
  Error,
  SavedSearch
> {
  return useSavedSearchMutation(({ id }) =>
    api.delete('/saved-searches/{id}', { params: { id } }),
  );
}
