import {
  useQuery,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';
import type { Schemas } from '../../services/apiTypes';
import { queryClient } from '../../services/queryClient';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { findCachedListing } from './useHousing';

export type Conversation = Schemas['Conversation'];

export type ConversationId = { listingId: string; participantId: string };

export const INBOX_KEY = ['conversations', 'inbox'];

export function useInbox(): PagedQuery<Schemas['InboxPage']> {
  return usePagedQuery({
    queryKey: INBOX_KEY,
    fetchPage: (cursor, signal) =>
      api.get('/conversations', { query: { cursor }, signal }),
  });
}

export function hasConversationId(
  conversation: Conversation,
  id: ConversationId,
): boolean {
  return (
    conversation.listing.id === id.listingId &&
    conversation.participantId === id.participantId
  );
}

/** Derives a conversation from the cached inbox or listing, so that a user can write offline. */
function findCachedConversation(id: ConversationId): Conversation | undefined {
  const entry = queryClient
    .getQueryData<InfiniteData<Schemas['InboxPage']>>(INBOX_KEY)
    ?.pages.flatMap(page => page.items)
    .find(({ conversation }) => hasConversationId(conversation, id));
  const listing = findCachedListing(id.listingId);
  if (entry || listing?.publisherId !== id.participantId) {
    return entry?.conversation;
  }
  return {
    listing: {
      ...listing,
      photoUrl: listing.photoUrls[0],
      isPublished: listing.state === 'published',
    },
    participantId: listing.publisherId,
    participantName: listing.publisherName,
    status: 'open',
  };
}

export function useConversation(
  id: ConversationId,
): UseQueryResult<Conversation> {
  return useQuery<Conversation>({
    queryKey: ['conversations', id.listingId, id.participantId, 'summary'],
    queryFn: ({ signal }) =>
      api.get('/conversations/{listingId}/{participantId}', {
        params: id,
        signal,
      }),
    placeholderData: () => findCachedConversation(id),
  });
}
