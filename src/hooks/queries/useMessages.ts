import { useEffect, useMemo } from 'react';
import { api } from '../../services/api';
import type { Schemas } from '../../services/apiTypes';
import { updateCachedPages } from '../../services/pagedCache';
import { writeQueue } from '../../services/writeQueue';
import { createUuid } from '../../utils/uuid';
import { useCurrentUser } from '../useCurrentUser';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { usePendingWrites } from '../usePendingWrites';
import {
  hasConversationId,
  INBOX_KEY,
  type ConversationId,
} from './useConversations';

export type Message = Schemas['Message'] & { isPending?: boolean };

function getMessagesKey(id: ConversationId): unknown[] {
  return ['conversations', id.listingId, id.participantId, 'messages'];
}

/** Keeps a sent message on screen between the queue's success and the next fetch. */
function storeSentMessage(sent: Message): void {
  updateCachedPages<Message>(
    getMessagesKey({ listingId: sent.listingId, participantId: sent.toId }),
    (messages, pageIndex) =>
      pageIndex > 0 || messages.some(({ id }) => id === sent.id)
        ? messages
        : [sent, ...messages],
  );
}

/** Returns a conversation's messages, newest first, starting with the unsent ones. */
export function useMessages(id: ConversationId): {
  query: PagedQuery<Schemas['MessagePage']>['query'];
  messages: Message[];
} {
  const { listingId, participantId } = id;
  const userId = useCurrentUser().id;
  const writes = usePendingWrites('post', '/messages');
  const { query, items } = usePagedQuery({
    queryKey: getMessagesKey(id),
    fetchPage: (cursor, signal) =>
      api.get('/conversations/{listingId}/{participantId}/messages', {
        params: id,
        query: { cursor },
        signal,
      }),
  });
  useEffect(
    () => writeQueue.onSuccess('post', '/messages', storeSentMessage),
    [],
  );

  const messages = useMemo(() => {
    const unsentMessages = writes
      .filter(
        ({ body }) =>
          body.listingId === listingId &&
          body.toId === participantId &&
          !items.some(item => item.id === body.id),
      )
      .map<Message>(write => ({
        id: write.body.id ?? write.id,
        listingId,
        fromId: userId,
        toId: participantId,
        body: write.body.body,
        createdAt: write.createdAt,
        isRemoved: false,
        isPending: true,
      }));
    return [...unsentMessages.reverse(), ...items];
  }, [writes, items, listingId, participantId, userId]);
  return { query, messages };
}

export async function sendMessage(
  id: ConversationId,
  body: string,
): Promise<void> {
  await writeQueue.enqueue({
    kind: 'message',
    method: 'post',
    path: '/messages',
    body: {
      id: createUuid(),
      listingId: id.listingId,
      toId: id.participantId,
      body,
    },
    invalidates: [['conversations']],
    summary: body,
  });
}

/** Marks the received messages up to `lastMessageId` as read. */
export async function markConversationRead(
  id: ConversationId,
  lastMessageId: string,
): Promise<void> {
  await writeQueue.enqueue({
    kind: 'change',
    method: 'post',
    path: '/messages/{id}/read',
    params: { id: lastMessageId },
    coalesceKey: `read/${id.listingId}/${id.participantId}`,
    invalidates: [['conversations'], ['home']],
  });
  updateCachedPages<Schemas['InboxEntry']>(INBOX_KEY, entries =>
    entries.map(entry =>
      hasConversationId(entry.conversation, id)
        ? { ...entry, unreadCount: 0 }
        : entry,
    ),
  );
}
