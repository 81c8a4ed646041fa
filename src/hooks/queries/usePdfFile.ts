import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { showToast } from '../../components/ui';
import type { StoredFile } from '../../platform';
import { describeError } from '../../services/describeError';
import { sharePdf } from '../../services/pdfFiles';
import {
  downloadPrivateFile,
  type PrivateFileSource,
} from '../../services/privateFiles';

/** A downloaded file's `uri` is only valid for a while, so its query is neither stored nor kept. */
export const FILE_QUERY_OPTIONS = {
  meta: { persist: false },
  gcTime: 0,
  staleTime: Infinity,
} as const;

/** Downloads a private PDF for `PdfPreview`. */
export function usePdfFile(
  source: PrivateFileSource,
): UseQueryResult<StoredFile> {
  return useQuery({
    ...FILE_QUERY_OPTIONS,
    queryKey: ['pdfFiles', source],
    queryFn: ({ signal }) => downloadPrivateFile(source, signal),
  });
}

/** Opens the share sheet for a downloaded PDF, and shows a failure as a toast. */
export function useSharePdf(): UseMutationResult<void, Error, StoredFile> {
  return useMutation({
    mutationFn: sharePdf,
    onError: error => showToast(describeError(error), { tone: 'danger' }),
  });
}
