import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { usePendingWrites } from '../../hooks/usePendingWrites';
import type { Schemas } from '../../services/apiTypes';
import type { Contribution } from '../../services/forum/writes';
import { spacing } from '../../theme';
import { QueryBoundary } from '../QueryBoundary';
import {
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  ScreenHeader,
  SkeletonList,
  Stack,
  type IconComponent,
} from '../ui';
import { ContributionSheets } from './ContributionSheets';
import { PendingPostCard, PostCard } from './PostCard';
import { ReplyComposer } from './ReplyComposer';
import { ThreadQuestion } from './ThreadQuestion';
import type { ContributionSheetName } from './useContributionActions';

interface ThreadViewProps {
  thread: Schemas['Thread'];
  posts: PagedQuery<Schemas['PostPage']>;
  onRefresh: () => unknown;
}

export function ThreadView({
  thread,
  posts: { query, items },
  onRefresh,
}: ThreadViewProps): ReactElement {
  const { t } = useTranslation('forum');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const listRef = useRef<FlatList<Schemas['Post']>>(null);
  const viewportHeight = useRef(0);
  const isFollowingEnd = useRef(false);
  const [menuTarget, setMenuTarget] = useState<Contribution>();
  const [sheetName, setSheetName] = useState<ContributionSheetName | null>(
    null,
  );
  const pendingReplies = usePendingWrites('post', '/threads/{id}/posts').filter(
    write => write.params.id === thread.id,
  );
  const { acceptedPost } = thread;
  const orderedPosts = useMemo(
    () =>
      acceptedPost
        ? [acceptedPost, ...items.filter(post => post.id !== acceptedPost.id)]
        : items,
    [acceptedPost, items],
  );

  const openMenu = useCallback((target: Contribution) => {
    isFollowingEnd.current = false;
    setMenuTarget(target);
    setSheetName('menu');
  }, []);

  /** The flag stands for a menu that only reports and blocks. */
  function getMenuIcon(target: Contribution): IconComponent {
    return user.role === 'editor' ||
      user.id === thread.authorId ||
      user.id === target.authorId
      ? Ellipsis
      : Flag;
  }

  /** Reaching the end loads the next page, so following it leads to the reply just sent. */
  function followEnd(_width: number, height: number): void {
    if (isFollowingEnd.current) {
      listRef.current?.scrollToOffset({
        offset: Math.max(0, height - viewportHeight.current),
        animated: false,
      });
    }
  }

  return (
    <Screen
      scroll={false}
      footerVariant="bar"
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          title={thread.subjectName}
          right={
            <IconButton
              icon={getMenuIcon(thread)}
              label={t('thread.actions')}
              onPress={() => openMenu(thread)}
            />
          }
        />
      }
      footer={
        thread.state === 'visible' && (
          <ReplyComposer
            threadId={thread.id}
            onSent={() => {
              isFollowingEnd.current = true;
              listRef.current?.scrollToEnd({ animated: false });
            }}
          />
        )
      }
    >
      <PagedList
        ref={listRef}
        data={orderedPosts}
        keyExtractor={post => post.id}
        renderItem={({ item }) => (
          <PostCard
            post={item}
            isAccepted={item === acceptedPost}
            menuIcon={getMenuIcon(item)}
            onOpenMenu={openMenu}
          />
        )}
        pagination={query}
        onRefresh={onRefresh}
        onLayout={event => {
          viewportHeight.current = event.nativeEvent.layout.height;
        }}
        onContentSizeChange={followEnd}
        onScrollBeginDrag={() => {
          isFollowingEnd.current = false;
        }}
        ListHeaderComponent={<ThreadQuestion thread={thread} />}
        ListEmptyComponent={
          <QueryBoundary
            compact
            query={query}
            skeleton={<SkeletonList variant="cards" count={2} />}
          >
            {thread.state === 'visible' && pendingReplies.length === 0 && (
              <EmptyState
                compact
                icon={MessageCircle}
                tint="tintForum"
                title={t('thread.noReplyTitle')}
                message={t('thread.noReplyMessage')}
              />
            )}
          </QueryBoundary>
        }
        ListFooterComponent={
          <Stack gap={spacing.sm}>
            {pendingReplies.map(write => (
              <PendingPostCard key={write.id} body={write.body.body} />
            ))}
          </Stack>
        }
      />
      {menuTarget && (
        <ContributionSheets
          key={menuTarget.id}
          thread={thread}
          target={menuTarget}
          sheetName={sheetName}
          onSheetChange={setSheetName}
        />
      )}
    </Screen>
  );
}
