import type { Platform, Socket } from '../platform';
import { getBackoffDelayMs } from '../utils/backoff';
import { queryClient } from './queryClient';

/** Keeps one socket to `/events` and invalidates the query key that each message names. */
class LiveUpdates {
  private readonly subscriberCounts = new Map<string, number>();
  private openSocket: (() => Socket) | undefined;
  private socket: Socket | undefined;
  private isOpen = false;
  private hasMissedEvents = false;
  private failureCount = 0;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  start(platform: Platform, token: string): void {
    const url = `${platform.apiUrl.replace(/^http/, 'ws')}/events`;
    this.hasMissedEvents = false;
    this.failureCount = 0;
    this.openSocket = () =>
      platform.openSocket(url, token, {
        onOpen: () => this.handleOpen(),
        onMessage: data => this.handleMessage(data),
        onClose: () => this.handleClose(),
      });
  }

  stop(): void {
    this.disconnect();
    this.openSocket = undefined;
  }

  /** Does nothing before `start` or while a socket exists. */
  connect(): void {
    clearTimeout(this.reconnectTimer);
    this.socket ??= this.openSocket?.();
  }

  disconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.socket?.close();
    this.socket = undefined;
    this.isOpen = false;
    this.hasMissedEvents = true;
  }

  /** Follows a public topic until the returned function is called. */
  subscribe(topic: string): () => void {
    const count = this.subscriberCounts.get(topic) ?? 0;
    this.subscriberCounts.set(topic, count + 1);
    if (count === 0) {
      this.send({ subscribe: topic });
    }
    return () => {
      const remainingCount = (this.subscriberCounts.get(topic) ?? 1) - 1;
      if (remainingCount > 0) {
        this.subscriberCounts.set(topic, remainingCount);
      } else {
        this.subscriberCounts.delete(topic);
        this.send({ unsubscribe: topic });
      }
    };
  }

  private send(message: { subscribe: string } | { unsubscribe: string }): void {
    if (this.isOpen) {
      this.socket?.send(JSON.stringify(message));
    }
  }

  private handleOpen(): void {
    this.isOpen = true;
    this.failureCount = 0;
    for (const topic of this.subscriberCounts.keys()) {
      this.send({ subscribe: topic });
    }
    if (this.hasMissedEvents) {
      this.hasMissedEvents = false;
      queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    }
  }

  private handleMessage(data: string): void {
    const { topic }: { topic?: string } = JSON.parse(data);
    if (topic) {
      queryClient.invalidateQueries({ queryKey: topic.split('/') });
    }
  }

  private handleClose(): void {
    this.socket = undefined;
    this.disconnect();
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(
      () => this.connect(),
      getBackoffDelayMs(this.failureCount),
    );
  }
}

export const liveUpdates = new LiveUpdates();
