import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../services/apiTypes';
import { useFormat } from '../../utils/format';
import { Badge, Card, Row, Text, type Tone } from '../ui';
import { formatByline } from './formatByline';

const ACTION_TONES: Record<Schemas['AuditAction'], Tone> = {
  publish: 'success',
  restore: 'success',
  reinstate: 'success',
  reject: 'danger',
  remove: 'danger',
  suspend: 'danger',
  addBlockedTerm: 'neutral',
  deleteBlockedTerm: 'neutral',
};

export function AuditEntryCard({
  entry,
}: {
  entry: Schemas['AuditEntry'];
}): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const { formatDate } = useFormat();
  const byline =
    entry.targetType && formatByline(entry.targetType, entry.author?.name);
  const editor = t('audit.editor', {
    name: entry.editor?.name ?? t('common:deletedUser'),
  });
  return (
    <Card gap={6}>
      <Row justify="space-between">
        <Badge
          tone={ACTION_TONES[entry.action]}
          label={t(`audit.action.${entry.action}`)}
        />
        <Text variant="caption" color="textSecondary">
          {formatDate(entry.createdAt, 'dateTime')}
        </Text>
      </Row>
      <Text variant="bodyStrong" numberOfLines={3}>
        {entry.title || (entry.author?.name ?? t('common:deletedUser'))}
      </Text>
      {entry.reason !== '' && (
        <Text>{t('queue.quote', { text: entry.reason })}</Text>
      )}
      <Text variant="caption" color="textSecondary">
        {[byline, editor].filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}
