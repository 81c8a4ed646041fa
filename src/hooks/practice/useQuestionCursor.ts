import { useRef, useState, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import type { Question } from '../../services/practice/attemptCache';

export interface QuestionCursor {
  index: number;
  question: Question;
  isLast: boolean;
  /** Whether the user came from the previous question, in which case its clip starts by itself. */
  hasAdvanced: boolean;
  /** The first clip after the current one. */
  nextAudioUrl: string | undefined;
  scrollRef: RefObject<ScrollView | null>;
  goTo(index: number): void;
}

export function useQuestionCursor(
  questions: Question[],
  initialIndex: number,
): QuestionCursor {
  const [position, setPosition] = useState({
    index: initialIndex,
    hasAdvanced: false,
  });
  const scrollRef = useRef<ScrollView>(null);
  const index = Math.min(position.index, questions.length - 1);
  const question = questions[index];

  function goTo(nextIndex: number): void {
    const hasSamePassage =
      question.passage && question.passage === questions[nextIndex].passage;
    if (!hasSamePassage) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
    setPosition({ index: nextIndex, hasAdvanced: nextIndex === index + 1 });
  }

  return {
    index,
    question,
    isLast: index === questions.length - 1,
    hasAdvanced: position.hasAdvanced,
    nextAudioUrl: questions
      .slice(index + 1)
      .find(({ audioUrl }) => audioUrl && audioUrl !== question.audioUrl)
      ?.audioUrl,
    scrollRef,
    goTo,
  };
}
