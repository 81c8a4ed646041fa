import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../theme';
import { Card } from './Card';
import { ListGroup } from './ListGroup';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { Stack } from './Stack';

interface SkeletonListProps {
  count?: number;
  /** The layout being loaded: rows in one card, separate cards, or an article. */
  variant?: 'rows' | 'cards' | 'text';
}

const TITLE_WIDTHS = ['82%', '68%', '55%', '76%'] as const;

function SkeletonRow({ index }: { index: number }): ReactElement {
  return (
    <Row gap={spacing.sm} style={styles.row}>
      <Skeleton width={44} height={44} radius={radius.small} />
      <Stack flex={1} gap={spacing.xs}>
        <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
        <Skeleton width="48%" height={10} />
      </Stack>
      <Skeleton width={40} height={20} radius={radius.badge} />
    </Row>
  );
}

export function SkeletonList({
  count = 5,
  variant = 'rows',
}: SkeletonListProps): ReactElement {
  const { t } = useTranslation();
  const indexes = Array.from({ length: count }, (_, index) => index);
  return (
    <Stack
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('states.loading')}
    >
      {variant === 'rows' && (
        <ListGroup>
          {indexes.map(index => (
            <SkeletonRow key={index} index={index} />
          ))}
        </ListGroup>
      )}
      {variant === 'cards' &&
        indexes.map(index => (
          <Card key={index} style={styles.card}>
            <SkeletonRow index={index} />
            <Skeleton width="60%" height={24} radius={radius.badge} />
          </Card>
        ))}
      {variant === 'text' && (
        <Skeleton width="70%" height={28} radius={radius.badge} />
      )}
      {variant === 'text' &&
        indexes.map(index => (
          <Stack key={index} style={styles.row}>
            <Skeleton />
            <Skeleton />
            <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
          </Stack>
        ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 13 },
  card: { paddingTop: 3 },
});
