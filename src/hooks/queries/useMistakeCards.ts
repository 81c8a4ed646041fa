import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../services/apiTypes';
import { queryClient } from '../../services/queryClient';
import { createCardsQuery, decksQuery } from '../../services/study/queries';
import {
  schedulesQuery,
  setPredictedSchedule,
} from '../../services/study/scheduleCache';
import { writeQueue } from '../../services/writeQueue';
import { usePendingWrites } from '../usePendingWrites';

type Card = Schemas['Card'];

export function isMistakesDeck(deck: Schemas['Deck']): boolean {
  return !deck.subjectId;
}

/** Returns the cards of "My mistakes". `query` is that of the decks until the user has this deck. */
export function useMistakeCards(): {
  query: UseQueryResult<unknown>;
  cards: Card[];
} {
  const decks = useQuery(decksQuery);
  const deckId = decks.data?.find(isMistakesDeck)?.id ?? '';
  const cards = useQuery({
    ...createCardsQuery(deckId),
    enabled: deckId !== '',
  });
  return { query: deckId ? cards : decks, cards: cards.data ?? [] };
}

/** Reports whether a question is in "My mistakes", or queued to enter it. */
export function useIsInMistakes(questionId: string): boolean {
  const { cards } = useMistakeCards();
  const writes = usePendingWrites('post', '/mistake-cards');
  return (
    writes.some(({ body }) => body.questionId === questionId) ||
    cards.some(card => card.sourceQuestionId === questionId)
  );
}

export async function addMistakeCard(questionId: string): Promise<void> {
  await writeQueue.enqueue({
    kind: 'card',
    method: 'post',
    path: '/mistake-cards',
    body: { questionId },
    invalidates: [decksQuery.queryKey, ['cards']],
  });
}

function updateMistakeCards(
  deckId: string,
  update: (cards: Card[]) => Card[],
): void {
  const cards = queryClient.setQueryData(
    createCardsQuery(deckId).queryKey,
    (cachedCards = []) => update(cachedCards),
  );
  queryClient.setQueryData(
    decksQuery.queryKey,
    decks =>
      decks && [
        ...decks.filter(deck => deck.id !== deckId),
        { id: deckId, title: '', cardCount: cards?.length ?? 0 },
      ],
  );
}

/** Stores a card that the server has created, so that it can be studied offline. */
export function cacheMistakeCard(card: Card): void {
  updateMistakeCards(card.deckId, cards => [
    ...cards.filter(({ id }) => id !== card.id),
    card,
  ]);
}

export async function removeMistakeCard(card: Card): Promise<void> {
  await writeQueue.enqueue({
    kind: 'card',
    method: 'delete',
    path: '/mistake-cards/{id}',
    params: { id: card.id },
    invalidates: [
      decksQuery.queryKey,
      createCardsQuery(card.deckId).queryKey,
      schedulesQuery.queryKey,
    ],
    summary: card.front,
  });
  setPredictedSchedule({ cardId: card.id, schedule: null });
  updateMistakeCards(card.deckId, cards =>
    cards.filter(({ id }) => id !== card.id),
  );
}
