import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { getPlatform } from '../../services/currentPlatform';
import type { Attempt } from '../../services/practice/attemptCache';
import {
  downloadSet,
  getMediaLocation,
  listDownloads,
  removeDownload,
  type SetDownload,
} from '../../services/practice/downloads';
import { queryClient } from '../../services/queryClient';
import { useUserStorage } from '../useCurrentUser';

const DOWNLOADS_KEY = 'practiceDownloads';
const DEVICE_QUERY_OPTIONS = {
  networkMode: 'always',
  meta: { persist: false },
} as const;

function invalidateDownloads(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [DOWNLOADS_KEY] });
}

export function useSetDownloads(): UseQueryResult<SetDownload[]> {
  const storage = useUserStorage();
  return useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: [DOWNLOADS_KEY, 'list'],
    queryFn: () => listDownloads(storage),
  });
}

/** Returns the address of the downloaded copy of `url`: `null` without one, and `undefined` until that is known. */
export function useDownloadedUri(
  url: string | undefined,
): string | null | undefined {
  return useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: [DOWNLOADS_KEY, 'file', url],
    queryFn: url
      ? async () =>
          (await getPlatform().files.getFile(getMediaLocation(url)))?.uri ??
          null
      : skipToken,
  }).data;
}

export function useDownloadSet(attempt: Attempt): {
  mutation: UseMutationResult<void, Error, void>;
  progress: number;
} {
  const storage = useUserStorage();
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    mutationFn: () => downloadSet(storage, attempt, setProgress),
    onMutate: () => setProgress(0),
    onSettled: invalidateDownloads,
  });
  return { mutation, progress };
}

export function useRemoveDownload(): UseMutationResult<
  void,
  Error,
  SetDownload
> {
  const storage = useUserStorage();
  return useMutation({
    mutationFn: download => removeDownload(storage, download),
    onSettled: invalidateDownloads,
  });
}
