import type { OpenSocket } from '../../../src/platform';

/** A browser cannot set headers on a WebSocket, so the dev server reads `token` from the query. */
export const openSocket: OpenSocket = (url, token, handlers) => {
  const authenticatedUrl = new URL(url);
  authenticatedUrl.searchParams.set('token', token);
  const socket = new WebSocket(authenticatedUrl);
  const subscription = new AbortController();
  const options = { signal: subscription.signal };

  function close(): void {
    subscription.abort();
    socket.close();
  }

  function disconnect(): void {
    close();
    handlers.onClose();
  }

  socket.addEventListener(
    'open',
    () => (navigator.onLine ? handlers.onOpen() : disconnect()),
    options,
  );
  socket.addEventListener(
    'message',
    event => handlers.onMessage(event.data),
    options,
  );
  socket.addEventListener('close', disconnect, options);
  // A loopback connection survives the loss of the network, unlike a phone's.
  window.addEventListener('offline', disconnect, options);
  return { send: data => socket.send(data), close };
};
