export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  /** Called once when the connection fails or ends, except after `close()`. */
  onClose(): void;
}

export interface Socket {
  /** Sends a text frame. Call it only after `onOpen`. */
  send(data: string): void;
  close(): void;
}

/** Opens a WebSocket to `url` (`ws:` or `wss:`), authenticated by the session `token`. */
export type OpenSocket = (
  url: string,
  token: string,
  handlers: SocketHandlers,
) => Socket;
