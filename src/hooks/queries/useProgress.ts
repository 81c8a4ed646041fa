import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api';
import type { ApiResult, Schemas } from '../../services/apiTypes';
import type { Exam } from '../../services/practice/exams';
import { queryClient } from '../../services/queryClient';
import { writeQueue } from '../../services/writeQueue';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export type Progress = Schemas['PracticeProgress'];

export function useProgress(exam: Exam): UseQueryResult<Progress> {
  return useQuery({
    queryKey: ['practice', 'progress', exam],
    queryFn: ({ signal }) => api.get('/progress', { query: { exam }, signal }),
  });
}

export function useExamHistory(
  exam: Exam,
): PagedQuery<ApiResult<'get', '/attempts'>> {
  return usePagedQuery({
    queryKey: ['practice', 'history', exam],
    fetchPage: (cursor, signal) =>
      api.get('/attempts', { query: { exam, cursor }, signal }),
  });
}

export async function saveScoreTarget(
  target: Schemas['ScoreTarget'],
): Promise<void> {
  const queryKey = ['practice', 'progress', target.exam];
  await writeQueue.enqueue({
    kind: 'change',
    method: 'put',
    path: '/progress/target',
    body: target,
    coalesceKey: `scoreTarget/${target.exam}`,
    invalidates: [queryKey],
  });
  queryClient.setQueryData<Progress>(
    queryKey,
    progress => progress && { ...progress, targetScore: target.score },
  );
}
