import { startTestServices } from '../../dev/testing/services';
import { liveUpdates } from './liveUpdates';
import { queryClient } from './queryClient';

async function startConnected() {
  const { platform } = await startTestServices();
  queryClient.setQueryData(['threads', '1', 'posts'], []);
  queryClient.setQueryData(['threads', '2', 'posts'], []);
  platform.sockets[0].handlers.onOpen();
  return platform.sockets;
}

function reopenSocket(sockets) {
  sockets[0].handlers.onClose();
  jest.advanceTimersByTime(1000);
  sockets[1].handlers.onOpen();
}

function getInvalidatedThreadIds() {
  return queryClient
    .getQueryCache()
    .findAll({ predicate: query => query.state.isInvalidated })
    .map(query => query.queryKey[1]);
}

beforeEach(() => jest.useFakeTimers());

test('a topic invalidates the queries under its key only', async () => {
  const [socket] = await startConnected();

  socket.handlers.onMessage('{"topic":"threads/1"}');

  expect(getInvalidatedThreadIds()).toEqual(['1']);
});

test('a reconnect invalidates every query', async () => {
  const sockets = await startConnected();

  reopenSocket(sockets);

  expect(getInvalidatedThreadIds()).toEqual(['1', '2']);
});

test('a reconnect subscribes to the followed topics again', async () => {
  const sockets = await startConnected();
  const unsubscribe = liveUpdates.subscribe('threads/1');

  reopenSocket(sockets);

  expect(sockets[1].sentMessages).toEqual(['{"subscribe":"threads/1"}']);
  unsubscribe();
});

test('a topic stays subscribed while one subscriber remains', async () => {
  const [socket] = await startConnected();
  const unsubscribeFirst = liveUpdates.subscribe('threads/1');
  const unsubscribeSecond = liveUpdates.subscribe('threads/1');

  unsubscribeFirst();

  expect(socket.sentMessages).toEqual(['{"subscribe":"threads/1"}']);
  unsubscribeSecond();
});
