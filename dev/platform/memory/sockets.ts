import type { OpenSocket, SocketHandlers } from '../../../src/platform';

/** The test plays the server by calling `handlers`. */
export interface MemorySocket {
  url: string;
  token: string;
  handlers: SocketHandlers;
  sentMessages: string[];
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
      const socket: MemorySocket = {
        url,
        token,
        handlers,
        sentMessages: [],
        isClosed: false,
      };
      sockets.push(socket);
      return {
        send(data) {
          socket.sentMessages.push(data);
        },
        close() {
          socket.isClosed = true;
        },
      };
    },
  };
}
