import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmitExam } from '../../hooks/queries/useAttempt';
import { describeError } from '../../services/describeError';
import { countAnswered } from '../../services/practice/answers';
import type { AnswerMap, Attempt } from '../../services/practice/attemptCache';
import { BottomSheet, Button, Notice } from '../ui';
import { ButtonPair } from './ButtonPair';
import { Countdown } from './Countdown';
import { QuestionGrid } from './QuestionGrid';

interface ExamSheetProps {
  attempt: Attempt;
  endsAt: string;
  answers: AnswerMap;
  currentIndex: number;
  visible: boolean;
  onSelect: (index: number) => void;
  onClose: () => void;
}

/** The question grid of a running exam, from which it is submitted. */
export function ExamSheet({
  attempt,
  endsAt,
  answers,
  currentIndex,
  visible,
  onSelect,
  onClose,
}: ExamSheetProps): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const submission = useSubmitExam(attempt.id);
  const answeredCount = countAnswered(answers);
  const blankCount = attempt.total - answeredCount;

  function closeSheet(): void {
    setIsConfirming(false);
    submission.reset();
    onClose();
  }

  const confirmation = (
    <>
      {submission.error ? (
        <Notice
          tone="danger"
          message={describeError(submission.error, 'practice')}
        />
      ) : (
        <Notice
          title={t('exam.confirmTitle')}
          message={
            blankCount > 0
              ? t('exam.confirmBlanks', { count: blankCount })
              : t('exam.confirmComplete')
          }
        />
      )}
      <ButtonPair>
        <Button
          variant="outline"
          label={t('common:actions.cancel')}
          onPress={() => setIsConfirming(false)}
        />
        <Button
          label={t('exam.submit')}
          loading={submission.isPending}
          onPress={() => submission.mutate()}
        />
      </ButtonPair>
    </>
  );

  return (
    <BottomSheet
      visible={visible}
      onClose={closeSheet}
      title={t('exam.gridTitle')}
      subtitle={t('exam.gridSubtitle', {
        value: answeredCount,
        total: attempt.total,
      })}
      aboveOverlay={<Countdown endsAt={endsAt} />}
      footer={
        isConfirming ? (
          confirmation
        ) : (
          <ButtonPair>
            <Button
              variant="outline"
              label={t('exam.finish')}
              onPress={() => setIsConfirming(true)}
            />
            <Button label={t('exam.resume')} onPress={closeSheet} />
          </ButtonPair>
        )
      }
    >
      <QuestionGrid
        questions={attempt.questions}
        answers={answers}
        currentIndex={currentIndex}
        onSelect={index => {
          onSelect(index);
          closeSheet();
        }}
      />
    </BottomSheet>
  );
}
