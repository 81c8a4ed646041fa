import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';
import type { Schemas } from '../../services/apiTypes';
import { invalidateContent } from '../../services/editor/contentCache';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { FORM_QUERY_OPTIONS } from './useEditorContent';

export interface QuestionFilters {
  query?: string;
  exam?: Schemas['Exam'];
  part?: string;
  state?: Schemas['QuestionItemState'];
}

interface StatusChange {
  status: Schemas['QuestionStatus'];
  /** `all` is every item that matches `filters`, loaded or not. */
  selection: string[] | 'all';
  filters: QuestionFilters;
}

type StatusCounts = Omit<Schemas['QuestionStatusResult'], 'hasMore'>;

export function useQuestionItems(
  filters: QuestionFilters,
): PagedQuery<Schemas['QuestionItemPage']> {
  return usePagedQuery({
    queryKey: ['editor', 'questions', filters],
    fetchPage: (cursor, signal) =>
      api.get('/questions', { query: { ...filters, cursor }, signal }),
    persist: false,
    keepPrevious: true,
  });
}

export function useEditedQuestion(
  id: string | undefined,
): UseQueryResult<Schemas['QuestionItem']> {
  return useQuery({
    ...FORM_QUERY_OPTIONS,
    queryKey: ['editorForm', 'question', id],
    queryFn: () => api.get('/questions/{id}', { params: { id: id ?? '' } }),
    enabled: id !== undefined,
  });
}

async function changeStatus({
  status,
  selection,
  filters,
}: StatusChange): Promise<StatusCounts> {
  const counts = { changedQuestionCount: 0, awaitingAudioQuestionCount: 0 };
  let result: Schemas['QuestionStatusResult'];
  do {
    result = await api.post('/question-status-changes', {
      query: filters,
      body: {
        status,
        questionIds: selection === 'all' ? undefined : selection,
      },
    });
    counts.changedQuestionCount += result.changedQuestionCount;
    counts.awaitingAudioQuestionCount += result.awaitingAudioQuestionCount;
  } while (result.hasMore);
  return counts;
}

export function useChangeQuestionStatus(): UseMutationResult<
  StatusCounts,
  Error,
  StatusChange
> {
  return useMutation({
    mutationFn: changeStatus,
    onSettled: invalidateContent,
  });
}
