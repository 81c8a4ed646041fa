import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../services/apiTypes';
import { Text } from '../ui';
import { isReportReason } from './reportReasons';

/** Why an item is in the queue: its blocked terms, and its reporters' reasons and comments. */
export function QueueEvidence({
  item,
}: {
  item: Schemas['ModerationQueueItem'];
}): ReactElement {
  const { t } = useTranslation('moderation');
  const reasons = item.reasons.map(
    ({ reason, count }) =>
      `${isReportReason(reason) ? t(`reason.${reason}`).toLowerCase() : reason} (${count})`,
  );
  return (
    <>
      <LabeledList label={t('queue.terms')} values={item.blockedTerms} />
      <LabeledList label={t('queue.reasons')} values={reasons} />
      {item.comments.map((comment, index) => (
        <Text key={index} variant="caption" color="textSecondary">
          {t('queue.quote', { text: comment })}
        </Text>
      ))}
    </>
  );
}

function LabeledList({
  label,
  values,
}: {
  label: string;
  values: string[];
}): ReactElement | null {
  if (values.length === 0) {
    return null;
  }
  return (
    <Text variant="caption" color="textSecondary">
      {`${label} `}
      <Text variant="caption" weight="bold">
        {values.join(', ')}
      </Text>
    </Text>
  );
}
