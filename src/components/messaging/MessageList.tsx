import { useIsFocused } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { ConversationId } from '../../hooks/queries/useConversations';
import {
  markConversationRead,
  useMessages,
} from '../../hooks/queries/useMessages';
import { describeError } from '../../services/describeError';
import { spacing } from '../../theme';
import { getParisDay } from '../../utils/format';
import { ReportSheet } from '../moderation/ReportSheet';
import { QueryBoundary } from '../QueryBoundary';
import { EmptyState, Notice, PagedList, showToast, SkeletonList } from '../ui';
import { MessageBubble } from './MessageBubble';

/** A conversation's messages, newest at the bottom. Showing them marks them as read. */
export function MessageList({
  listingId,
  participantId,
}: ConversationId): ReactElement {
  const { t } = useTranslation('housing');
  const { query, messages } = useMessages({ listingId, participantId });
  const [reportedId, setReportedId] = useState<string | null>(null);
  const isFocused = useIsFocused();
  const unreadId = messages.find(
    message => message.fromId === participantId && !message.readAt,
  )?.id;

  useEffect(() => {
    if (isFocused && unreadId) {
      markConversationRead({ listingId, participantId }, unreadId).catch(
        error => showToast(describeError(error), { tone: 'danger' }),
      );
    }
  }, [isFocused, unreadId, listingId, participantId]);

  if (messages.length === 0) {
    return (
      <ScrollView
        contentContainerStyle={styles.empty}
        keyboardShouldPersistTaps="handled"
      >
        <QueryBoundary
          compact
          query={query}
          skeleton={<SkeletonList variant="text" />}
        >
          <EmptyState
            compact
            icon={MessageCircle}
            tint="tintJobs"
            title={t('conversation.emptyTitle')}
            message={t('conversation.emptyMessage')}
          />
          <Notice icon={ShieldCheck} message={t('safetyTip')} />
        </QueryBoundary>
      </ScrollView>
    );
  }
  return (
    <>
      <PagedList
        inverted
        gap={spacing.xs}
        data={messages}
        keyExtractor={message => message.id}
        renderItem={({ item, index }) => {
          const previous = messages[index + 1];
          return (
            <MessageBubble
              message={item}
              isOwn={item.fromId !== participantId}
              isFirstOfDay={
                previous
                  ? getParisDay(previous.createdAt) !==
                    getParisDay(item.createdAt)
                  : !query.hasNextPage
              }
              onReport={setReportedId}
            />
          );
        }}
        pagination={query}
      />
      <ReportSheet
        targetType="message"
        targetId={reportedId ?? ''}
        visible={reportedId !== null}
        onClose={() => setReportedId(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center' },
});
