import { TemporaryScreen } from '../TemporaryScreen';
import type { ScreenMap } from '../types';

export type StudyParamList = {
  Bookmarks: undefined;
  Note: { noteId: string };
  Flashcards: { deckId?: string } | undefined;
};

export const StudyTab = TemporaryScreen;

export const studyScreens: ScreenMap<StudyParamList> = {
  Bookmarks: { component: TemporaryScreen, path: 'bookmarks' },
  Note: { component: TemporaryScreen, path: 'notes/:noteId' },
  Flashcards: { component: TemporaryScreen, path: 'flashcards/:deckId?' },
};
