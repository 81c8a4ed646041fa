import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import type { LocalCv } from '../../services/cv/cvContent';
import {
  applyPendingWrites,
  cvListQuery,
  findConflicts,
  type CvConflict,
} from '../../services/cv/localCvs';
import { writeQueue } from '../../services/writeQueue';
import { useWriteQueueState } from '../usePendingWrites';

/** Returns the user's CVs, last edited first, with the unsent writes applied. */
export function useCvs(): UseQueryResult<LocalCv[]> {
  const { pending } = useWriteQueueState(writeQueue);
  const select = useCallback(
    (cvs: LocalCv[]) => applyPendingWrites(cvs, pending),
    [pending],
  );
  return useQuery({ ...cvListQuery, select });
}

export function useCvConflicts(): CvConflict[] {
  const state = useWriteQueueState(writeQueue);
  return useMemo(() => findConflicts(state), [state]);
}
