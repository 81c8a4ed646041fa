import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../services/apiTypes';
import { getServerNow } from '../../services/serverClock';
import type { ColorName } from '../../theme';
import { getParisDay, useFormat } from '../../utils/format';
import { Badge } from '../ui';

export function ContractBadge({
  contractType,
}: {
  contractType: Schemas['ContractType'];
}): ReactElement {
  const { t } = useTranslation();
  return <Badge color="tintJobs" label={t(`contractType.${contractType}`)} />;
}

interface StartDateBadgeProps {
  startDate: string;
  precision: 'month' | 'day';
  color?: ColorName;
}

export function StartDateBadge({
  startDate,
  precision,
  color,
}: StartDateBadgeProps): ReactElement {
  const { t } = useTranslation('jobs');
  const { formatDate } = useFormat();
  const futureLabel =
    precision === 'month'
      ? t('offer.startsInMonth', { date: formatDate(startDate, 'month') })
      : t('offer.startsOn', { date: formatDate(startDate) });
  const isFuture = startDate > getParisDay(getServerNow());
  return (
    <Badge
      icon={Calendar}
      color={color}
      label={isFuture ? futureLabel : t('offer.startsNow')}
    />
  );
}
