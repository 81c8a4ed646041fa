import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartAttempt } from '../../hooks/practice/useStartAttempt';
import { useAttemptAnswers } from '../../hooks/queries/useAttempt';
import type { AppNavigation } from '../../navigation/types';
import {
  computePartAccuracies,
  computeSecondsUsed,
  findWeakestPart,
  getSecondsBetween,
} from '../../services/practice/accuracy';
import { countAnswered } from '../../services/practice/answers';
import type { Attempt } from '../../services/practice/attemptCache';
import {
  DEFAULT_SET_SIZE,
  isToeicPart,
  SET_SIZES,
} from '../../services/practice/exams';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';
import { AdPlacement } from '../premium/AdPlacement';
import {
  Button,
  Card,
  Notice,
  Screen,
  ScreenHeader,
  SectionHeader,
  StatRow,
} from '../ui';
import { ButtonPair } from './ButtonPair';
import { PartAccuracyList } from './PartAccuracyList';
import { ScoreCard } from './ScoreCard';
import { usePartNames } from './usePartNames';

export function ResultView({ attempt }: { attempt: Attempt }): ReactElement {
  const { t } = useTranslation('practice');
  const navigation = useNavigation<AppNavigation>();
  const { formatDuration } = useFormat();
  const { getAttemptTitle } = usePartNames();
  const { startAttempt, isStarting } = useStartAttempt('replace');
  const { id, exam, startedAt, endsAt, questions } = attempt;
  const answers = useAttemptAnswers(attempt);
  const parts = computePartAccuracies(attempt, answers);
  const weakestPart = findWeakestPart(parts);
  const correctCount = parts.reduce(
    (total, part) => total + part.correctCount,
    0,
  );
  const blankCount = questions.length - countAnswered(answers);

  function getNextSetLabel(): string {
    if (!weakestPart) {
      return t('result.newSet');
    }
    return isToeicPart(weakestPart)
      ? t('result.practisePart', { part: weakestPart })
      : t('result.practiseTopic');
  }

  function startNextSet(): void {
    const sameSize = endsAt
      ? undefined
      : SET_SIZES.find(size => size >= questions.length);
    startAttempt({
      exam,
      mode: 'practice',
      part: weakestPart ?? attempt.part,
      questionCount: sameSize ?? DEFAULT_SET_SIZE,
    });
  }

  return (
    <Screen
      gap={spacing.sm}
      header={
        <ScreenHeader
          onClose={navigation.goBack}
          title={getAttemptTitle(attempt)}
        />
      }
      footer={
        <ButtonPair isFirstCompact>
          <Button
            variant="outline"
            label={t('result.review')}
            onPress={() =>
              navigation.navigate('AttemptReview', { attemptId: id })
            }
          />
          <Button
            label={getNextSetLabel()}
            loading={isStarting}
            onPress={startNextSet}
          />
        </ButtonPair>
      }
    >
      <ScoreCard attempt={attempt} correctCount={correctCount} />
      <Card>
        <StatRow
          stats={[
            {
              value: `${correctCount} / ${questions.length}`,
              label: t('result.correctAnswers'),
            },
            {
              value: formatDuration(computeSecondsUsed(attempt, answers)),
              label: endsAt
                ? t('result.outOf', {
                    total: formatDuration(getSecondsBetween(startedAt, endsAt)),
                  })
                : t('result.timeUsed'),
            },
          ]}
        />
      </Card>
      {blankCount > 0 && (
        <Notice
          title={attempt.state === 'expired' ? t('result.expired') : undefined}
          message={t('result.blanks', { count: blankCount })}
        />
      )}
      <SectionHeader
        title={t(exam === 'TOEIC' ? 'result.byPart' : 'result.byTopic')}
      />
      <PartAccuracyList parts={parts} />
      {attempt.mode === 'practice' && <AdPlacement />}
    </Screen>
  );
}
