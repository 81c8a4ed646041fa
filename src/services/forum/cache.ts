import type { InfiniteData } from '@tanstack/react-query';
import type { Schemas } from '../apiTypes';
import { queryClient } from '../queryClient';

export const threadKeys = {
  lists: ['threads', 'list'],
  getThread: (threadId: string) => ['threads', threadId],
  getPosts: (threadId: string) => ['threads', threadId, 'posts'],
};

type VoteResult = Schemas['VoteResult'];
type Pages<Item> = InfiniteData<{ items: Item[]; nextCursor?: string }>;

function setVote<Item extends VoteResult & { id: string }>(
  item: Item,
  id: string,
  vote: VoteResult,
): Item {
  return item.id === id ? { ...item, ...vote } : item;
}

/** Shows `vote` on the thread or post `targetId` in every cached list and in the thread `threadId`. */
export function cacheVote(
  threadId: string,
  targetId: string,
  vote: VoteResult,
): void {
  const listKey =
    targetId === threadId ? threadKeys.lists : threadKeys.getPosts(threadId);
  queryClient.setQueriesData<Pages<VoteResult & { id: string }>>(
    { queryKey: listKey },
    data =>
      // `undefined` leaves a query as it is, so a list without the target is not stored again.
      data?.pages.some(page => page.items.some(item => item.id === targetId))
        ? {
            ...data,
            pages: data.pages.map(page => ({
              ...page,
              items: page.items.map(item => setVote(item, targetId, vote)),
            })),
          }
        : undefined,
  );
  queryClient.setQueryData<Schemas['Thread']>(
    threadKeys.getThread(threadId),
    thread =>
      thread && {
        ...setVote(thread, targetId, vote),
        acceptedPost:
          thread.acceptedPost && setVote(thread.acceptedPost, targetId, vote),
      },
  );
}

/** Appends a reply to its thread's last page, if that page is loaded and lacks it. */
export function cacheNewPost(post: Schemas['Post']): void {
  queryClient.setQueryData<Pages<Schemas['Post']>>(
    threadKeys.getPosts(post.threadId),
    data => {
      const lastPage = data?.pages[data.pages.length - 1];
      if (
        !data ||
        !lastPage ||
        lastPage.nextCursor ||
        lastPage.items.some(item => item.id === post.id)
      ) {
        return undefined;
      }
      return {
        ...data,
        pages: [
          ...data.pages.slice(0, -1),
          { items: [...lastPage.items, post] },
        ],
      };
    },
  );
}

export function cacheThread(thread: Schemas['Thread']): void {
  queryClient.setQueryData(threadKeys.getThread(thread.id), thread);
}
