import { randomInt } from 'node:crypto';

import type { Accounts } from './accounts';
import type { ApiClient } from './apiClient';
import {
  CARDS,
  NOTE_BODY,
  NOTE_TITLE,
  SHEET_TITLE,
  type CardText,
} from './studyContent';

const DAY_MS = 86_400_000;

export function createCards(count: number): CardText[] {
  return Array.from({ length: count }, (_, index) => ({
    front: `Front ${index}`,
    back: `Back ${index}`,
  }));
}

/** Publishes a new subject with a note, its sheet and a deck titled "Vocabulaire". */
export async function createSubject(
  accounts: Accounts,
  { cards = CARDS, noteBody = NOTE_BODY } = {},
) {
  const { api } = await accounts.signIn('editor');
  const createItem = async (path: string, body: object): Promise<string> =>
    (await api.post(path, body)).id;
  // Tests share one catalogue, so the name and the title are unique.
  const suffix = randomInt(1000, 10_000);
  const name = `Finance ${suffix}`;
  const noteTitle = `${NOTE_TITLE} ${suffix}`;
  const subjectId = await createItem('/subjects', {
    name,
    icon: 'chartCandlestick',
  });
  const deckId = await createItem('/decks', {
    subjectId,
    title: 'Vocabulaire',
  });
  const sheetId = await createItem('/notes', {
    subjectId,
    kind: 'sheet',
    title: SHEET_TITLE,
    bodyMarkdown: 'Retiens le projet dont la VAN est la plus forte.',
  });
  await createItem('/notes', {
    subjectId,
    kind: 'note',
    title: noteTitle,
    bodyMarkdown: noteBody,
    sheetId,
    deckId,
  });
  const cardIds: string[] = [];
  for (const card of cards) {
    cardIds.push(await createItem(`/decks/${deckId}/cards`, card));
  }
  return { name, noteTitle, cardIds };
}

/** Gives each card interval 4 and ease 2.5, and makes it overdue. */
export async function reachIntervalFour(
  api: ApiClient,
  cardIds: string[],
): Promise<void> {
  for (const cardId of cardIds) {
    for (const [index, rating] of ['hard', 'good', 'hard'].entries()) {
      const reviewedAt = new Date(Date.now() - (7 - index) * DAY_MS);
      await api.post('/card-reviews', { cardId, rating, reviewedAt });
    }
  }
}

/** Misses a TOEIC Part 5 question, adds it to "My mistakes" and returns it. */
export async function addMistake(api: ApiClient) {
  const {
    id,
    questions: [question],
  } = await api.post('/attempts', {
    exam: 'TOEIC',
    mode: 'practice',
    part: '5',
    questionCount: 10,
  });
  await api.put(`/attempts/${id}/answers/${question.id}`, {
    chosenIndex: (question.correctIndex + 1) % 4,
    answeredAt: new Date(),
  });
  await api.post('/mistake-cards', { questionId: question.id });
  return question;
}
