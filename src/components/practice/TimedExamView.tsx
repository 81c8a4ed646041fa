import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuestionCursor } from '../../hooks/practice/useQuestionCursor';
import { useAttemptAnswers } from '../../hooks/queries/useAttempt';
import { useDraft } from '../../hooks/useDraft';
import type { Schemas } from '../../services/apiTypes';
import {
  enqueueAnswer,
  findResumeIndex,
} from '../../services/practice/answers';
import type { Attempt } from '../../services/practice/attemptCache';
import { sizes } from '../../theme';
import {
  Button,
  confirm,
  IconButton,
  Row,
  Screen,
  ScreenHeader,
  Stack,
} from '../ui';
import { Countdown } from './Countdown';
import { ExamSheet } from './ExamSheet';
import { PreviousButton } from './PreviousButton';
import { QuestionBody } from './QuestionBody';
import { showSaveFailure } from './showSaveFailure';
import { UnsentAnswersNotice } from './UnsentAnswersNotice';
import { usePartNames } from './usePartNames';

/** What the device remembers of the one running exam. */
interface ExamDraft {
  attemptId: string;
  index?: number;
  heardUrls: string[];
}

function useExamDraft(
  attemptId: string,
): [ExamDraft, (changes: Partial<ExamDraft>) => void] {
  const emptyDraft: ExamDraft = { attemptId, heardUrls: [] };
  const { value, setValue } = useDraft('practice/exam', emptyDraft);
  const draft = value.attemptId === attemptId ? value : emptyDraft;
  return [draft, changes => setValue({ ...draft, ...changes })];
}

export function TimedExamView({ attempt }: { attempt: Attempt }): ReactElement {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  const { getPartLabel } = usePartNames();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [draft, updateDraft] = useExamDraft(attempt.id);
  const { questions, endsAt = attempt.startedAt } = attempt;
  const answers = useAttemptAnswers(attempt);
  const cursor = useQuestionCursor(
    questions,
    draft.index ?? findResumeIndex(questions, answers),
  );
  const { index, question, isLast } = cursor;
  const { audioUrl = '' } = question;
  const { chosenIndex, isFlagged = false } = answers[question.id] ?? {};

  usePreventRemove(true, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('exam.leaveTitle'),
      message: t('exam.leaveMessage'),
      confirmLabel: t('exam.leave'),
      cancelLabel: t('exam.stay'),
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  function goTo(nextIndex: number): void {
    updateDraft({ index: nextIndex });
    cursor.goTo(nextIndex);
  }

  function saveAnswer(changes: Schemas['AttemptAnswerInput']): void {
    enqueueAnswer(attempt, question, {
      chosenIndex,
      isFlagged,
      ...changes,
    }).catch(showSaveFailure);
  }

  function setIsHeard(isHeard: boolean): void {
    const otherUrls = draft.heardUrls.filter(url => url !== audioUrl);
    updateDraft({ heardUrls: isHeard ? [...otherUrls, audioUrl] : otherUrls });
  }

  return (
    <Screen
      background="flat"
      scrollRef={cursor.scrollRef}
      header={
        <ScreenHeader
          onClose={navigation.goBack}
          right={
            <IconButton
              icon={LayoutGrid}
              label={t('grid.open')}
              onPress={() => setIsSheetOpen(true)}
            />
          }
        >
          <Countdown endsAt={endsAt} />
        </ScreenHeader>
      }
      footer={
        <>
          <UnsentAnswersNotice />
          <Row>
            <PreviousButton index={index} onSelect={goTo} />
            <IconButton
              icon={Bookmark}
              size={sizes.button}
              label={t(isFlagged ? 'exam.unflag' : 'exam.flag')}
              color={isFlagged ? 'warning' : 'textPrimary'}
              fill={isFlagged ? 'warning' : undefined}
              onPress={() => saveAnswer({ isFlagged: !isFlagged })}
            />
            <Stack flex={1}>
              <Button
                label={t(isLast ? 'exam.checkAnswers' : 'question.next')}
                onPress={() =>
                  isLast ? setIsSheetOpen(true) : goTo(index + 1)
                }
              />
            </Stack>
          </Row>
        </>
      }
    >
      <QuestionBody
        question={question}
        heading={`${t('grid.cell', { number: index + 1 })} · ${getPartLabel(question.part)}`}
        chosenIndex={chosenIndex}
        isRevealed={false}
        clip={{
          autoPlay: cursor.hasAdvanced,
          nextUrl: cursor.nextAudioUrl,
          singleHearing: {
            isUsed: draft.heardUrls.includes(audioUrl),
            setIsUsed: setIsHeard,
          },
        }}
        onChoose={optionIndex => saveAnswer({ chosenIndex: optionIndex })}
      />
      <ExamSheet
        attempt={attempt}
        endsAt={endsAt}
        answers={answers}
        currentIndex={index}
        visible={isSheetOpen}
        onSelect={goTo}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
