import type { Schemas } from '../apiTypes';
import { writeQueue } from '../writeQueue';
import { cacheVote, threadKeys } from './cache';

/** What a user can vote on, report, edit or delete. */
export type Contribution = Schemas['Thread'] | Schemas['Post'];

export function isPost(
  contribution: Contribution,
): contribution is Schemas['Post'] {
  return 'threadId' in contribution;
}

export async function toggleVote(target: Contribution): Promise<void> {
  const threadId = isPost(target) ? target.threadId : target.id;
  const hasVoted = !target.hasVoted;
  await writeQueue.enqueue({
    kind: 'change',
    method: 'put',
    path: isPost(target) ? '/posts/{id}/vote' : '/threads/{id}/vote',
    params: { id: target.id },
    body: { hasVoted },
    coalesceKey: `vote/${target.id}`,
    invalidates: [threadKeys.getThread(threadId)],
  });
  cacheVote(threadId, target.id, {
    hasVoted,
    upvotes: target.upvotes + (hasVoted ? 1 : -1),
  });
}

export async function enqueueReply(
  threadId: string,
  body: string,
): Promise<void> {
  await writeQueue.enqueue({
    kind: 'post',
    method: 'post',
    path: '/threads/{id}/posts',
    params: { id: threadId },
    body: { body },
    invalidates: [threadKeys.getThread(threadId)],
    summary: body,
  });
}

export async function enqueueThread(
  input: Schemas['ThreadInput'],
): Promise<void> {
  await writeQueue.enqueue({
    kind: 'post',
    method: 'post',
    path: '/threads',
    body: input,
    invalidates: [threadKeys.lists],
    summary: `${input.title}\n${input.body}`,
  });
}
