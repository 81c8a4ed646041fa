import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { applyFrenchSpacing } from '../../i18n';
import { isToeicPart, OPTION_LETTERS } from '../../services/practice/exams';
import { spacing } from '../../theme';
import { Icon, RichText, Row, Stack, Text } from '../ui';
import type { QuestionFields } from './QuestionBody';

const MAX_EXPLANATION_HEIGHT_RATIO = 0.22;

interface VerdictProps {
  question: QuestionFields;
  chosenIndex: number | undefined;
  /** A control beside the verdict. */
  action?: ReactNode;
}

/** Says whether the answer is right, and why. */
export function Verdict({
  question: { part, correctIndex = 0, explanation = '' },
  chosenIndex,
  action,
}: VerdictProps): ReactElement {
  const { t } = useTranslation('practice');
  const { height } = useWindowDimensions();
  const isCorrect = chosenIndex === correctIndex;
  const color = isCorrect ? 'success' : 'danger';
  const failure = chosenIndex === undefined ? 'blank' : 'wrong';
  return (
    <Stack gap={spacing.xxs}>
      <Row>
        <Icon
          icon={isCorrect ? CircleCheck : CircleX}
          size={24}
          color={color}
        />
        <Stack flex={1}>
          <Text role="alert" variant="headline" color={color}>
            {t(`question.verdict.${isCorrect ? 'correct' : failure}`, {
              letter: OPTION_LETTERS[correctIndex],
            })}
          </Text>
        </Stack>
        {action}
      </Row>
      <ScrollView
        key={explanation}
        persistentScrollbar
        style={{ maxHeight: height * MAX_EXPLANATION_HEIGHT_RATIO }}
      >
        {/* TOEIC explanations are in French, and CFA ones in English. */}
        <RichText
          text={
            isToeicPart(part) ? applyFrenchSpacing(explanation) : explanation
          }
        />
      </ScrollView>
    </Stack>
  );
}
