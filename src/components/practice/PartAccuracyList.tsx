import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  findWeakestPart,
  getAccuracy,
  type PartAccuracy,
} from '../../services/practice/accuracy';
import { isToeicPart } from '../../services/practice/exams';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';
import { ProgressBar, Row, Stack, Text } from '../ui';
import { usePartNames } from './usePartNames';

export function PartAccuracyList({
  parts,
}: {
  parts: PartAccuracy[];
}): ReactElement {
  const { getPartName } = usePartNames();
  const { formatPercent } = useFormat();
  const weakestPart = findWeakestPart(parts);
  return (
    <Stack gap={spacing.md}>
      {parts.map(accuracy => {
        const { part } = accuracy;
        const value = getAccuracy(accuracy);
        return (
          <Row key={part}>
            {isToeicPart(part) && (
              <Text
                variant="caption"
                color="textSecondary"
                style={styles.number}
              >
                {part}
              </Text>
            )}
            <Text variant="caption" weight="semiBold" style={styles.name}>
              {getPartName(part)}
            </Text>
            <ProgressBar
              value={value}
              label={getPartName(part)}
              color={part === weakestPart ? 'warning' : 'primary'}
              style={styles.bar}
            />
            <Text
              variant="label"
              weight="bold"
              align="right"
              style={styles.percent}
            >
              {formatPercent(value)}
            </Text>
          </Row>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 12 },
  name: { flex: 1 },
  bar: { width: '34%' },
  percent: { minWidth: 46 },
});
