import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InboxRow } from '../../components/messaging/InboxRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  EmptyState,
  PagedList,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useInbox } from '../../hooks/queries/useConversations';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function InboxScreen({
  navigation,
}: ScreenProps<'Inbox'>): ReactElement {
  const { t } = useTranslation('housing');
  const { query, items } = useInbox();
  const audience =
    useCurrentUser().role === 'recruiter' ? 'recruiter' : 'student';

  function openListings(): void {
    if (audience === 'recruiter') {
      navigation.navigate('HousingForm');
    } else {
      navigation.popTo('Tabs', {
        screen: 'Jobs',
        params: { segment: 'housing' },
      });
    }
  }

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          largeTitle={t(`inbox.title.${audience}`)}
        />
      }
    >
      <QueryBoundary query={query}>
        <PagedList
          gap={spacing.xs}
          data={items}
          keyExtractor={({ conversation }) =>
            `${conversation.listing.id}/${conversation.participantId}`
          }
          renderItem={({ item }) => <InboxRow entry={item} />}
          pagination={query}
          onRefresh={query.refetch}
          ListEmptyComponent={
            <EmptyState
              icon={Mail}
              tint="tintJobs"
              title={t('inbox.emptyTitle')}
              message={t(`inbox.emptyMessage.${audience}`)}
              actionLabel={t(
                audience === 'recruiter' ? 'own.create' : 'browse',
              )}
              onAction={openListings}
            />
          }
        />
      </QueryBoundary>
    </Screen>
  );
}
