import { createApiError, createUser } from '../../../dev/api';
import { startTestServices } from '../../../dev/testing/services';
import { useSessionStore } from '../../store/session';
import { queryClient } from '../queryClient';
import { signIn } from '../session';
import { timedAnswerQueue, writeQueue } from '.';

const CITIES = ['Lyon', 'Lille', 'Nantes', 'Brest', 'Pau'];

function enqueueCity(city, options = {}, queue = writeQueue) {
  return queue.enqueue({
    kind: 'profile',
    method: 'patch',
    path: '/me',
    body: { city },
    ...options,
  });
}

async function startOffline(cities = []) {
  const context = await startTestServices();
  context.platform.connectivity.setOnline(false);
  for (const city of cities) {
    await enqueueCity(city);
  }
  return context;
}

function reconnect({ platform }) {
  platform.connectivity.setOnline(true);
  return writeQueue.flush();
}

function getSentCities({ api }) {
  return api.getRequests('patch', '/me').map(({ body }) => body.city);
}

beforeEach(() => jest.useFakeTimers());

test('writes queued offline are sent in order on reconnect', async () => {
  const context = await startOffline(CITIES);

  context.platform.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getSentCities(context)).toEqual(CITIES);
});

test('twelve writes keep their order across a restart', async () => {
  const cities = Array.from({ length: 12 }, (_, index) => `City ${index}`);
  const context = await startOffline(cities);

  await startTestServices(context);
  await reconnect(context);

  expect(getSentCities(context)).toEqual(cities);
});

test('S1: a write resent after a lost response and a restart keeps its idempotency key', async () => {
  const context = await startOffline(['Lyon']);
  context.api.fail('patch', '/me', 0, 'unreachable');
  await expect(reconnect(context)).rejects.toThrow('unreachable');

  context.api.on('patch', '/me', createUser());
  await startTestServices(context);
  await writeQueue.flush();

  const [first, second] = context.api.getRequests('patch', '/me');
  expect(second.idempotencyKey).toBe(first.idempotencyKey);
});

test('S1: parallel flushes send a write once', async () => {
  const context = await startOffline(['Lyon']);

  await Promise.all([reconnect(context), writeQueue.flush()]);

  expect(getSentCities(context)).toEqual(['Lyon']);
});

test('S2: a 422 on the second of five writes leaves one failed write and sends the rest', async () => {
  const context = await startOffline(CITIES);
  context.api.on('patch', '/me', ({ body }) => {
    if (body.city === 'Lille') {
      throw createApiError(422, 'validationFailed');
    }
    return createUser();
  });

  await reconnect(context);
  await startTestServices(context);

  expect(getSentCities(context)).toEqual(CITIES);
  expect(writeQueue.getState()).toMatchObject({
    pending: [],
    failed: [{ body: { city: 'Lille' }, failure: { status: 422 } }],
  });
});

describe('S3: after a 401 with five queued writes', () => {
  async function expireWithQueuedWrites() {
    const context = await startOffline(CITIES);
    context.api.fail('patch', '/me', 401, 'unauthenticated');
    context.platform.connectivity.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);
    context.api.on('patch', '/me', createUser());
    return context;
  }

  function getCitiesSentWith({ api }, token) {
    return api
      .getRequests('patch', '/me')
      .filter(request => request.token === token)
      .map(({ body }) => body.city);
  }

  test('the session ends as expired', async () => {
    await expireWithQueuedWrites();

    expect(useSessionStore.getState()).toEqual({
      session: null,
      endReason: 'expired',
    });
  });

  test('all five are sent when the same user signs in', async () => {
    const context = await expireWithQueuedWrites();

    await signIn('second-token', createUser());
    await writeQueue.flush();

    expect(getCitiesSentWith(context, 'second-token')).toEqual(CITIES);
  });

  test('none is sent for another user', async () => {
    const context = await expireWithQueuedWrites();

    await signIn('other-token', createUser({ id: 'other-user' }));
    await writeQueue.flush();

    expect(getCitiesSentWith(context, 'other-token')).toEqual([]);
  });
});

test('a 503 keeps the write and retries it after the backoff delay', async () => {
  const context = await startTestServices();
  context.api.fail('patch', '/me', 503, 'internalError');
  await enqueueCity('Lyon');
  await jest.advanceTimersByTimeAsync(0);

  context.api.on('patch', '/me', createUser());
  await jest.advanceTimersByTimeAsync(1000);

  expect(getSentCities(context)).toEqual(['Lyon', 'Lyon']);
  expect(writeQueue.getState().pending).toEqual([]);
});

