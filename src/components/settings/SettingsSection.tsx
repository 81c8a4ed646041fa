import type { ReactNode } from 'react';
import { spacing } from '../../theme';
import { ListGroup, Stack, Text } from '../ui';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps) {
  return (
    <Stack gap={spacing.xs}>
      <Text role="heading" variant="overline" color="textSecondary">
        {title}
      </Text>
      <ListGroup>{children}</ListGroup>
    </Stack>
  );
}
