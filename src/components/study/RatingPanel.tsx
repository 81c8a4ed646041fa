import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getServerNow } from '../../services/serverClock';
import {
  RATINGS,
  scheduleCardReview,
  type Rating,
  type Schedule,
} from '../../services/study/schedule';
import { radius, spacing, useTheme } from '../../theme';
import { Button, Icon, Pressable, Row, Stack, Text } from '../ui';
import { RATING_APPEARANCE } from './ratingAppearance';

interface RatingPanelProps {
  schedule: Schedule | null;
  /** Until then, the panel offers to show the answer. */
  isAnswerSeen: boolean;
  onShowAnswer(): void;
  onRate(rating: Rating): void;
}

export function RatingPanel({
  schedule,
  isAnswerSeen,
  onShowAnswer,
  onRate,
}: RatingPanelProps): ReactElement {
  const { t } = useTranslation('study');
  const { colors } = useTheme();

  function formatInterval(dayCount: number): string {
    if (dayCount === 0) {
      return t('interval.soon');
    }
    if (dayCount < 100) {
      return t('interval.days', { count: dayCount });
    }
    return dayCount < 730
      ? t('interval.months', { count: Math.round(dayCount / 30.4) })
      : t('interval.years', { count: Math.round(dayCount / 365) });
  }

  function renderRating(rating: Rating): ReactElement {
    const { icon, color, background } = RATING_APPEARANCE[rating];
    const label = t(`rating.${rating}`);
    const interval = formatInterval(
      scheduleCardReview(schedule, rating, getServerNow()).intervalDays,
    );
    return (
      <Pressable
        key={rating}
        aria-label={`${label}, ${interval}`}
        onPress={() => onRate(rating)}
        style={[styles.rating, { backgroundColor: colors[background] }]}
      >
        <Icon icon={icon} color={color} />
        <Text
          variant="label"
          weight="bold"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {label}
        </Text>
        <Text
          variant="badge"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {interval}
        </Text>
      </Pressable>
    );
  }

  return (
    <Stack gap={spacing.md}>
      <Stack gap={spacing.xxs}>
        <Text variant="bodyStrong" weight="bold" align="center">
          {t(isAnswerSeen ? 'flashcards.rateTitle' : 'flashcards.recallTitle')}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t(isAnswerSeen ? 'flashcards.rateHint' : 'flashcards.recallHint')}
        </Text>
      </Stack>
      <Row align={isAnswerSeen ? 'stretch' : 'center'} style={styles.controls}>
        {isAnswerSeen ? (
          RATINGS.map(renderRating)
        ) : (
          <Button
            label={t('flashcards.showAnswer')}
            onPress={onShowAnswer}
            style={styles.showAnswer}
          />
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: { minHeight: 92 },
  showAnswer: { flex: 1 },
  rating: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
});
