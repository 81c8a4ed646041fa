import { CardFormScreen } from '../../screens/editor/CardFormScreen';
import { DeckCardsScreen } from '../../screens/editor/DeckCardsScreen';
import { DeckFormScreen } from '../../screens/editor/DeckFormScreen';
import { EditorConsoleScreen } from '../../screens/editor/EditorConsoleScreen';
import { ImportScreen } from '../../screens/editor/ImportScreen';
import { NoteFormScreen } from '../../screens/editor/NoteFormScreen';
import { QuestionFormScreen } from '../../screens/editor/QuestionFormScreen';
import { QuestionListScreen } from '../../screens/editor/QuestionListScreen';
import { SubjectContentScreen } from '../../screens/editor/SubjectContentScreen';
import { SubjectFormScreen } from '../../screens/editor/SubjectFormScreen';
import { SubjectListScreen } from '../../screens/editor/SubjectListScreen';
import type { Schemas } from '../../services/apiTypes';
import type { ScreenMap } from '../types';

export type EditorParamList = {
  EditorConsole: undefined;
  EditorQuestions: undefined;
  EditorQuestionForm: { questionId?: string; part?: string } | undefined;
  EditorSubjects: undefined;
  EditorSubject: { subjectId: string };
  EditorSubjectForm: { subject?: Schemas['Subject'] } | undefined;
  EditorNoteForm: { subjectId: string; noteId?: string };
  EditorDeck: { deckId: string };
  EditorDeckForm: { subjectId: string; deck?: Schemas['Deck'] };
  EditorCardForm: { deckId: string; card?: Schemas['EditorCard'] };
  EditorImport: { deckId?: string } | undefined;
};

export const editorScreens: ScreenMap<EditorParamList> = {
  EditorConsole: { component: EditorConsoleScreen },
  EditorQuestions: { component: QuestionListScreen },
  EditorQuestionForm: { component: QuestionFormScreen },
  EditorSubjects: { component: SubjectListScreen },
  EditorSubject: { component: SubjectContentScreen },
  EditorSubjectForm: { component: SubjectFormScreen },
  EditorNoteForm: { component: NoteFormScreen },
  EditorDeck: { component: DeckCardsScreen },
  EditorDeckForm: { component: DeckFormScreen },
  EditorCardForm: { component: CardFormScreen },
  EditorImport: { component: ImportScreen },
};
