import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ThreadView } from '../../components/forum/ThreadView';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  EmptyState,
  Screen,
  ScreenHeader,
  SkeletonList,
} from '../../components/ui';
import { usePosts } from '../../hooks/queries/usePosts';
import { useThread } from '../../hooks/queries/useThreads';
import { useLiveTopic } from '../../hooks/useLiveTopic';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/apiError';

export function ThreadScreen({
  navigation,
  route,
}: ScreenProps<'Thread'>): ReactElement {
  const { t } = useTranslation('forum');
  const { threadId } = route.params;
  const query = useThread(threadId);
  const posts = usePosts(threadId);
  useLiveTopic(`threads/${threadId}`);
  // A deleted or hidden thread must not stay on screen from the cache.
  const isGone = hasErrorCode(query.error, 'notFound');

  if (query.data && !isGone) {
    return (
      <ThreadView
        key={threadId}
        thread={query.data}
        posts={posts}
        onRefresh={() => Promise.all([query.refetch(), posts.query.refetch()])}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader onBack={navigation.goBack} />}>
      {isGone ? (
        <EmptyState
          icon={MessageCircleOff}
          tint="tintForum"
          title={t('thread.goneTitle')}
          message={t('thread.goneMessage')}
          actionLabel={t('thread.goneAction')}
          onAction={() => navigation.popTo('Forum')}
        />
      ) : (
        <QueryBoundary query={query} skeleton={<SkeletonList variant="text" />}>
          {null}
        </QueryBoundary>
      )}
    </Screen>
  );
}
