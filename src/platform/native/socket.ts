import type { OpenSocket } from '../socket';

export const openSocket: OpenSocket = (url, token, handlers) => {
  const socket = new WebSocket(url, null, {
    headers: { Authorization: `Bearer ${token}` },
  });
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = event => handlers.onMessage(event.data);
  // React Native also reports a failed connection with a close event.
  socket.onclose = () => handlers.onClose();

  return {
    send: data => socket.send(data),
    close() {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
};
