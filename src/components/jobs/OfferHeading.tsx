import type { ReactElement, ReactNode } from 'react';
import { spacing } from '../../theme';
import { Row, Stack, Text } from '../ui';
import { CompanyTile } from './CompanyTile';

interface OfferHeadingProps {
  companyName: string;
  title: string;
  /** Joined into the second line. */
  facts: string[];
  right?: ReactNode;
}

export function OfferHeading({
  companyName,
  title,
  facts,
  right,
}: OfferHeadingProps): ReactElement {
  return (
    <Row gap={spacing.sm}>
      <CompanyTile name={companyName} />
      <Stack flex={1} gap={2}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {facts.join(' · ')}
        </Text>
      </Stack>
      {right}
    </Row>
  );
}
