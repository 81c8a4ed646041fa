import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../services/apiTypes';
import { Badge } from '../ui';

export function QueueCauseBadge({
  item,
}: {
  item: Schemas['ModerationQueueItem'];
}): ReactElement {
  const { t } = useTranslation('moderation');
  switch (item.cause) {
    case 'pending':
      return (
        <Badge
          tone="accent"
          icon={Clock}
          label={t('cause.pending', { type: t(`type.${item.targetType}`) })}
        />
      );
    case 'reported':
      return (
        <Badge
          tone="info"
          icon={Flag}
          label={t('cause.reported', { count: item.reportCount })}
        />
      );
    case 'hidden':
      return (
        <Badge
          tone="danger"
          icon={Flag}
          label={t('cause.hidden', { count: item.reportCount })}
        />
      );
    case 'blockedTerm':
      return <Badge tone="danger" icon={Flag} label={t('cause.blockedTerm')} />;
  }
}
