import { BookmarksScreen } from '../../screens/study/BookmarksScreen';
import { FlashcardsScreen } from '../../screens/study/FlashcardsScreen';
import { MistakesScreen } from '../../screens/study/MistakesScreen';
import { NoteScreen } from '../../screens/study/NoteScreen';
import { NoteSearchScreen } from '../../screens/study/NoteSearchScreen';
import { SubjectScreen } from '../../screens/study/SubjectScreen';
import { SubjectsScreen } from '../../screens/study/SubjectsScreen';
import type { StudyScope } from '../../services/study/loadStudyItems';
import type { ScreenMap } from '../types';

export type StudyParamList = {
  Subject: { subjectId: string };
  Note: { noteId: string };
  NoteSearch: undefined;
  Bookmarks: undefined;
  Flashcards: StudyScope | undefined;
  Mistakes: undefined;
};

export const StudyTab = SubjectsScreen;

export const studyScreens: ScreenMap<StudyParamList> = {
  Subject: { component: SubjectScreen, path: 'subjects/:subjectId' },
  Note: { component: NoteScreen, path: 'notes/:noteId' },
  NoteSearch: { component: NoteSearchScreen },
  Bookmarks: { component: BookmarksScreen, path: 'bookmarks' },
  Flashcards: { component: FlashcardsScreen, path: 'flashcards/:deckId?' },
  Mistakes: { component: MistakesScreen, path: 'mistakes' },
};
