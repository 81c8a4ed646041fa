import type { OpenSocket, SocketHandlers } from '../../../src/platform';

/** The test plays the server by calling `handlers`. */
export interface MemorySocket {
  url: string;
  token: string;
  handlers: SocketHandlers;
  isClosed: boolean;
}

export function createMemorySockets(): {
  sockets: MemorySocket[];
  openSocket: OpenSocket;
} {
  const sockets: MemorySocket[] = [];
  return {
    sockets,
    openSocket(url, token, handlers) {
      const socket = { url, token, handlers, isClosed: false };
      sockets.push(socket);
      return {
        close() {
          socket.isClosed = true;
        },
      };
    },
  };
}