test('a 429 is not retried before its Retry-After', async () => {
  const context = await startTestServices();
  context.api.fail('patch', '/me', 429, 'busy', { retryAfterSeconds: 30 });
  await enqueueCity('Lyon');

  await jest.advanceTimersByTimeAsync(29_000);

  expect(getSentCities(context)).toEqual(['Lyon']);
});

test('unsent writes with one coalescing key are sent as the last one', async () => {
  const context = await startOffline();
  await enqueueCity('Lyon', { coalesceKey: 'city' });
  await enqueueCity('Lille', { coalesceKey: 'city' });

  await reconnect(context);

  expect(getSentCities(context)).toEqual(['Lille']);
});

test('a write that may have reached the server is not replaced', async () => {
  const context = await startTestServices();
  context.api.fail('patch', '/me', 0, 'timeout');
  await enqueueCity('Lyon', { coalesceKey: 'city' });
  await jest.advanceTimersByTimeAsync(0);

  await enqueueCity('Lille', { coalesceKey: 'city' });

  expect(writeQueue.getPending('patch', '/me')).toMatchObject([
    { body: { city: 'Lyon' } },
    { body: { city: 'Lille' } },
  ]);
});

test('enqueuing behind 200 writes stores one value', async () => {
  const { platform } = await startOffline(Array(200).fill('Lyon'));
  const setItem = jest.spyOn(platform.keyValueStorage, 'setItem');

  await enqueueCity('Lille');

  expect(setItem).toHaveBeenCalledTimes(1);
  expect(setItem.mock.calls[0][1]).not.toContain('Lyon');
});

test('a write that cannot be stored is rejected and not sent', async () => {
  const context = await startTestServices();
  jest
    .spyOn(context.platform.keyValueStorage, 'setItem')
    .mockRejectedValueOnce(new Error('disk full'));

  await expect(enqueueCity('Lyon')).rejects.toThrow('disk full');

  expect(getSentCities(context)).toEqual([]);
});

test('a blocked main queue does not delay a timed answer', async () => {
  const context = await startTestServices();
  context.api.on('patch', '/me', ({ body }) =>
    body.city === 'Lyon' ? new Promise(() => {}) : createUser(),
  );
  await enqueueCity('Lyon');

  await enqueueCity('Lille', {}, timedAnswerQueue);
  await timedAnswerQueue.flush();

  expect(getSentCities(context)).toEqual(['Lyon', 'Lille']);
});

test('flush rejects with the code offline while offline', async () => {
  await startOffline(['Lyon']);

  await expect(writeQueue.flush()).rejects.toMatchObject({ code: 'offline' });
});

test('a success listener receives the response and the write', async () => {
  const context = await startOffline(['Pau']);
  const listener = jest.fn();
  const unsubscribe = writeQueue.onSuccess('patch', '/me', listener);

  await reconnect(context);
  unsubscribe();

  expect(listener.mock.calls).toMatchObject([
    [{ city: 'Pau' }, { body: { city: 'Pau' } }],
  ]);
});

test('a sent write invalidates the queries that it names', async () => {
  const context = await startOffline();
  queryClient.setQueryData(['notes', '1'], 'cached');
  await enqueueCity('Lyon', { invalidates: [['notes']] });

  await reconnect(context);

  expect(queryClient.getQueryState(['notes', '1']).isInvalidated).toBe(true);
});

test('a retried failed write leaves the failed list', async () => {
  const context = await startOffline(['Lyon']);
  context.api.fail('patch', '/me', 403, 'forbidden');
  await reconnect(context);
  context.api.on('patch', '/me', createUser());

  await writeQueue.retryFailed(writeQueue.getState().failed[0]);
  await writeQueue.flush();

  expect(getSentCities(context)).toEqual(['Lyon', 'Lyon']);
  expect(writeQueue.getState()).toMatchObject({ pending: [], failed: [] });
});

test('a write stored in format version 1 is sent', async () => {
  const context = await startTestServices();
  await context.platform.keyValueStorage.setItem(
    `user/${context.api.user.id}/queue/main/7`,
    '{"version":1,"write":{"kind":"profile","method":"patch","path":"/me","body":{"city":"Pau"},"id":"a","sequence":7,"createdAt":"2027-01-11T09:00:00.000Z"}}',
  );

  await startTestServices(context);
  await writeQueue.flush();

  expect(getSentCities(context)).toEqual(['Pau']);
});
