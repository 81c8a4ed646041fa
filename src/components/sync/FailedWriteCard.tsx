import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../services/apiError';
import { describeError } from '../../services/describeError';
import type { FailedWrite, WriteQueue } from '../../services/writeQueue';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';
import { Button, Card, Notice, Row, showToast, Stack, Text } from '../ui';

interface FailedWriteCardProps {
  write: FailedWrite;
  queue: WriteQueue;
}

export function FailedWriteCard({ write, queue }: FailedWriteCardProps) {
  const { t } = useTranslation(['shell', 'common']);
  const { formatRelativeTime } = useFormat();
  const action = useMutation({
    mutationFn: (name: 'retryFailed' | 'discardFailed') => queue[name](write),
    onError: error => showToast(describeError(error), { tone: 'danger' }),
  });
  const { status, problem } = write.failure;

  return (
    <Card gap={spacing.sm}>
      <Row justify="space-between">
        <Text variant="bodyStrong">{t(`sync.kind.${write.kind}`)}</Text>
        <Text variant="caption" color="textSecondary">
          {formatRelativeTime(write.createdAt)}
        </Text>
      </Row>
      {write.summary ? <Text selectable>{write.summary}</Text> : null}
      <Notice
        tone="danger"
        message={describeError(new ApiError(status, problem))}
      />
      <Row>
        <Stack flex={1}>
          <Button
            small
            variant="tonal"
            icon={RotateCw}
            label={t('common:actions.retry')}
            disabled={action.isPending}
            onPress={() => action.mutate('retryFailed')}
          />
        </Stack>
        <Stack flex={1}>
          <Button
            small
            variant="destructive"
            icon={Trash}
            label={t('common:actions.delete')}
            disabled={action.isPending}
            onPress={() => action.mutate('discardFailed')}
          />
        </Stack>
      </Row>
    </Card>
  );
}
