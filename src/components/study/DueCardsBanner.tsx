import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countDueCards, type DeckProgress } from '../../hooks/queries/useDecks';
import { createStyles, spacing } from '../../theme';
import { Button, Card, Illustration, Stack, Text } from '../ui';

interface DueCardsBannerProps {
  decks: readonly DeckProgress[];
  onStart(): void;
}

export function DueCardsBanner({
  decks,
  onStart,
}: DueCardsBannerProps): ReactElement {
  const { t } = useTranslation('study');
  const styles = useStyles();
  const dueCount = countDueCards(decks);
  const hasReviewed = decks.some(deck => deck.reviewedCount > 0);
  return (
    <Card color="tintStudy" style={styles.card}>
      <Stack flex={1} gap={spacing.xxs} align="flex-start">
        <Text variant="overline">{t('due.label')}</Text>
        {dueCount > 0 ? (
          <>
            <Text variant="title">
              {t('counts.cards', { count: dueCount })}
            </Text>
            <Button
              small
              label={t('due.start')}
              onPress={onStart}
              style={styles.button}
            />
          </>
        ) : (
          <>
            <Text variant="subtitle" weight="extraBold">
              {t(hasReviewed ? 'due.doneTitle' : 'due.firstTitle')}
            </Text>
            <Text variant="caption">
              {t(hasReviewed ? 'due.doneMessage' : 'due.firstMessage')}
            </Text>
          </>
        )}
      </Stack>
      <Illustration name="flashcards" width="46%" panel={false} />
    </Card>
  );
}

const useStyles = createStyles(({ radius }) => ({
  card: {
    minHeight: 148,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.banner,
  },
  button: { marginTop: spacing.xs },
}));
