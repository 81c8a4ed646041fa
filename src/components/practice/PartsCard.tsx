import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Progress } from '../../hooks/queries/useProgress';
import { usePlatform } from '../../platform';
import { findWeakestPart, getAccuracy } from '../../services/practice/accuracy';
import { spacing, useTheme } from '../../theme';
import { useFormat } from '../../utils/format';
import { Badge, Card, Row, Text } from '../ui';
import { ChartFrame } from './ChartFrame';
import { PartAccuracyList } from './PartAccuracyList';
import { usePartNames } from './usePartNames';

const BAR_HEIGHT = 88;

/** Accuracy by part. The ten CFA topics have names too long for columns, so their bars are rows. */
export function PartsCard({
  progress: { exam, parts },
}: {
  progress: Progress;
}): ReactElement {
  const { t } = useTranslation('practice');
  const { BarChart } = usePlatform();
  const { colors, typography } = useTheme();
  const { formatPercent } = useFormat();
  const { getPartLabel } = usePartNames();
  const weakestPart = findWeakestPart(parts);
  const practisedParts = parts.filter(({ answeredCount }) => answeredCount > 0);
  return (
    <Card gap={spacing.sm}>
      <Row wrap justify="space-between">
        <Text role="heading" variant="headline">
          {t(exam === 'TOEIC' ? 'progress.byPart' : 'progress.byTopic')}
        </Text>
        {weakestPart && (
          <Badge
            color="tintPractice"
            label={t('progress.weakest', { part: getPartLabel(weakestPart) })}
          />
        )}
      </Row>
      {exam === 'CFA' ? (
        <PartAccuracyList parts={practisedParts} />
      ) : (
        <ChartFrame
          height={BAR_HEIGHT}
          label={practisedParts
            .map(
              item =>
                `${getPartLabel(item.part)}: ${formatPercent(getAccuracy(item))}`,
            )
            .join(', ')}
        >
          {width => (
            <BarChart
              bars={parts.map(item => ({
                value: getAccuracy(item) * 100,
                label: `P${item.part}`,
                valueLabel:
                  item.answeredCount > 0
                    ? formatPercent(getAccuracy(item))
                    : '–',
                color:
                  item.part === weakestPart ? colors.warning : colors.primary,
              }))}
              maxValue={100}
              width={width}
              height={BAR_HEIGHT}
              barWidth={20}
              axisColor={colors.border}
              labelStyle={{ ...typography.micro, color: colors.textSecondary }}
              valueLabelStyle={{
                ...typography.micro,
                color: colors.textPrimary,
              }}
            />
          )}
        </ChartFrame>
      )}
    </Card>
  );
}
