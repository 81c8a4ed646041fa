import { useState } from 'react';
import type { Schemas } from '../../services/apiTypes';
import {
  DEFAULT_SET_SIZE,
  EXAM_FORMATS,
  type Exam,
  type Part,
} from '../../services/practice/exams';
import { useCurrentUser } from '../useCurrentUser';
import { useDraft } from '../useDraft';

interface StoredChoice {
  exam?: Exam;
  parts: Record<Exam, Part>;
  setSize: number;
}

export interface PracticeChoice {
  request: Schemas['AttemptRequest'];
  part: Part;
  setExam(exam: Exam): void;
  setPart(part: Part): void;
  setMode(mode: Schemas['AttemptMode']): void;
  setQuestionCount(questionCount: number): void;
}

const INITIAL_CHOICE: StoredChoice = {
  parts: { TOEIC: '5', CFA: 'ethics' },
  setSize: DEFAULT_SET_SIZE,
};

/** Holds the picker's selection. The exam, the parts and the set size survive a restart. */
export function usePracticeChoice(): PracticeChoice {
  const { targetExam } = useCurrentUser();
  const { value: stored, setValue } = useDraft(
    'practice/choice',
    INITIAL_CHOICE,
  );
  const [mode, setMode] = useState<Schemas['AttemptMode']>('practice');
  const [examSize, setExamSize] = useState<number>();
  const exam = stored.exam ?? (targetExam === 'CFA' ? 'CFA' : 'TOEIC');
  const part = stored.parts[exam];
  const formats = EXAM_FORMATS[exam];
  const format =
    formats.find(({ questionCount }) => questionCount === examSize) ??
    formats[0];
  return {
    request:
      mode === 'timed'
        ? { exam, mode, questionCount: format.questionCount }
        : { exam, mode, part, questionCount: stored.setSize },
    part,
    setMode,
    setExam: nextExam => setValue({ ...stored, exam: nextExam }),
    setPart: nextPart =>
      setValue({ ...stored, parts: { ...stored.parts, [exam]: nextPart } }),
    setQuestionCount: count =>
      mode === 'timed'
        ? setExamSize(count)
        : setValue({ ...stored, setSize: count }),
  };
}
