import { onlineManager } from '@tanstack/react-query';
import type { Platform } from '../platform';
import {
  useSessionStore,
  type Session,
  type SessionEndReason,
} from '../store/session';
import { api } from './api';
import type { Schemas } from './apiTypes';
import { getPlatform } from './currentPlatform';
import { draftStore } from './drafts';
import { liveUpdates } from './liveUpdates';
import { queryClient } from './queryClient';
import { QueryPersister } from './queryPersistence';
import { createUserStorage } from './scopedStorage';
import { writeQueues } from './writeQueue';

const TOKEN_KEY = 'sessionToken';

/** Kept outside the keychain, which outlives an uninstall on iOS: a new install starts signed out. */
const USER_KEY = 'device/sessionUser';

export const currentUserKey = ['me'] as const;

let queryPersister: QueryPersister | undefined;

/** Loads the user's cache, queues and drafts, then shows the signed-in screens. */
async function openSession(
  token: string,
  user: Schemas['User'],
  isUserFresh: boolean,
): Promise<void> {
  const platform = getPlatform();
  const storage = createUserStorage(platform.keyValueStorage, user.id);
  queryClient.clear();
  queryPersister = new QueryPersister(
    queryClient,
    storage.createScope('cache'),
  );
  await Promise.all([
    queryPersister.start(),
    draftStore.open(storage.createScope('drafts')),
    ...Object.entries(writeQueues).map(([name, queue]) =>
      queue.open(storage.createScope(`queue/${name}`)),
    ),
  ]);
  if (isUserFresh) {
    setCurrentUser(user);
  }
  liveUpdates.start(platform, token);
  if (onlineManager.isOnline()) {
    liveUpdates.connect();
  }
  useSessionStore.setState({
    session: { token, user, storage },
    endReason: null,
  });
}

/** Stops all activity of the session and leaves its stored data in place. */
export async function closeSession(
  endReason: SessionEndReason | null = null,
): Promise<Session | null> {
  const { session } = useSessionStore.getState();
  useSessionStore.setState({ session: null, endReason });
  liveUpdates.stop();
  draftStore.close();
  const pendingSaves = [
    queryPersister?.stop(),
    ...Object.values(writeQueues).map(queue => queue.close()),
  ];
  queryPersister = undefined;
  queryClient.clear();
  await Promise.all(pendingSaves);
  return session;
}

async function removeCredentials(): Promise<void> {
  const { keyValueStorage, secureStorage } = getPlatform();
  await keyValueStorage.removeItem(USER_KEY);
  await secureStorage.removeItem(TOKEN_KEY);
}

export async function restoreSession(): Promise<void> {
  const { keyValueStorage, secureStorage } = getPlatform();
  const [token, userJson] = await Promise.all([
    secureStorage.getItem(TOKEN_KEY),
    keyValueStorage.getItem(USER_KEY),
  ]);
  if (token && userJson) {
    await openSession(token, JSON.parse(userJson), false);
  }
}

export async function storeCredentials(
  { keyValueStorage, secureStorage }: Platform,
  token: string,
  user: Schemas['User'],
): Promise<void> {
  await secureStorage.setItem(TOKEN_KEY, token);
  await keyValueStorage.setItem(USER_KEY, JSON.stringify(user));
}

export async function signIn(
  token: string,
  user: Schemas['User'],
): Promise<void> {
  await storeCredentials(getPlatform(), token, user);
  await openSession(token, user, true);
}

/** Updates what `useCurrentUser` returns, from a response that carries the user. */
export function setCurrentUser(user: Schemas['User']): void {
  queryClient.setQueryData(currentUserKey, user);
}

/** Returns to sign-in and keeps the user's queues, cache and drafts for their next session. */
export async function expireSession(reason: SessionEndReason): Promise<void> {
  await closeSession(reason);
  await removeCredentials();
}

/** Ends the session and erases the user's cache, queues, drafts, downloads and reminders. */
export async function wipeLocalData(
  endReason: SessionEndReason | null = null,
): Promise<void> {
  const { audioPlayer, files, reminders } = getPlatform();
  const session = await closeSession(endReason);
  await Promise.all([
    removeCredentials(),
    session?.storage.clear(),
    audioPlayer.stop(),
    files.removeAll(),
    reminders.cancel(),
  ]);
}

/** Revokes the session and wipes the device. Screens call `useSignOut`, which asks first. */
export async function signOut(): Promise<void> {
  // The token leaves the device either way, so sign-out does not wait for the network.
  api.post('/auth/sign-out').catch(console.warn);
  await wipeLocalData();
}

/** Writes the query cache's pending changes to storage now. */
export async function flushQueryCache(): Promise<void> {
  await queryPersister?.flush();
}
