import type { Unsubscribe } from './unsubscribe';

export interface AudioClip {
  /** An absolute URL to stream, or the `uri` of a downloaded file. */
  url: string;
  /** The text shown in the lock-screen controls. */
  title: string;
  /** When `false`, `seekTo` does nothing and the lock screen offers no seeking. */
  isSeekable: boolean;
}

export type AudioEvent =
  | {
      type: 'status';
      status: 'loading' | 'playing' | 'paused';
    }
  | { type: 'progress'; positionSeconds: number; durationSeconds: number }
  | { type: 'ended' }
  | { type: 'error'; error: Error };

/** Plays one clip at a time. */
export interface AudioPlayer {
  /** Replaces the current clip and leaves it paused at position 0. */
  load(clip: AudioClip): Promise<void>;
  /** Starts buffering the clip at `url`, for a later `load`. It never rejects. */
  preload(url: string): Promise<void>;
  play(): Promise<void>;
  pause(): Promise<void>;
  seekTo(positionSeconds: number): Promise<void>;
  /** Stops playback and unloads the clip. */
  stop(): Promise<void>;
  subscribe(listener: (event: AudioEvent) => void): Unsubscribe;
}
