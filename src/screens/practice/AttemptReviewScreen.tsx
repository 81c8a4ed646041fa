import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttemptBoundary } from '../../components/practice/AttemptBoundary';
import { FeedbackPanel } from '../../components/practice/FeedbackPanel';
import { PreviousButton } from '../../components/practice/PreviousButton';
import { ProgressHeader } from '../../components/practice/ProgressHeader';
import { QuestionBody } from '../../components/practice/QuestionBody';
import { QuestionGrid } from '../../components/practice/QuestionGrid';
import { usePartNames } from '../../components/practice/usePartNames';
import {
  BottomSheet,
  Button,
  IconButton,
  Row,
  Screen,
  Stack,
} from '../../components/ui';
import { useQuestionCursor } from '../../hooks/practice/useQuestionCursor';
import { useAttemptAnswers } from '../../hooks/queries/useAttempt';
import type { ScreenProps } from '../../navigation/types';
import type { Attempt } from '../../services/practice/attemptCache';

function ReviewView({ attempt }: { attempt: Attempt }): ReactElement {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  const { getPartHeading } = usePartNames();
  const [isGridOpen, setIsGridOpen] = useState(false);
  const { questions } = attempt;
  const answers = useAttemptAnswers(attempt);
  const { index, question, isLast, scrollRef, goTo } = useQuestionCursor(
    questions,
    0,
  );
  const chosenIndex = answers[question.id]?.chosenIndex;
  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ProgressHeader
          index={index}
          total={questions.length}
          completedCount={index + 1}
          onClose={navigation.goBack}
          right={
            <IconButton
              icon={LayoutGrid}
              label={t('grid.open')}
              onPress={() => setIsGridOpen(true)}
            />
          }
        />
      }
      footerVariant="panel"
      footer={
        <>
          <FeedbackPanel question={question} chosenIndex={chosenIndex} />
          <Row>
            <PreviousButton index={index} onSelect={goTo} />
            <Stack flex={1}>
              <Button
                label={t(isLast ? 'question.seeResult' : 'question.next')}
                onPress={isLast ? navigation.goBack : () => goTo(index + 1)}
              />
            </Stack>
          </Row>
        </>
      }
    >
      <QuestionBody
        isRevealed
        question={question}
        heading={getPartHeading(question.part)}
        chosenIndex={chosenIndex}
      />
      <BottomSheet
        visible={isGridOpen}
        title={t('exam.gridTitle')}
        onClose={() => setIsGridOpen(false)}
      >
        <QuestionGrid
          questions={questions}
          answers={answers}
          currentIndex={index}
          onSelect={nextIndex => {
            goTo(nextIndex);
            setIsGridOpen(false);
          }}
        />
      </BottomSheet>
    </Screen>
  );
}

export function AttemptReviewScreen({
  route,
}: ScreenProps<'AttemptReview'>): ReactElement {
  return (
    <AttemptBoundary attemptId={route.params.attemptId}>
      {attempt => <ReviewView attempt={attempt} />}
    </AttemptBoundary>
  );
}
