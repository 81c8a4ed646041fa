import { startTestServices } from '../../dev/testing/services';
import { usePreferencesStore } from '../store/preferences';
import { useSessionStore } from '../store/session';
import { api } from './api';
import { draftStore } from './drafts';
import { queryClient } from './queryClient';
import { flushQueryCache, signOut } from './session';

async function startWithUserData() {
  const context = await startTestServices();
  queryClient.setQueryData(['notes'], []);
  draftStore.set('thread', 'Bonjour');
  await flushQueryCache();
  return context;
}

function getUserKeys({ platform }) {
  return [...platform.keyValueStorage.values.keys()].filter(key =>
    key.startsWith('user/'),
  );
}

beforeEach(() => jest.useFakeTimers());

test('a draft survives a restart', async () => {
  const context = await startWithUserData();

  await startTestServices(context);

  expect(draftStore.get('thread')).toBe('Bonjour');
});

test('the theme preference survives a restart', async () => {
  const context = await startTestServices();
  usePreferencesStore.getState().setTheme('dark');

  await startTestServices(context);

  expect(usePreferencesStore.getState().theme).toBe('dark');
});

test('sign-out revokes the token and erases the stored data', async () => {
  const context = await startWithUserData();

  await signOut();

  expect(context.api.getRequests('post', '/auth/sign-out')).toMatchObject([
    { token: `token-${context.api.user.id}` },
  ]);
  expect(getUserKeys(context)).toEqual([]);
  expect(context.platform.secureStorage.values.size).toBe(0);
});

test('403 accountClosed erases the stored data, downloads and reminder', async () => {
  const context = await startWithUserData();
  const removeAll = jest.spyOn(context.platform.files, 'removeAll');
  const cancel = jest.spyOn(context.platform.reminders, 'cancel');
  context.api.fail('get', '/me', 403, 'accountClosed');

  await expect(api.get('/me')).rejects.toThrow('accountClosed');
  await jest.advanceTimersByTimeAsync(0);

  expect(useSessionStore.getState().endReason).toBe('accountClosed');
  expect(getUserKeys(context)).toEqual([]);
  expect(removeAll).toHaveBeenCalledTimes(1);
  expect(cancel).toHaveBeenCalledTimes(1);
});

test('403 accountSuspended signs out and keeps the stored data', async () => {
  const context = await startWithUserData();
  context.api.fail('get', '/me', 403, 'accountSuspended');

  await expect(api.get('/me')).rejects.toThrow('accountSuspended');
  await jest.advanceTimersByTimeAsync(0);

  expect(useSessionStore.getState().endReason).toBe('accountSuspended');
  expect(getUserKeys(context)).toContain(
    `user/${context.api.user.id}/drafts/thread`,
  );
});

test('a token left in the keychain by an uninstall opens no session', async () => {
  const context = await startTestServices();
  context.platform.keyValueStorage.values.clear();

  await startTestServices({ ...context, user: null });

  expect(useSessionStore.getState().session).toBeNull();
});
