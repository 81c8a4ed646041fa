import { useEffect } from 'react';
import type { LocalCv } from '../../services/cv/cvContent';
import {
  cvListQuery,
  putCvFirst,
  readSavedCv,
} from '../../services/cv/localCvs';
import { queryClient } from '../../services/queryClient';
import { writeQueue } from '../../services/writeQueue';

function updateStoredCvs(change: (cvs: LocalCv[]) => LocalCv[]): void {
  const { queryKey } = cvListQuery;
  // A read that started before the write would bring the previous version back.
  queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, cvs => cvs && change(cvs));
}

function storeCv(cv: LocalCv): void {
  updateStoredCvs(cvs => putCvFirst(cvs, cv));
}

/** Keeps one refused save per edit session: the last, which contains the others. */
async function discardSupersededSaves(
  latestWriteId: string,
  editSessionId?: string,
): Promise<void> {
  for (const write of writeQueue.getState().failed) {
    if (
      editSessionId &&
      write.id !== latestWriteId &&
      readSavedCv(write)?.editSessionId === editSessionId
    ) {
      await writeQueue.discardFailed(write);
    }
  }
}

/** Keeps the cached CVs in step with the write queue, and loads them so that they can be edited offline. */
export function useCvSetup(): void {
  useEffect(() => {
    queryClient.prefetchQuery(cvListQuery);
    const subscriptions = [
      writeQueue.onSuccess('post', '/cvs', storeCv),
      writeQueue.onSuccess('put', '/cvs/{id}', storeCv),
      writeQueue.onSuccess('delete', '/cvs/{id}', (_result, { params }) =>
        updateStoredCvs(cvs => cvs.filter(({ id }) => id !== params.id)),
      ),
      writeQueue.onRefusal('put', '/cvs/{id}', (_error, write) =>
        discardSupersededSaves(write.id, write.body.editSessionId).catch(
          console.error,
        ),
      ),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, []);
}
