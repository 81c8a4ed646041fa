import type { Schemas } from '../../src/services/apiTypes';

const CONTRIBUTION = {
  upvotes: 3,
  hasVoted: false,
  reportCount: 0,
  state: 'visible',
  createdAt: '2027-01-11T07:00:00Z',
} as const;

export const forumSubjects: Schemas['Subject'][] = [
  {
    id: 'english',
    name: 'English',
    icon: 'languages',
    order: 0,
    noteCount: 0,
    deckCount: 0,
  },
  {
    id: 'law',
    name: 'Law',
    icon: 'scale',
    order: 1,
    noteCount: 0,
    deckCount: 0,
  },
];

export function createThread(
  overrides: Partial<Schemas['Thread']> = {},
): Schemas['Thread'] {
  return {
    ...CONTRIBUTION,
    id: 'thread-1',
    subjectId: 'english',
    subjectName: 'English',
    title: 'Timing in part seven',
    body: 'I always run out of time.',
    imageUrls: [],
    replyCount: 1,
    authorId: 'yanis',
    authorName: 'Yanis B.',
    ...overrides,
  };
}

export function createPost(
  overrides: Partial<Schemas['Post']> = {},
): Schemas['Post'] {
  return {
    ...CONTRIBUTION,
    id: 'post-1',
    threadId: 'thread-1',
    body: 'Read the questions first.',
    authorId: 'lena',
    authorName: 'Léna D.',
    ...overrides,
  };
}

export function createQueueItem(
  overrides: Partial<Schemas['ModerationQueueItem']> = {},
): Schemas['ModerationQueueItem'] {
  return {
    targetType: 'thread',
    targetId: 'thread-1',
    cause: 'hidden',
    title: 'Cheap certificates',
    context: 'English',
    body: 'Write to me in private.',
    imageUrls: [],
    author: { id: 'tom', name: 'Tom V.' },
    isAuthorSuspended: false,
    reportCount: 3,
    reasons: [
      { reason: 'fraud', count: 2 },
      { reason: 'Looks fake', count: 1 },
    ],
    comments: [],
    blockedTerms: [],
    queuedAt: CONTRIBUTION.createdAt,
    contentHash: 'hash-1',
    ...overrides,
  };
}
