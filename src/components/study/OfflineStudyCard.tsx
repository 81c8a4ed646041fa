import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../theme';
import { Card, Illustration, Row, Stack, Text } from '../ui';

export function OfflineStudyCard(): ReactElement {
  const { t } = useTranslation('study');
  return (
    <Card padding={spacing.sm}>
      <Row gap={spacing.sm}>
        <Illustration name="offline" width={96} />
        <Stack flex={1} gap={spacing.xxs}>
          <Text variant="bodyStrong">{t('offline.title')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('offline.message')}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
