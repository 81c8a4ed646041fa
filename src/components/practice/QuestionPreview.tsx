import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../theme';
import { Button, Card, Stack } from '../ui';
import { QuestionBody, type QuestionFields } from './QuestionBody';
import { usePartNames } from './usePartNames';
import { Verdict } from './Verdict';

interface QuestionPreviewProps {
  question: QuestionFields & { exam?: string };
}

/** Shows a question as a student sees it in a practice set. Nothing is saved. */
export function QuestionPreview({
  question,
}: QuestionPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { getPartHeading } = usePartNames();
  const [chosenIndex, setChosenIndex] = useState<number>();
  const isRevealed = chosenIndex !== undefined;
  return (
    <Stack gap={spacing.md}>
      <QuestionBody
        question={question}
        heading={getPartHeading(question.part)}
        chosenIndex={chosenIndex}
        isRevealed={isRevealed}
        onChoose={setChosenIndex}
      />
      {isRevealed && (
        <Card gap={spacing.sm}>
          <Verdict question={question} chosenIndex={chosenIndex} />
          <Button
            small
            variant="tonal"
            label={t('actions.retry')}
            onPress={() => setChosenIndex(undefined)}
          />
        </Card>
      )}
    </Stack>
  );
}
