import { WriteQueue } from './WriteQueue';

export type * from './types';
export { filterWrites, WriteQueue } from './WriteQueue';

export const writeQueue = new WriteQueue(60_000);

/** Carries a timed attempt's answers, which no other write and no long backoff may delay. */
export const timedAnswerQueue = new WriteQueue(3000);

/** Every queue, by the name of its storage scope. */
export const writeQueues = { main: writeQueue, timed: timedAnswerQueue };

export function resumeWriteQueues(): void {
  Object.values(writeQueues).forEach(queue => queue.resume());
}
