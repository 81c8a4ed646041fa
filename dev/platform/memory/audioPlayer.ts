import type { AudioClip, AudioEvent, AudioPlayer } from '../../../src/platform';
import { createEventChannel } from '../../../src/platform/eventChannel';

export interface MemoryAudioPlayer extends AudioPlayer {
  clip: AudioClip | null;
  isPlaying: boolean;
  positionSeconds: number;
  preloadedUrls: string[];
  emit(event: AudioEvent): void;
}

export function createMemoryAudioPlayer(): MemoryAudioPlayer {
  const events = createEventChannel<AudioEvent>();

  function setPlaying(isPlaying: boolean): void {
    player.isPlaying = isPlaying;
    events.emit({ type: 'status', status: isPlaying ? 'playing' : 'paused' });
  }

  const player: MemoryAudioPlayer = {
    ...events,
    clip: null,
    isPlaying: false,
    positionSeconds: 0,
    preloadedUrls: [],
    async load(clip) {
      player.clip = clip;
      player.positionSeconds = 0;
      setPlaying(false);
    },
    async preload(url) {
      player.preloadedUrls.push(url);
    },
    play: async () => setPlaying(true),
    pause: async () => setPlaying(false),
    async seekTo(positionSeconds) {
      if (player.clip?.isSeekable) {
        player.positionSeconds = positionSeconds;
      }
    },
    async stop() {
      player.clip = null;
      player.isPlaying = false;
    },
  };
  return player;
}
