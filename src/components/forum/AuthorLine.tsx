import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../utils/format';
import { Avatar, IconTile, Row, Stack, Text } from '../ui';

/** A deleted user has no `name`. */
export function AuthorAvatar({
  name,
  size,
}: {
  name?: string;
  size: number;
}): ReactElement {
  return name ? (
    <Avatar name={name} size={size} />
  ) : (
    <IconTile icon={UserRound} iconColor="textSecondary" size={size} round />
  );
}

interface AuthorLineProps {
  authorName?: string;
  createdAt: string;
  editedAt?: string;
}

export function AuthorLine({
  authorName,
  createdAt,
  editedAt,
}: AuthorLineProps): ReactElement {
  const { t } = useTranslation(['forum', 'common']);
  const { formatRelativeTime } = useFormat();
  const time = formatRelativeTime(createdAt);
  return (
    <Row flex={1} gap={10}>
      <AuthorAvatar name={authorName} size={36} />
      <Stack flex={1} gap={0}>
        <Text variant="label" numberOfLines={1}>
          {authorName ?? t('common:deletedUser')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {editedAt ? t('edited', { time }) : time}
        </Text>
      </Stack>
    </Row>
  );
}
