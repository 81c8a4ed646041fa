import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../theme';
import { ProgressBar, Row, ScreenHeader, Stack, Text } from '../ui';

interface ProgressHeaderProps {
  index: number;
  total: number;
  completedCount: number;
  right?: ReactNode;
  onClose: () => void;
}

export function ProgressHeader({
  index,
  total,
  completedCount,
  right,
  onClose,
}: ProgressHeaderProps): ReactElement {
  const { t } = useTranslation('practice');
  return (
    <ScreenHeader onClose={onClose} right={right}>
      <Row gap={spacing.md}>
        <Stack flex={1}>
          <ProgressBar
            value={completedCount / total}
            label={t('question.progress')}
            trackColor="headerTrack"
          />
        </Stack>
        <Text variant="label">
          {t('countOfTotal', { value: index + 1, total })}
        </Text>
      </Row>
    </ScreenHeader>
  );
}
