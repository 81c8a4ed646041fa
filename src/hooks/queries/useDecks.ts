import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Schemas } from '../../services/apiTypes';
import { getServerNow } from '../../services/serverClock';
import { decksQuery } from '../../services/study/queries';
import { getParisDayEnd, isDueBefore } from '../../services/study/schedule';
import {
  getCurrentSchedules,
  schedulesQuery,
} from '../../services/study/scheduleCache';

export type DeckProgress = Schemas['Deck'] & {
  dueCount: number;
  reviewedCount: number;
};

export interface Decks {
  query: UseQueryResult<Schemas['Deck'][]>;
  decks: DeckProgress[];
  /** True during the first fetch, while the counts are unknown. */
  isLoading: boolean;
  refetch(): Promise<unknown>;
}

function addProgress(
  decks: readonly Schemas['Deck'][],
  dayEndMs: number,
): DeckProgress[] {
  const deckById = new Map(
    decks.map(deck => [deck.id, { ...deck, dueCount: 0, reviewedCount: 0 }]),
  );
  for (const schedule of getCurrentSchedules().values()) {
    const deck = deckById.get(schedule.deckId);
    if (deck) {
      deck.reviewedCount += 1;
      deck.dueCount += Number(isDueBefore(schedule, dayEndMs));
    }
  }
  return [...deckById.values()];
}

export function countDueCards(decks: readonly DeckProgress[]): number {
  return decks.reduce((sum, deck) => sum + deck.dueCount, 0);
}

/**
 * Returns every deck with the user's progress, unsent reviews included. It
 * neither fetches nor counts behind another screen, so it costs a rating nothing.
 */
export function useDecks(): Decks {
  const isFocused = useIsFocused();
  const query = useQuery(decksQuery);
  const schedules = useQuery({ ...schedulesQuery, enabled: isFocused });
  const dayEndMs = getParisDayEnd(getServerNow());
  const decks = useMemo(
    () => addProgress(query.data ?? [], dayEndMs),
    // Predictions change only while another screen has the focus, or when the schedules are fetched.
    // eslint-disable-next-line react-hooks/exhaustive-deps
    [query.data, dayEndMs, isFocused, schedules.dataUpdatedAt],
  );
  return {
    query,
    decks,
    isLoading: query.isLoading || schedules.isLoading,
    refetch: () => Promise.all([query.refetch(), schedules.refetch()]),
  };
}
