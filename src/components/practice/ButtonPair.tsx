import type { ReactElement } from 'react';
import { Row, Stack } from '../ui';

interface ButtonPairProps {
  children: [ReactElement, ReactElement];
  /** Gives the first button only the width of its label. */
  isFirstCompact?: boolean;
}

export function ButtonPair({
  children: [first, second],
  isFirstCompact = false,
}: ButtonPairProps): ReactElement {
  return (
    <Row>
      <Stack flex={isFirstCompact ? undefined : 1}>{first}</Stack>
      <Stack flex={1}>{second}</Stack>
    </Row>
  );
}
