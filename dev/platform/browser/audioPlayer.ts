import type { AudioEvent, AudioPlayer } from '../../../src/platform';
import { createEventChannel } from '../../../src/platform/eventChannel';

export function createAudioPlayer(): AudioPlayer {
  const events = createEventChannel<AudioEvent>();
  const audio = document.body.appendChild(new Audio());
  const preloader = new Audio();
  audio.preload = 'auto';
  preloader.preload = 'auto';
  let isSeekable = false;

  function emitProgress(): void {
    events.emit({
      type: 'progress',
      positionSeconds: audio.currentTime,
      durationSeconds: audio.duration || 0,
    });
  }

  audio.ontimeupdate = emitProgress;
  audio.onloadedmetadata = emitProgress;
  audio.onwaiting = () => events.emit({ type: 'status', status: 'loading' });
  audio.onplaying = () => events.emit({ type: 'status', status: 'playing' });
  audio.onpause = () => events.emit({ type: 'status', status: 'paused' });
  audio.onended = () => events.emit({ type: 'ended' });
  audio.onerror = () =>
    events.emit({ type: 'error', error: new Error(audio.error?.message) });

  return {
    subscribe: events.subscribe,
    async load(clip) {
      isSeekable = clip.isSeekable;
      audio.src = clip.url;
      events.emit({ type: 'status', status: 'paused' });
    },
    async preload(url) {
      preloader.src = url;
    },
    async play() {
      try {
        await audio.play();
      } catch (error) {
        // A pause or a load that interrupts `play` is not a failure on a phone.
        if (!(error instanceof DOMException && error.name === 'AbortError')) {
          throw error;
        }
      }
    },
    pause: async () => audio.pause(),
    async seekTo(positionSeconds) {
      if (isSeekable) {
        audio.currentTime = positionSeconds;
      }
    },
    async stop() {
      audio.removeAttribute('src');
      audio.load();
    },
  };
}
