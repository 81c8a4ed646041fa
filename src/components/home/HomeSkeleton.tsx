import { useTranslation } from 'react-i18next';
import { radius, spacing } from '../../theme';
import { Row, Skeleton, Stack } from '../ui';

export function HomeSkeleton() {
  const { t } = useTranslation();
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      gap={28}
    >
      <Skeleton height={136} radius={radius.banner} />
      <Row gap={spacing.xs}>
        <Stack flex={1}>
          <Skeleton height={98} radius={radius.card} />
        </Stack>
        <Skeleton width={120} height={98} radius={radius.card} />
      </Row>
    </Stack>
  );
}
