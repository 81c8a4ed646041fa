import type { Schemas } from '../../src/services/apiTypes';
import { createUser } from './fixtures';

export const CONVERSATION_ID = {
  listingId: 'listing-1',
  participantId: 'publisher-1',
};

export function createListing(
  overrides: Partial<Schemas['HousingListing']> = {},
): Schemas['HousingListing'] {
  return {
    id: CONVERSATION_ID.listingId,
    publisherId: CONVERSATION_ID.participantId,
    publisherName: 'Claire Vasseur',
    state: 'published',
    title: 'Studio près du métro',
    city: 'Lyon',
    rentEuros: 540,
    chargesEuros: 45,
    depositEuros: 495,
    surfaceM2: 21,
    isFurnished: true,
    energyClass: 'C',
    description: 'Studio calme sur cour.',
    photoUrls: [],
    rejectionReason: '',
    createdAt: '2027-01-08T09:00:00Z',
    publishedAt: '2027-01-09T09:00:00Z',
    ...overrides,
  };
}

export function createConversation(
  overrides: Partial<Schemas['Conversation']> = {},
): Schemas['Conversation'] {
  return {
    listing: { ...createListing(), isPublished: true },
    participantId: CONVERSATION_ID.participantId,
    participantName: 'Claire Vasseur',
    status: 'open',
    ...overrides,
  };
}

export function createReceivedMessage(
  overrides: Partial<Schemas['Message']> = {},
): Schemas['Message'] {
  return {
    id: 'message-1',
    listingId: CONVERSATION_ID.listingId,
    fromId: CONVERSATION_ID.participantId,
    toId: createUser().id,
    body: 'Visite jeudi',
    isRemoved: false,
    createdAt: '2027-01-11T08:00:00Z',
    ...overrides,
  };
}
