import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { applyFrenchSpacing } from '../../i18n';
import type { Schemas } from '../../services/apiTypes';
import { spacing } from '../../theme';
import { PhotoStrip } from '../media/PhotoStrip';
import { Divider, Notice, Row, SectionHeader, Stack, Text } from '../ui';
import { AuthorLine } from './AuthorLine';
import { VoteButton } from './VoteButton';

/** The thread's own text, down to the heading of its replies. */
export function ThreadQuestion({
  thread,
}: {
  thread: Schemas['Thread'];
}): ReactElement {
  const { t } = useTranslation('forum');
  return (
    <Stack gap={spacing.sm}>
      {thread.state !== 'visible' && (
        <Notice
          tone={thread.state === 'hidden' ? 'info' : 'danger'}
          icon={EyeOff}
          message={t(`thread.${thread.state}`)}
        />
      )}
      <Text role="heading" variant="title" selectable>
        {applyFrenchSpacing(thread.title)}
      </Text>
      <Text selectable>{applyFrenchSpacing(thread.body)}</Text>
      <PhotoStrip urls={thread.imageUrls} />
      <Row>
        <AuthorLine
          authorName={thread.authorName}
          createdAt={thread.createdAt}
          editedAt={thread.editedAt}
        />
        <VoteButton target={thread} />
      </Row>
      <Divider />
      {thread.replyCount > 0 && (
        <SectionHeader title={t('replies', { count: thread.replyCount })} />
      )}
    </Stack>
  );
}
