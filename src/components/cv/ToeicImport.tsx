import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToeicEstimate } from '../../hooks/queries/useToeicEstimate';
import {
  getItems,
  importToeicEstimate,
  type LocalCv,
} from '../../services/cv/cvContent';
import { updateCv } from '../../services/cv/cvWrites';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';
import { Badge, Button, Card, Row, Stack, Text } from '../ui';
import { reportCvError } from './reportCvError';

/** Offers the latest timed TOEIC estimate. The section works without it, so a failed read shows nothing. */
export function ToeicImport({ cv }: { cv: LocalCv }): ReactElement | null {
  const { t } = useTranslation('cv');
  const { formatDate } = useFormat();
  const { data } = useToeicEstimate();
  if (!data) {
    return null;
  }
  if (!data.estimate) {
    return (
      <Text variant="caption" color="textSecondary">
        {t('toeic.none')}
      </Text>
    );
  }
  const { scaledScore, finishedAt } = data.estimate;
  const isImported = getItems(cv, 'languages').some(
    item => item.estimatedToeicScore === scaledScore,
  );

  function importScore(): void {
    const englishTitle = t('languages.en', { lng: cv.language });
    updateCv(cv.id, content =>
      importToeicEstimate(content, scaledScore, englishTitle),
    ).catch(reportCvError);
  }

  return (
    <Card color="accentSubtle" padding={spacing.sm}>
      <Row gap={spacing.xs}>
        <Stack flex={1} gap={2}>
          <Text variant="bodyStrong">
            {t('toeic.score', { score: scaledScore })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('toeic.date', { date: formatDate(finishedAt, 'dayMonth') })}
          </Text>
        </Stack>
        {isImported ? (
          <Badge tone="success" icon={Check} label={t('toeic.imported')} />
        ) : (
          <Button small label={t('toeic.import')} onPress={importScore} />
        )}
      </Row>
    </Card>
  );
}
