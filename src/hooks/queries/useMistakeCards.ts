import { skipToken, useQuery } from '@tanstack/react-query';
import type { Schemas } from '../../services/apiTypes';
import { queryClient } from '../../services/queryClient';
import { createCardsQuery, decksQuery } from '../../services/study/queries';
import { schedulesQuery } from '../../services/study/scheduleCache';
import { writeQueue } from '../../services/writeQueue';
import { usePendingWrites } from '../usePendingWrites';

type Card = Schemas['Card'];

export function isMistakesDeck(deck: Schemas['Deck']): boolean {
  return !deck.subjectId;
}

/** Reports whether a question is in "My mistakes", or queued to enter it. */
export function useIsInMistakes(questionId: string): boolean {
  const deck = useQuery(decksQuery).data?.find(isMistakesDeck);
  const cardsQuery = createCardsQuery(deck?.id ?? '');
  const { data: cards } = useQuery({
    ...cardsQuery,
    queryFn: deck ? cardsQuery.queryFn : skipToken,
  });
  const writes = usePendingWrites('post', '/mistake-cards');
  return (
    writes.some(({ body }) => body.questionId === questionId) ||
    Boolean(cards?.some(card => card.sourceQuestionId === questionId))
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
  updateMistakeCards(card.deckId, cards =>
    cards.filter(({ id }) => id !== card.id),
  );
}
