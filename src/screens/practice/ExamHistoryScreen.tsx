import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExamHistoryRow } from '../../components/practice/ExamHistoryRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  ListGroup,
  PagedList,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useExamHistory } from '../../hooks/queries/useProgress';
import type { ScreenProps } from '../../navigation/types';

export function ExamHistoryScreen({
  navigation,
  route: { params },
}: ScreenProps<'ExamHistory'>): ReactElement {
  const { t } = useTranslation('practice');
  const { query, items } = useExamHistory(params.exam);
  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          title={t('history.title')}
          subtitle={params.exam}
        />
      }
    >
      <QueryBoundary query={query}>
        <PagedList
          data={items}
          pagination={query}
          onRefresh={query.refetch}
          keyExtractor={item => item.id}
          renderItem={({ item }) => (
            <ListGroup>
              <ExamHistoryRow exam={item} />
            </ListGroup>
          )}
        />
      </QueryBoundary>
    </Screen>
  );
}
