import { queryOptions } from '@tanstack/react-query';
import { api } from '../api';
import { ApiError } from '../apiError';
import {
  filterWrites,
  type FailedWrite,
  type QueuedWrite,
  type WriteQueueState,
} from '../writeQueue';
import { getCvContent, type CvContent, type LocalCv } from './cvContent';

export const cvListQuery = queryOptions({
  queryKey: ['cvs'],
  queryFn: async ({ signal }) => (await api.get('/cvs', { signal })).items,
});

/** Content that the server refused, usually because another device changed or deleted the CV. */
export interface CvConflict {
  cvId: string;
  content: CvContent;
  error: ApiError;
  writes: FailedWrite[];
}

/** Returns the CV that a queued creation or update stores, or `undefined` for another write. */
export function readSavedCv(write: QueuedWrite): LocalCv | undefined {
  const [creation] = filterWrites([write], 'post', '/cvs');
  const [update] = filterWrites([write], 'put', '/cvs/{id}');
  const id = creation?.body.id ?? update?.params.id;
  const body = (creation ?? update)?.body;
  if (!id) {
    return undefined;
  }
  return {
    ...getCvContent(body),
    id,
    version: update?.body.baseVersion ?? 1,
    editSessionId: body.editSessionId,
    updatedAt: write.createdAt,
  };
}

export function putCvFirst<Cv extends { id: string }>(cvs: Cv[], cv: Cv): Cv[] {
  return [cv, ...cvs.filter(({ id }) => id !== cv.id)];
}

export function applyPendingWrites(
  storedCvs: LocalCv[],
  pending: readonly QueuedWrite[],
): LocalCv[] {
  const deletedIds = filterWrites(pending, 'delete', '/cvs/{id}').map(
    write => write.params.id,
  );
  return pending
    .flatMap(write => readSavedCv(write) ?? [])
    .reduce(putCvFirst, storedCvs)
    .filter(({ id }) => !deletedIds.includes(id));
}

/** Returns one conflict per CV, with its latest refused content, once none of its saves is still unsent. */
export function findConflicts({
  pending,
  failed,
}: WriteQueueState): CvConflict[] {
  const conflicts = new Map<string, CvConflict>();
  for (const write of failed) {
    const cv = readSavedCv(write);
    if (cv && !pending.some(unsent => readSavedCv(unsent)?.id === cv.id)) {
      const writes = [...(conflicts.get(cv.id)?.writes ?? []), write];
      const { status, problem } = write.failure;
      const error = new ApiError(status, problem);
      // A photo that the server has since deleted would block every way of keeping the text.
      const isPhotoRefused = error.fieldErrors.some(
        ({ field }) => field === 'photoUrl',
      );
      const content = getCvContent(
        isPhotoRefused ? { ...cv, photoUrl: undefined } : cv,
      );
      conflicts.set(cv.id, { cvId: cv.id, content, error, writes });
    }
  }
  return [...conflicts.values()];
}
