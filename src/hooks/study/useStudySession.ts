import { useRef, useState } from 'react';
import { showSaveError } from '../../components/study/showSaveError';
import { getServerNow } from '../../services/serverClock';
import { recordReview, undoReview } from '../../services/study/reviews';
import type { Rating } from '../../services/study/schedule';
import {
  applyReview,
  createSession,
  type StudyItem,
  type StudySession,
} from '../../services/study/studySession';

/** Time on one card beyond this is a break, not revision. */
const MAX_CARD_DURATION_MS = 2 * 60 * 1000;

export interface StudySessionControls {
  session: StudySession;
  durationMs: number;
  rateCard(rating: Rating): void;
  undoRating(): void;
  restartWith(items: readonly StudyItem[]): void;
}

/** Runs a session over `initialItems`. It advances only once a rating or an undo is stored. */
export function useStudySession(
  initialItems: readonly StudyItem[],
): StudySessionControls {
  const [state, setState] = useState(() => createState(initialItems));
  const { session, durationMs, shownAtMs } = state;
  // A state changes once, so a second press before the next render does nothing.
  const changedState = useRef<typeof state>(undefined);

  async function changeSession(
    getNextSession: () => Promise<StudySession>,
  ): Promise<void> {
    if (changedState.current === state) {
      return;
    }
    changedState.current = state;
    try {
      const nextSession = await getNextSession();
      const nowMs = getServerNow();
      setState({
        session: nextSession,
        durationMs:
          durationMs + Math.min(nowMs - shownAtMs, MAX_CARD_DURATION_MS),
        shownAtMs: nowMs,
      });
    } catch (error) {
      changedState.current = undefined;
      showSaveError(error);
    }
  }

  return {
    session,
    durationMs,
    rateCard: rating =>
      changeSession(async () =>
        applyReview(
          session,
          await recordReview(session.queue[session.index], rating),
        ),
      ),
    undoRating: () => {
      const { last } = session;
      if (last) {
        changeSession(() => undoReview(last.review).then(() => last.session));
      }
    },
    restartWith: items => setState(createState(items)),
  };
}

function createState(items: readonly StudyItem[]): {
  session: StudySession;
  durationMs: number;
  shownAtMs: number;
} {
  return {
    session: createSession(items),
    durationMs: 0,
    shownAtMs: getServerNow(),
  };
}
