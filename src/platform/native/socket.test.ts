import { openSocket } from './socket';

const url = 'wss://api.jalon.test/events';
const handlers = {
  onOpen: jest.fn(),
  onMessage: jest.fn(),
  onClose: jest.fn(),
};

beforeEach(() => {
  global.WebSocket = jest.fn(() => ({
    close() {
      this.onclose?.();
    },
  }));
});

test('the token travels in a header', () => {
  openSocket(url, 'secret', handlers);

  expect(WebSocket).toHaveBeenCalledWith(url, null, {
    headers: { Authorization: 'Bearer secret' },
  });
});

test('closing a socket does not report a lost connection', () => {
  openSocket(url, 'secret', handlers).close();

  expect(handlers.onClose).not.toHaveBeenCalled();
});
