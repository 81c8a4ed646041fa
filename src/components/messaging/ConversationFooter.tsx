import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Conversation } from '../../hooks/queries/useConversations';
import type { AppNavigation } from '../../navigation/types';
import { Notice } from '../ui';
import { MessageComposer } from './MessageComposer';

/** The composer, or the reason why the user cannot write. */
export function ConversationFooter({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation('housing');
  const navigation = useNavigation<AppNavigation>();
  switch (conversation.status) {
    case 'blocked':
      return (
        <Notice
          tone="neutral"
          message={t('errors.recipientBlocked')}
          actionLabel={t('conversation.manageBlocks')}
          onAction={() => navigation.navigate('BlockedUsers')}
        />
      );
    case 'unavailable':
      return (
        <Notice tone="neutral" message={t('errors.recipientUnavailable')} />
      );
    case 'open':
      return (
        <MessageComposer
          listingId={conversation.listing.id}
          participantId={conversation.participantId}
        />
      );
  }
}
