import { onlineManager } from '@tanstack/react-query';
import { getSessionToken } from '../store/session';
import { api } from './api';
import { writeQueues } from './writeQueue';

/** Probes the server, since the system can wrongly report being offline, then sends the queued writes. */
export async function retryConnection(): Promise<void> {
  await api.get('/healthz');
  onlineManager.setOnline(true);
  if (getSessionToken()) {
    await Promise.all(Object.values(writeQueues).map(queue => queue.flush()));
  }
}
