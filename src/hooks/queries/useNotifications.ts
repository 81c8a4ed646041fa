import { api } from '../../services/api';
import type { Schemas } from '../../services/apiTypes';
import { updateCachedPages } from '../../services/pagedCache';
import { writeQueue } from '../../services/writeQueue';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export type Notification = Schemas['Notification'];

const NOTIFICATIONS_KEY = ['notifications'];

export function useNotifications(): PagedQuery<Schemas['NotificationPage']> {
  return usePagedQuery({
    queryKey: NOTIFICATIONS_KEY,
    fetchPage: (cursor, signal) =>
      api.get('/notifications', { query: { cursor }, signal }),
  });
}

/** With `includeOlder`, `id` must be the newest cached notification. */
export async function markNotificationRead(
  id: string,
  includeOlder: boolean,
): Promise<void> {
  await writeQueue.enqueue({
    kind: 'change',
    method: 'post',
    path: '/notifications/{id}/read',
    params: { id },
    query: { includeOlder },
    invalidates: [NOTIFICATIONS_KEY, ['home']],
  });
  updateCachedPages<Notification>(NOTIFICATIONS_KEY, notifications =>
    notifications.map(notification =>
      includeOlder || notification.id === id
        ? { ...notification, isRead: true }
        : notification,
    ),
  );
}
