import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuestionCursor } from '../../hooks/practice/useQuestionCursor';
import { useAttemptAnswers } from '../../hooks/queries/useAttempt';
import { useFreeAllowance } from '../../hooks/queries/usePracticeOverview';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { AppNavigation } from '../../navigation/types';
import {
  countAnswered,
  enqueueAnswer,
  enqueueSetSubmission,
  findResumeIndex,
} from '../../services/practice/answers';
import type { Attempt } from '../../services/practice/attemptCache';
import { hasAudio } from '../../services/practice/downloads';
import { BottomSheet, Button, IconButton, Screen } from '../ui';
import { FeedbackPanel } from './FeedbackPanel';
import { ProgressHeader } from './ProgressHeader';
import { QuestionBody } from './QuestionBody';
import { SetAudioRow } from './SetAudioRow';
import { showSaveFailure } from './showSaveFailure';
import { usePartNames } from './usePartNames';

/** A practice set in progress. It never waits for the network. */
export function PracticeSetView({
  attempt,
}: {
  attempt: Attempt;
}): ReactElement {
  const { t } = useTranslation('practice');
  const navigation = useNavigation<AppNavigation>();
  const { getPartHeading } = usePartNames();
  const isOnline = useIsOnline();
  const allowance = useFreeAllowance();
  const [isDownloadOpen, setIsDownloadOpen] = useState(false);
  const { questions } = attempt;
  const answers = useAttemptAnswers(attempt);
  const cursor = useQuestionCursor(
    questions,
    findResumeIndex(questions, answers),
  );
  const { index, question, isLast, scrollRef } = cursor;
  const chosenIndex = answers[question.id]?.chosenIndex;
  const isRevealed = chosenIndex !== undefined;
  const hasMoreInGroup =
    Boolean(question.groupId) &&
    questions[index + 1]?.groupId === question.groupId;
  const endsWithTranscript = Boolean(question.transcript) && !hasMoreInGroup;
  const stemOffset = useRef(0);

  // The feedback panel would otherwise cover the options.
  useEffect(() => {
    if (isRevealed && endsWithTranscript) {
      scrollRef.current?.scrollTo({ y: stemOffset.current });
    } else if (isRevealed) {
      scrollRef.current?.scrollToEnd();
    }
  }, [isRevealed, endsWithTranscript, scrollRef]);

  function chooseOption(optionIndex: number): void {
    if (!isOnline && allowance?.remainingQuestionCount === 0) {
      navigation.navigate('DailyLimit', { mode: 'practice' });
    } else {
      enqueueAnswer(attempt, question, { chosenIndex: optionIndex }).catch(
        showSaveFailure,
      );
    }
  }

  function advance(): void {
    if (isLast) {
      enqueueSetSubmission(attempt.id).catch(showSaveFailure);
    } else {
      cursor.goTo(index + 1);
    }
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ProgressHeader
          index={index}
          total={questions.length}
          completedCount={countAnswered(answers)}
          onClose={navigation.goBack}
          right={
            hasAudio(attempt) && (
              <IconButton
                icon={Download}
                label={t('downloads.title')}
                onPress={() => setIsDownloadOpen(true)}
              />
            )
          }
        />
      }
      footerVariant="panel"
      footer={
        isRevealed && (
          <>
            <FeedbackPanel question={question} chosenIndex={chosenIndex} />
            <Button
              label={t(isLast ? 'question.seeResult' : 'question.next')}
              onPress={advance}
            />
          </>
        )
      }
    >
      <QuestionBody
        question={question}
        heading={getPartHeading(question.part)}
        chosenIndex={chosenIndex}
        isRevealed={isRevealed}
        hasMoreInGroup={hasMoreInGroup}
        clip={{ autoPlay: cursor.hasAdvanced, nextUrl: cursor.nextAudioUrl }}
        onChoose={chooseOption}
        onStemLayout={event =>
          (stemOffset.current = event.nativeEvent.layout.y)
        }
      />
      <BottomSheet
        visible={isDownloadOpen}
        title={t('downloads.title')}
        subtitle={t('downloads.subtitle')}
        onClose={() => setIsDownloadOpen(false)}
      >
        <SetAudioRow attempt={attempt} />
      </BottomSheet>
    </Screen>
  );
}
