import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExamHistory } from '../../hooks/queries/useProgress';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { AppNavigation } from '../../navigation/types';
import type { Exam } from '../../services/practice/exams';
import { QueryBoundary } from '../QueryBoundary';
import { ListGroup, SectionHeader, SkeletonList } from '../ui';
import { ExamHistoryRow } from './ExamHistoryRow';

const RECENT_EXAM_COUNT = 3;

export function RecentExams({ exam }: { exam: Exam }): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const navigation = useNavigation<AppNavigation>();
  const { query, items } = useExamHistory(exam);
  useRefetchOnFocus(query);
  return (
    <>
      <SectionHeader
        title={t('history.title')}
        actionLabel={t('common:actions.seeAll')}
        onAction={
          items.length > RECENT_EXAM_COUNT
            ? () => navigation.navigate('ExamHistory', { exam })
            : undefined
        }
      />
      <QueryBoundary
        compact
        query={query}
        skeleton={<SkeletonList count={1} />}
      >
        <ListGroup>
          {items.slice(0, RECENT_EXAM_COUNT).map(item => (
            <ExamHistoryRow key={item.id} exam={item} />
          ))}
        </ListGroup>
      </QueryBoundary>
    </>
  );
}
