import type { Schemas } from './apiTypes';
import { writeQueue } from './writeQueue';

/** Queues a change of one profile field. `useCurrentUser` shows it at once, also offline. */
export function enqueueProfileUpdate<
  Field extends 'language' | 'emailNotifications',
>(field: Field, value: Schemas['User'][Field]): Promise<unknown> {
  return writeQueue.enqueue({
    kind: 'profile',
    method: 'patch',
    path: '/me',
    body: { [field]: value },
    coalesceKey: `me/${field}`,
  });
}
