import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getAccuracy,
  getChartPoints,
  getMonday,
  groupByWeek,
  type DayAccuracy,
} from '../../services/practice/accuracy';
import { getServerNow } from '../../services/serverClock';
import { spacing } from '../../theme';
import { getParisDay, useFormat } from '../../utils/format';
import { Badge, Card, HighlightedTitle, Row, Stack, Text } from '../ui';
import { AccuracyLine } from './AccuracyLine';

/** The accuracy of the last week with answers, its change and its history. `days` is not empty. */
export function TrendCard({ days }: { days: DayAccuracy[] }): ReactElement {
  const { t } = useTranslation('practice');
  const { formatDate, formatPercent } = useFormat();
  const [week, previousWeek] = groupByWeek(days).reverse();
  const isCurrentWeek = week.date === getMonday(getParisDay(getServerNow()));
  const pointChange = previousWeek
    ? Math.round(getAccuracy(week) * 100) -
      Math.round(getAccuracy(previousWeek) * 100)
    : 0;
  return (
    <Card gap={spacing.xs}>
      <Row align="flex-start">
        <Stack flex={1} gap={spacing.xxs}>
          <Text variant="caption" color="textSecondary">
            {isCurrentWeek
              ? t('progress.thisWeek')
              : t('progress.weekOf', {
                  date: formatDate(week.date, 'dayMonthShort'),
                })}
          </Text>
          <HighlightedTitle
            text={`*${formatPercent(getAccuracy(week))}*`}
            variant="display"
          />
        </Stack>
        {pointChange !== 0 && (
          <Badge
            tone={pointChange > 0 ? 'success' : 'neutral'}
            icon={pointChange > 0 ? TrendingUp : TrendingDown}
            label={t('progress.pointChange', {
              sign: pointChange > 0 ? '+' : '−',
              count: Math.abs(pointChange),
            })}
          />
        )}
      </Row>
      <AccuracyLine points={getChartPoints(days)} />
    </Card>
  );
}
