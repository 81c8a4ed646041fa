import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../services/apiError';
import { describeError } from '../../services/describeError';
import { Icon, Row, Stack, Text } from '../ui';

export function CodeError({ error }: { error: Error }) {
  const { t } = useTranslation('auth');
  const count = hasErrorCode(error, 'wrongCode')
    ? Number(error.problem.parameters?.remainingAttemptCount)
    : 0;
  return (
    <Row accessible role="alert" aria-live="polite" align="flex-start">
      <Icon icon={CircleAlert} color="danger" />
      <Stack flex={1} gap={2}>
        <Text variant="label" color="danger">
          {describeError(error, 'auth')}
        </Text>
        {count > 0 && (
          <Text variant="caption" color="danger">
            {t('code.remainingAttempts', { count })}
          </Text>
        )}
      </Stack>
    </Row>
  );
}
