import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';
import type { Schemas } from '../../services/apiTypes';

const QUERY_KEY = ['recruiterRequest'];

export function useRecruiterRequest(): UseQueryResult<
  Schemas['OwnRecruiterRequest']
> {
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ signal }) => api.get('/me/recruiter-request', { signal }),
    // A cached "no request" can predate the request, and would leave the offer form without its company.
    refetchOnMount: 'always',
  });
}

export function useSendRecruiterRequest(): UseMutationResult<
  Schemas['RecruiterRequest'],
  Error,
  Schemas['RecruiterRequestInput']
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body => api.post('/recruiter-requests', { body }),
    onSuccess: request => {
      queryClient.setQueryData(QUERY_KEY, { request });
    },
  });
}
