import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../services/apiTypes';
import { getServerNow } from '../../services/serverClock';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';
import { Avatar, Badge, Row, Stack, Text } from '../ui';

const STATUS_TONES = {
  sent: 'highlight',
  viewed: 'info',
  shortlisted: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
} as const;

export function ApplicantSummary({
  application,
}: {
  application: Schemas['Application'];
}): ReactElement {
  const { t } = useTranslation(['recruiter', 'common']);
  const { formatRelativeTime } = useFormat();
  const { applicant, status } = application;
  return (
    <Stack gap={spacing.sm}>
      <Row gap={spacing.sm}>
        <Avatar size={44} name={applicant.displayName} />
        <Stack flex={1} gap={2}>
          <Text variant="bodyStrong">{applicant.displayName}</Text>
          <Text variant="caption" color="textSecondary">
            {[t(`common:studyLevel.${applicant.studyLevel}`), applicant.city]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Stack>
      </Row>
      <Row justify="space-between">
        <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
        <Text variant="caption" color="textSecondary">
          {formatRelativeTime(application.createdAt, getServerNow())}
        </Text>
      </Row>
    </Stack>
  );
}
