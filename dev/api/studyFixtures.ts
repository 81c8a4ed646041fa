import type { Schemas } from '../../src/services/apiTypes';
import { TestApi } from './TestApi';

export const subject: Schemas['Subject'] = {
  id: 'subject-1',
  name: 'Finance',
  icon: 'calculator',
  order: 1,
  noteCount: 1,
  deckCount: 1,
};

export const deck: Schemas['Deck'] = {
  id: 'deck-1',
  subjectId: subject.id,
  title: 'Vocabulary',
  cardCount: 2,
};

export const note: Schemas['Note'] = {
  id: 'note-1',
  subjectId: subject.id,
  subjectName: subject.name,
  kind: 'note',
  title: 'Net present value',
  bodyMarkdown: 'Chaque flux a une échéance.',
  readingMinutes: 6,
  progress: 0,
  updatedAt: '2027-01-08T09:00:00Z',
  deckId: deck.id,
};

export function createCards(count: number): Schemas['Card'][] {
  return Array.from({ length: count }, (_, index) => ({
    id: `card-${index}`,
    deckId: deck.id,
    front: `Front ${index}`,
    back: `Back ${index}`,
  }));
}

/** Returns an overdue schedule with interval 4 and ease 2.5. */
export function createSchedule(
  cardId: string,
  overrides: Partial<Schemas['CardSchedule']> = {},
): Schemas['CardSchedule'] {
  return {
    cardId,
    deckId: deck.id,
    ease: 2.5,
    intervalDays: 4,
    lapses: 0,
    dueAt: '2020-01-01T09:00:00.000Z',
    ...overrides,
  };
}

/** Returns an API with one subject, one note and one deck, which accepts every study write. */
export function createStudyApi(
  cards = createCards(2),
  schedules: Schemas['CardSchedule'][] = [],
): TestApi {
  return new TestApi()
    .on('get', '/subjects', { items: [subject] })
    .on('get', '/notes', { items: [note] })
    .on('get', '/notes/{id}', note)
    .on('get', '/bookmarks', { items: [] })
    .on('get', '/decks', { items: [{ ...deck, cardCount: cards.length }] })
    .on('get', '/decks/{id}/cards', { items: cards })
    .on('get', '/card-schedules', { items: schedules })
    .on('put', '/notes/{id}/bookmark', undefined)
    .on('put', '/notes/{id}/reading-position', undefined)
    .on('post', '/card-reviews', ({ body }) => createSchedule(body.cardId))
    .on('delete', '/card-reviews/{id}', undefined);
}
