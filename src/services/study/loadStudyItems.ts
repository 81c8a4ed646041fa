import {
  onlineManager,
  type FetchQueryOptions,
  type QueryKey,
} from '@tanstack/react-query';
import { createOfflineError, hasErrorCode } from '../apiError';
import { queryClient } from '../queryClient';
import { getServerNow } from '../serverClock';
import { createCardsQuery, decksQuery } from './queries';
import { filterDueToday } from './schedule';
import { getCurrentSchedules, schedulesQuery } from './scheduleCache';
import { selectStudyItems, type StudyItem } from './studySession';

/** How long a slow connection may delay a session whose cards are cached. */
const REFRESH_TIMEOUT_MS = 600;

/** One deck, or else the due cards of one subject, or else all due cards. */
export interface StudyScope {
  deckId?: string;
  subjectId?: string;
}

/** Refreshes a stale query, and returns its cached data if that is slow, fails or is impossible. */
async function fetchOrReadCache<Data, Key extends QueryKey>(
  options: FetchQueryOptions<Data, Error, Data, Key>,
): Promise<Data> {
  const cached = queryClient.getQueryData<Data>(options.queryKey);
  if (!onlineManager.isOnline()) {
    return cached ?? Promise.reject(createOfflineError());
  }
  const refresh = queryClient.fetchQuery(options);
  if (cached === undefined) {
    return refresh;
  }
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<Data>(resolve => {
    timer = setTimeout(() => resolve(cached), REFRESH_TIMEOUT_MS);
  });
  const refreshOrCached = refresh.catch(error =>
    hasErrorCode(error, 'notFound') ? Promise.reject(error) : cached,
  );
  return Promise.race([refreshOrCached, timeout]).finally(() =>
    clearTimeout(timer),
  );
}

async function loadDeckItems(deckId: string): Promise<StudyItem[]> {
  const [cards] = await Promise.all([
    fetchOrReadCache(createCardsQuery(deckId)),
    fetchOrReadCache(schedulesQuery),
  ]);
  const schedules = getCurrentSchedules();
  return cards.map(card => ({
    card,
    schedule: schedules.get(card.id) ?? null,
  }));
}

/** Skips the decks that cannot be loaded, and rejects only when that leaves no card. */
async function loadDueItems(subjectId?: string): Promise<StudyItem[]> {
  const [decks] = await Promise.all([
    subjectId ? fetchOrReadCache(decksQuery) : undefined,
    fetchOrReadCache(schedulesQuery),
  ]);
  const due = filterDueToday(getCurrentSchedules().values(), getServerNow());
  const dueByCardId = new Map(due.map(schedule => [schedule.cardId, schedule]));
  const deckIds = [...new Set(due.map(({ deckId }) => deckId))].filter(
    id =>
      !decks ||
      decks.some(deck => deck.id === id && deck.subjectId === subjectId),
  );
  const results = await Promise.allSettled(
    deckIds.map(id => fetchOrReadCache(createCardsQuery(id))),
  );
  const items = results
    .flatMap(result => (result.status === 'fulfilled' ? result.value : []))
    .map(card => ({ card, schedule: dueByCardId.get(card.id) ?? null }))
    .filter(item => item.schedule);
  const failure = results.find(result => result.status === 'rejected');
  if (failure && items.length === 0) {
    throw failure.reason;
  }
  return items;
}

/** Returns the cards of a new study session, in order. */
export async function loadStudyItems({
  deckId,
  subjectId,
}: StudyScope): Promise<StudyItem[]> {
  const items = await (deckId
    ? loadDeckItems(deckId)
    : loadDueItems(subjectId));
  return selectStudyItems(items, getServerNow());
}
