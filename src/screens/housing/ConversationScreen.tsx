import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingRow } from '../../components/housing/ListingRow';
import { ListingUnavailable } from '../../components/housing/ListingUnavailable';
import { ConversationFooter } from '../../components/messaging/ConversationFooter';
import { MessageList } from '../../components/messaging/MessageList';
import { useBlockUser } from '../../components/moderation/useBlockUser';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  IconButton,
  ListGroup,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useConversation } from '../../hooks/queries/useConversations';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/apiError';
import { spacing } from '../../theme';

export function ConversationScreen({
  navigation,
  route,
}: ScreenProps<'Conversation'>): ReactElement {
  const { t } = useTranslation(['housing', 'common']);
  const { listingId, participantId } = route.params;
  const query = useConversation({ listingId, participantId });
  const blockUser = useBlockUser();
  const isUnavailable = hasErrorCode(query.error, 'notFound');
  const conversation = isUnavailable ? undefined : query.data;
  const name = conversation?.participantName;

  return (
    <Screen
      scroll={false}
      gap={spacing.xs}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          title={conversation && (name ?? t('common:deletedUser'))}
          right={
            name !== undefined &&
            conversation?.status !== 'blocked' && (
              <IconButton
                icon={Ban}
                label={t('conversation.block', { name })}
                onPress={() => blockUser({ id: participantId, name })}
              />
            )
          }
        />
      }
      footer={
        conversation && <ConversationFooter conversation={conversation} />
      }
    >
      {isUnavailable ? (
        <ListingUnavailable />
      ) : (
        <QueryBoundary query={query}>
          {({ listing }) => (
            <>
              <ListGroup>
                <ListingRow
                  listing={listing}
                  photoUrl={listing.photoUrl}
                  isUnavailable={
                    !listing.isPublished &&
                    listing.publisherId === participantId
                  }
                />
              </ListGroup>
              <MessageList
                listingId={listingId}
                participantId={participantId}
              />
            </>
          )}
        </QueryBoundary>
      )}
    </Screen>
  );
}
