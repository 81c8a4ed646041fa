import Ban from 'lucide-react-native/icons/ban';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionSheet } from '../../components/moderation/DecisionSheet';
import { QueueCard } from '../../components/moderation/QueueCard';
import { QueueFilters } from '../../components/moderation/QueueFilters';
import { SuspensionSheet } from '../../components/moderation/SuspensionSheet';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  ActionSheet,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  ScreenHeader,
  SkeletonList,
} from '../../components/ui';
import { useModerationQueue } from '../../hooks/queries/useModeration';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/apiTypes';

type QueueItem = Schemas['ModerationQueueItem'];
type SheetName = 'tools' | 'decision' | 'suspension';

export function ModerationQueueScreen({
  navigation,
}: ScreenProps<'ModerationQueue'>): ReactElement {
  const { t } = useTranslation('moderation');
  const [category, setCategory] = useState<Schemas['ModerationCategory']>();
  const { query, items, firstPage } = useModerationQueue(category);
  const [selectedItem, setSelectedItem] = useState<QueueItem>();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = () => setSheetName(null);

  function openSheet(name: SheetName, item: QueueItem): void {
    setSelectedItem(item);
    setSheetName(name);
  }

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          largeTitle={t('queue.title')}
          right={
            <IconButton
              variant="primary"
              icon={ShieldCheck}
              label={t('queue.tools')}
              onPress={() => setSheetName('tools')}
            />
          }
        />
      }
    >
      <QueueFilters
        counts={firstPage?.counts}
        value={category}
        onChange={setCategory}
      />
      <QueryBoundary query={query} skeleton={<SkeletonList variant="cards" />}>
        <PagedList
          data={items}
          keyExtractor={item => `${item.targetType}/${item.targetId}`}
          renderItem={({ item }) => (
            <QueueCard
              item={item}
              onRefuse={() => openSheet('decision', item)}
              onSuspend={() => openSheet('suspension', item)}
            />
          )}
          pagination={query}
          onRefresh={query.refetch}
          ListEmptyComponent={
            <EmptyState
              icon={ShieldCheck}
              tint="tintCv"
              title={t('queue.emptyTitle')}
              message={t('queue.emptyMessage')}
            />
          }
        />
      </QueryBoundary>
      <ActionSheet
        visible={sheetName === 'tools'}
        onClose={closeSheet}
        title={t('queue.tools')}
        actions={[
          {
            label: t('audit.menu'),
            icon: ScrollText,
            onPress: () => navigation.navigate('AuditLog'),
          },
          {
            label: t('terms.menu'),
            icon: Ban,
            onPress: () => navigation.navigate('BlockedTerms'),
          },
          {
            label: t('suspended.menu'),
            icon: UserX,
            onPress: () => navigation.navigate('SuspendedUsers'),
          },
        ]}
      />
      {selectedItem && (
        <DecisionSheet
          key={`decision/${selectedItem.targetId}`}
          targetType={selectedItem.targetType}
          targetId={selectedItem.targetId}
          decision={selectedItem.cause === 'pending' ? 'reject' : 'remove'}
          itemTitle={selectedItem.title}
          visible={sheetName === 'decision'}
          onClose={closeSheet}
        />
      )}
      {selectedItem?.author && (
        <SuspensionSheet
          key={`suspension/${selectedItem.author.id}`}
          user={selectedItem.author}
          visible={sheetName === 'suspension'}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
