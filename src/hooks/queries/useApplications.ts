import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';
import type { Schemas } from '../../services/apiTypes';
import { flushCvSaves } from '../../services/cv/cvWrites';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

type Application = Schemas['Application'];

export function useApplications(): PagedQuery<Schemas['ApplicationPage']> {
  return usePagedQuery({
    queryKey: ['applications', 'own'],
    fetchPage: (cursor, signal) =>
      api.get('/applications', { query: { cursor }, signal }),
  });
}

export function useApplicants(
  offerId: string,
  status?: Schemas['ApplicationStatus'],
): PagedQuery<Schemas['ApplicationPage']> {
  return usePagedQuery({
    queryKey: ['applications', 'offer', offerId, { status }],
    fetchPage: (cursor, signal) =>
      api.get('/offers/{id}/applications', {
        params: { id: offerId },
        query: { status, cursor },
        signal,
      }),
  });
}

/** For the offer's owner, reading an application marks it viewed. */
export function useApplication(id: string): UseQueryResult<Application> {
  return useQuery({
    queryKey: ['applications', 'detail', id],
    queryFn: ({ signal }) =>
      api.get('/applications/{id}', { params: { id }, signal }),
  });
}

function useApplicationMutation<Input>(
  mutationFn: (input: Input) => Promise<Application>,
): UseMutationResult<Application, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: application => {
      queryClient.setQueryData(
        ['applications', 'detail', application.id],
        application,
      );
    },
    // A refusal such as `offerClosed` also means that the cached state is out of date.
    onSettled: () => {
      for (const root of ['applications', 'offers', 'home']) {
        queryClient.invalidateQueries({ queryKey: [root] });
      }
    },
  });
}

/** Sends the CV's unsent saves first, so that the frozen PDF is the one that the user sees. */
export function useApply(): UseMutationResult<
  Application,
  Error,
  Schemas['ApplicationInput']
> {
  return useApplicationMutation(async body => {
    await flushCvSaves(body.cvId);
    return api.post('/applications', { body });
  });
}

export function useWithdrawApplication(): UseMutationResult<
  Application,
  Error,
  string
> {
  return useApplicationMutation(id =>
    api.post('/applications/{id}/withdraw', { params: { id } }),
  );
}

export function useSetApplicationStatus(
  id: string,
): UseMutationResult<
  Application,
  Error,
  Schemas['ApplicationUpdate']['status']
> {
  return useApplicationMutation(status =>
    api.patch('/applications/{id}', { params: { id }, body: { status } }),
  );
}
