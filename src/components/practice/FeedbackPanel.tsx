import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Question } from '../../services/practice/attemptCache';
import { spacing } from '../../theme';
import { ReportSheet } from '../moderation/ReportSheet';
import { AddToMistakesButton } from '../study/AddToMistakesButton';
import { IconButton } from '../ui';
import { Verdict } from './Verdict';

interface FeedbackPanelProps {
  question: Question;
  chosenIndex: number | undefined;
}

/** The verdict on a question of an attempt, with what the student can do about it. */
export function FeedbackPanel({
  question,
  chosenIndex,
}: FeedbackPanelProps): ReactElement {
  const { t } = useTranslation('practice');
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      <Verdict
        question={question}
        chosenIndex={chosenIndex}
        action={
          <IconButton
            icon={Flag}
            variant="plain"
            color="textSecondary"
            label={t('question.report')}
            onPress={() => setIsReporting(true)}
            style={styles.report}
          />
        }
      />
      {chosenIndex !== question.correctIndex && (
        <AddToMistakesButton questionId={question.id} />
      )}
      <ReportSheet
        targetType="question"
        targetId={question.id}
        visible={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  report: { marginVertical: -spacing.xs, marginRight: -spacing.sm },
});
