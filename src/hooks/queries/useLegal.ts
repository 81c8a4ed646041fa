import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLanguage } from '../../i18n';
import { api } from '../../services/api';
import type { Schemas } from '../../services/apiTypes';

export function useLegalDocument(
  document: Schemas['LegalDocumentName'],
): UseQueryResult<Schemas['LegalDocument']> {
  const language = useLanguage();
  return useQuery({
    queryKey: ['legal', document, language],
    queryFn: ({ signal }) =>
      api.get('/legal/{document}', {
        params: { document },
        query: { language },
        signal,
      }),
  });
}

export function useOperator(): UseQueryResult<Schemas['Operator']> {
  return useQuery({
    queryKey: ['operator'],
    queryFn: ({ signal }) => api.get('/operator', { signal }),
  });
}
