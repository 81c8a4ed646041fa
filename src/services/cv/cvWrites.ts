import { createUuid } from '../../utils/uuid';
import { ApiError } from '../apiError';
import { queryClient } from '../queryClient';
import { writeQueue, type WriteOptions } from '../writeQueue';
import {
  getCvContent,
  MAX_CV_COUNT,
  MAX_ITEM_COUNT,
  type CvContent,
  type LocalCv,
} from './cvContent';
import {
  applyPendingWrites,
  cvListQuery,
  findConflicts,
  type CvConflict,
} from './localCvs';

/** The API's 256 KB, less the fields that accompany the content. */
const MAX_CONTENT_BYTE_COUNT = 255_000;

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs `operation` after the previous ones, so that it reads what they stored. */
function runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation, operation);
  lastOperation = result;
  return result;
}

function getLocalCvs(): LocalCv[] {
  return applyPendingWrites(
    queryClient.getQueryData(cvListQuery.queryKey) ?? [],
    writeQueue.getState().pending,
  );
}

function getWriteOptions(cv: CvContent): WriteOptions {
  return { kind: 'cv', summary: cv.title, invalidates: [cvListQuery.queryKey] };
}

function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '.').length;
}

/** Refuses at once what the server would refuse later. */
function checkLimits(content: CvContent): void {
  if (content.sections.some(({ items }) => items.length > MAX_ITEM_COUNT)) {
    throw new ApiError(422, {
      code: 'cvSectionFull',
      parameters: { max: MAX_ITEM_COUNT },
    });
  }
  if (countUtf8Bytes(JSON.stringify(content)) > MAX_CONTENT_BYTE_COUNT) {
    throw new ApiError(413, { code: 'cvTooLarge' });
  }
}

async function enqueueUpdate(base: LocalCv, content: CvContent): Promise<void> {
  const { id, version, editSessionId = createUuid() } = base;
  checkLimits(content);
  await writeQueue.enqueue({
    ...getWriteOptions(content),
    method: 'put',
    path: '/cvs/{id}',
    params: { id },
    body: { ...getCvContent(content), baseVersion: version, editSessionId },
    coalesceKey: `cv/${id}/${editSessionId}`,
  });
}

/** Queues a new CV and returns its ID. */
export function createCv(content: CvContent): Promise<string> {
  return runInOrder(async () => {
    if (getLocalCvs().length >= MAX_CV_COUNT) {
      throw new ApiError(422, {
        code: 'cvLimitReached',
        parameters: { max: MAX_CV_COUNT },
      });
    }
    const id = createUuid();
    await writeQueue.enqueue({
      ...getWriteOptions(content),
      method: 'post',
      path: '/cvs',
      body: { ...getCvContent(content), id, editSessionId: createUuid() },
    });
    return id;
  });
}

/** Queues `content` as an edit of `base`. The server refuses it if another device has saved since `base`. */
export function saveCv(base: LocalCv, content: CvContent): Promise<void> {
  return runInOrder(() => enqueueUpdate(base, content));
}

/** Queues `change`, applied to the latest content that this phone knows. */
export function updateCv(
  cvId: string,
  change: (cv: CvContent) => CvContent,
): Promise<void> {
  return runInOrder(async () => {
    const cv = getLocalCvs().find(({ id }) => id === cvId);
    if (!cv) {
      throw new ApiError(404, { code: 'notFound' });
    }
    await enqueueUpdate(cv, change(cv));
  });
}

export async function deleteCv(cv: LocalCv): Promise<void> {
  await runInOrder(() =>
    writeQueue.enqueue({
      ...getWriteOptions(cv),
      method: 'delete',
      path: '/cvs/{id}',
      params: { id: cv.id },
    }),
  );
  const conflict = findConflict(cv.id);
  if (conflict) {
    await discardConflict(conflict);
  }
}

function findConflict(cvId: string): CvConflict | undefined {
  return findConflicts(writeQueue.getState()).find(
    conflict => conflict.cvId === cvId,
  );
}

export async function discardConflict({ writes }: CvConflict): Promise<void> {
  await Promise.all(writes.map(write => writeQueue.discardFailed(write)));
}

/** Resolves once the server holds this phone's version of the CV. Rejects offline and on a conflict. */
export async function flushCvSaves(cvId: string): Promise<void> {
  await runInOrder(async () => {});
  await writeQueue.flush();
  if (findConflict(cvId)) {
    throw new ApiError(409, { code: 'cvConflict' });
  }
}
