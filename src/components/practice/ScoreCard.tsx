import BookOpen from 'lucide-react-native/icons/book-open';
import Headphones from 'lucide-react-native/icons/headphones';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import type { Attempt } from '../../services/practice/attemptCache';
import { durations, spacing, useTheme } from '../../theme';
import { Badge, Card, Icon, Row, Stack, Text } from '../ui';

const MAX_SECTION_SCORE = 495;
const COUNT_UP_STEP_COUNT = 20;
const SECTION_ICONS = { listening: Headphones, reading: BookOpen };

function CountUp({ value }: { value: number }): ReactElement {
  const [step, setStep] = useState(
    useReducedMotion() ? COUNT_UP_STEP_COUNT : 0,
  );
  useEffect(() => {
    if (step === COUNT_UP_STEP_COUNT) {
      return undefined;
    }
    const timer = setTimeout(
      () => setStep(step + 1),
      durations.countUp / COUNT_UP_STEP_COUNT,
    );
    return () => clearTimeout(timer);
  }, [step]);
  const easedFraction = 1 - (1 - step / COUNT_UP_STEP_COUNT) ** 3;
  return (
    <Text variant="score" color="onPrimaryAccent">
      {Math.round(value * easedFraction)}
    </Text>
  );
}

function SectionScore({
  section,
  score,
}: {
  section: keyof typeof SECTION_ICONS;
  score: number;
}): ReactElement {
  const { t } = useTranslation('practice');
  const name = t(`sections.${section}`);
  const maximum = t('result.outOf', { total: MAX_SECTION_SCORE });
  return (
    <Stack flex={1}>
      <Card
        accessible
        aria-label={`${name}, ${score} ${maximum}`}
        color="primaryMuted"
        padding={spacing.sm}
        gap={spacing.xxs}
      >
        <Row gap={6}>
          <Icon
            icon={SECTION_ICONS[section]}
            size={14}
            color="onPrimarySecondary"
          />
          <Text variant="caption" color="onPrimarySecondary">
            {name}
          </Text>
        </Row>
        <Row wrap align="baseline" gap={6}>
          <Text variant="subtitle" color="onPrimary">
            {score}
          </Text>
          <Text variant="caption" color="onPrimarySecondary">
            {t('result.sectionMaximum', { total: MAX_SECTION_SCORE })}
          </Text>
        </Row>
      </Card>
    </Stack>
  );
}

interface ScoreCardProps {
  attempt: Attempt;
  correctCount: number;
}

/** Shows the TOEIC estimate when both sections have questions, and else the number of correct answers. */
export function ScoreCard({
  attempt,
  correctCount,
}: ScoreCardProps): ReactElement {
  const { t } = useTranslation('practice');
  const { isDark } = useTheme();
  const { listeningScore, readingScore, scaledScore, cefrLevel } = attempt;
  const score = scaledScore ?? correctCount;
  const maximum = t('result.outOf', {
    total: scaledScore ? 2 * MAX_SECTION_SCORE : attempt.questions.length,
  });
  const estimateBadge = (
    <Badge
      tone={isDark ? 'neutral' : 'highlight'}
      label={t('result.estimate')}
    />
  );
  return (
    <Card color="primary" gap={spacing.xs}>
      <Row justify="space-between">
        <Text variant="overline" color="onPrimarySecondary">
          {t('result.score')}
        </Text>
        {scaledScore ? estimateBadge : null}
      </Row>
      <Row wrap align="baseline" justify="space-between">
        <Row accessible aria-label={`${score} ${maximum}`} align="baseline">
          <CountUp value={score} />
          <Text variant="headline" color="onPrimarySecondary">
            {maximum}
          </Text>
        </Row>
        {cefrLevel ? (
          <Text variant="label" color="onPrimary">
            {t('result.level', { level: cefrLevel })}
          </Text>
        ) : null}
      </Row>
      {listeningScore || readingScore ? (
        <Row gap={6}>
          {listeningScore ? (
            <SectionScore section="listening" score={listeningScore} />
          ) : null}
          {scaledScore ? (
            <Text variant="label" color="onPrimarySecondary">
              +
            </Text>
          ) : null}
          {readingScore ? (
            <SectionScore section="reading" score={readingScore} />
          ) : null}
          {scaledScore ? null : <Stack>{estimateBadge}</Stack>}
        </Row>
      ) : null}
    </Card>
  );
}
