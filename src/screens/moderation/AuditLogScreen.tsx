import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuditEntryCard } from '../../components/moderation/AuditEntryCard';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  EmptyState,
  PagedList,
  Screen,
  ScreenHeader,
  SkeletonList,
} from '../../components/ui';
import { useAuditLog } from '../../hooks/queries/useModeration';
import type { ScreenProps } from '../../navigation/types';

export function AuditLogScreen({
  navigation,
}: ScreenProps<'AuditLog'>): ReactElement {
  const { t } = useTranslation('moderation');
  const { query, items } = useAuditLog();
  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          largeTitle={t('audit.title')}
        />
      }
    >
      <QueryBoundary query={query} skeleton={<SkeletonList variant="cards" />}>
        <PagedList
          data={items}
          keyExtractor={entry => entry.id}
          renderItem={({ item }) => <AuditEntryCard entry={item} />}
          pagination={query}
          onRefresh={query.refetch}
          ListEmptyComponent={
            <EmptyState
              icon={ScrollText}
              tint="tintStudy"
              title={t('audit.emptyTitle')}
              message={t('audit.emptyMessage')}
            />
          }
        />
      </QueryBoundary>
    </Screen>
  );
}
