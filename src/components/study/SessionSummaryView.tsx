import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { StudySessionControls } from '../../hooks/study/useStudySession';
import type { AppNavigation } from '../../navigation/types';
import { getServerNow } from '../../services/serverClock';
import {
  findNextReview,
  RATINGS,
  type Rating,
} from '../../services/study/schedule';
import { getCurrentSchedules } from '../../services/study/scheduleCache';
import { summarizeSession } from '../../services/study/studySession';
import { spacing, useTheme } from '../../theme';
import { countParisDays, useFormat } from '../../utils/format';
import {
  Button,
  Card,
  HighlightedTitle,
  Illustration,
  ListGroup,
  ListRow,
  Row,
  Screen,
  Stack,
  StatRow,
  Text,
} from '../ui';
import { RATING_APPEARANCE } from './ratingAppearance';

const SHORT_SCREEN_HEIGHT = 820;

function RatingBreakdown({
  countByRating,
}: {
  countByRating: Record<Rating, number>;
}): ReactElement {
  const { t } = useTranslation('study');
  const { colors } = useTheme();
  const getFill = (rating: Rating): { backgroundColor: string } => ({
    backgroundColor: colors[RATING_APPEARANCE[rating].chartColor],
  });
  return (
    <Stack>
      <Row aria-hidden gap={3}>
        {RATINGS.filter(rating => countByRating[rating] > 0).map(rating => (
          <View
            key={rating}
            style={[
              styles.segment,
              getFill(rating),
              { flex: countByRating[rating] },
            ]}
          />
        ))}
      </Row>
      <Row justify="space-between">
        {RATINGS.map(rating => (
          <Stack accessible key={rating} gap={2}>
            <Row gap={6}>
              <View style={[styles.dot, getFill(rating)]} />
              <Text variant="label">{countByRating[rating]}</Text>
            </Row>
            <Text variant="caption" color="textSecondary">
              {t(`rating.${rating}`)}
            </Text>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

function NextReviewCard(): ReactElement | null {
  const { t } = useTranslation('study');
  const { formatDate } = useFormat();
  const next = useMemo(
    () => findNextReview([...getCurrentSchedules().values()], getServerNow()),
    [],
  );
  if (!next) {
    return null;
  }
  const title =
    [t('summary.nextToday'), t('summary.nextTomorrow')][
      countParisDays(getServerNow(), next.dueAtMs)
    ] ??
    t('summary.nextOnDate', { date: formatDate(next.dueAtMs, 'dayMonth') });
  return (
    <ListGroup>
      <ListRow
        icon={CalendarClock}
        tint="accentSubtle"
        title={title}
        subtitle={t('summary.waiting', { count: next.cardCount })}
      />
    </ListGroup>
  );
}

interface SessionSummaryViewProps {
  header: ReactNode;
  controls: StudySessionControls;
  /** Absent when the session took every card that it could. */
  onStartAnother?(): void;
}

export function SessionSummaryView({
  header,
  controls: { session, durationMs, restartWith },
  onStartAnother,
}: SessionSummaryViewProps): ReactElement {
  const { t } = useTranslation('study');
  const { formatNumber, formatPercent, formatDuration } = useFormat();
  const navigation = useNavigation<AppNavigation>();
  const [name] = useCurrentUser().displayName.split(' ');
  const { countByRating, missedItems } = summarizeSession(session);
  const total = session.cardCount;
  const recalledCount = total - missedItems.length;
  const hasMissed = missedItems.length > 0;

  const isScreenShort = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;

  const startAnotherButton = onStartAnother && (
    <Button
      small={hasMissed}
      variant={hasMissed ? 'tonal' : 'primary'}
      label={t('summary.startAnother')}
      onPress={onStartAnother}
    />
  );
  const footer = (
    <>
      {hasMissed ? (
        <Button
          label={t('summary.redoMissed', { count: missedItems.length })}
          onPress={() => restartWith(missedItems)}
        />
      ) : (
        startAnotherButton
      )}
      <Button
        {...((hasMissed || onStartAnother) && { small: true, variant: 'text' })}
        label={t('backToSubjects')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Study' })}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} gap={spacing.sm}>
      <Stack align="center" style={styles.heading}>
        <Illustration name="flashcards" width={isScreenShort ? 120 : 200} />
        <HighlightedTitle text={t('summary.title')} align="center" />
        <Text variant="bodySecondary" color="textSecondary" align="center">
          {t(
            recalledCount * 2 >= total
              ? 'summary.praise'
              : 'summary.encouragement',
            { name },
          )}{' '}
          {t('summary.recalled', { count: recalledCount, total })}
        </Text>
      </Stack>
      <Card padding={spacing.lg} gap={spacing.lg}>
        <StatRow
          stats={[
            {
              value: formatNumber(total),
              label: t('summary.cards', { count: total }),
            },
            {
              value: formatPercent(recalledCount / total),
              label: t('summary.recallRate'),
            },
            {
              value: formatDuration(durationMs / 1000),
              label: t('summary.duration'),
            },
          ]}
        />
        <RatingBreakdown countByRating={countByRating} />
      </Card>
      <NextReviewCard />
      {hasMissed && startAnotherButton}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: -spacing.xs, marginBottom: spacing.xs },
  segment: { height: 12, borderRadius: 4 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
