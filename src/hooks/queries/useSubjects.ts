import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../services/apiTypes';
import { subjectsQuery } from '../../services/study/queries';

/** Returns every subject, in display order. */
export function useSubjects(): UseQueryResult<Schemas['Subject'][]> {
  return useQuery(subjectsQuery);
}
