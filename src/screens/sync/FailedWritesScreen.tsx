import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useTranslation } from 'react-i18next';
import { FailedWriteCard } from '../../components/sync/FailedWriteCard';
import {
  EmptyState,
  PagedList,
  Screen,
  ScreenHeader,
  Text,
} from '../../components/ui';
import { useWriteQueueState } from '../../hooks/usePendingWrites';
import type { ScreenProps } from '../../navigation/types';
import { timedAnswerQueue, writeQueue } from '../../services/writeQueue';
import { spacing } from '../../theme';

export function FailedWritesScreen({
  navigation,
}: ScreenProps<'FailedWrites'>) {
  const { t } = useTranslation('shell');
  const mainWrites = useWriteQueueState(writeQueue).failed;
  const timedWrites = useWriteQueueState(timedAnswerQueue).failed;
  const entries = [
    ...mainWrites.map(write => ({ write, queue: writeQueue })),
    ...timedWrites.map(write => ({ write, queue: timedAnswerQueue })),
  ];

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          largeTitle={t('sync.failedScreenTitle')}
        />
      }
    >
      {entries.length === 0 ? (
        <EmptyState
          icon={CloudCheck}
          tint="tintCv"
          title={t('sync.failedEmptyTitle')}
          message={t('sync.failedEmptyMessage')}
        />
      ) : (
        <PagedList
          data={entries}
          gap={spacing.sm}
          keyExtractor={({ write }) => write.id}
          renderItem={({ item }) => <FailedWriteCard {...item} />}
          ListHeaderComponent={
            <Text color="textSecondary">{t('sync.failedIntro')}</Text>
          }
        />
      )}
    </Screen>
  );
}
