import { skipToken, useQuery } from '@tanstack/react-query';
import { createDownloadQuery } from '../../services/study/downloads';
import { getStoredImageUris } from '../../services/study/noteImages';

/** Returns the file address of each image that was downloaded with the subject, by URL. */
export function useStoredImageUris(
  subjectId: string,
): Record<string, string> | undefined {
  const { data: download } = useQuery(createDownloadQuery(subjectId));
  return useQuery({
    queryKey: ['noteImages', subjectId, download?.downloadedAtMs],
    queryFn: download?.imageUrls.length
      ? () => getStoredImageUris(subjectId, download.imageUrls)
      : skipToken,
    networkMode: 'always',
    meta: { persist: false },
  }).data;
}
