import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { showToast } from '../../components/ui';
import type { StoredFile } from '../../platform';
import { describeError } from '../../services/describeError';
import { downloadPdf, sharePdf, type PdfSource } from '../../services/pdfFiles';

/** A downloaded file's `uri` is only valid for a while, so its query is neither stored nor kept. */
export const PDF_QUERY_OPTIONS = {
  meta: { persist: false },
  gcTime: 0,
  staleTime: Infinity,
} as const;

/** Downloads a private PDF for `PdfPreview`. */
export function usePdfFile(source: PdfSource): UseQueryResult<StoredFile> {
  return useQuery({
    ...PDF_QUERY_OPTIONS,
    queryKey: ['pdfFiles', source],
    queryFn: ({ signal }) => downloadPdf(source, signal),
  });
}

/** Opens the share sheet for a downloaded PDF, and shows a failure as a toast. */
export function useSharePdf(): UseMutationResult<void, Error, StoredFile> {
  return useMutation({
    mutationFn: sharePdf,
    onError: error => showToast(describeError(error), { tone: 'danger' }),
  });
}
