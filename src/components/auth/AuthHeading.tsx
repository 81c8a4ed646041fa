import { spacing } from '../../theme';
import { HighlightedTitle, RichText, Stack } from '../ui';

interface AuthHeadingProps {
  title: string;
  message: string;
}

export function AuthHeading({ title, message }: AuthHeadingProps) {
  return (
    <Stack gap={spacing.xs}>
      <HighlightedTitle text={title} />
      <RichText text={message} color="textSecondary" boldColor="textPrimary" />
    </Stack>
  );
}
