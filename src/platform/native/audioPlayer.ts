import TrackPlayer, {
  AppKilledPlaybackBehavior,
  Capability,
  Event,
  State,
} from 'react-native-track-player';

import type { AudioEvent, AudioPlayer } from '../audioPlayer';
import { createEventChannel } from '../eventChannel';
import type { AudioPreloader } from './audioPreloader';
import { preparePlayableUrl } from './playableAudio';

const PROGRESS_INTERVAL_SECONDS = 0.25;

const eventsByState: Partial<Record<State, AudioEvent>> = {
  [State.Loading]: { type: 'status', status: 'loading' },
  [State.Buffering]: { type: 'status', status: 'loading' },
  [State.Playing]: { type: 'status', status: 'playing' },
  [State.Ready]: { type: 'status', status: 'paused' },
  [State.Paused]: { type: 'status', status: 'paused' },
  [State.Ended]: { type: 'ended' },
};

function configureControls(isSeekable: boolean): Promise<void> {
  return TrackPlayer.updateOptions({
    capabilities: [
      Capability.Play,
      Capability.Pause,
      ...(isSeekable ? [Capability.SeekTo] : []),
    ],
    progressUpdateEventInterval: PROGRESS_INTERVAL_SECONDS,
    android: {
      appKilledPlaybackBehavior:
        AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
    },
  });
}

/** Registers the playback service, so it must be called once, from the entry point. */
export function createAudioPlayer(preloader: AudioPreloader): AudioPlayer {
  const events = createEventChannel<AudioEvent>();
  let setup: Promise<void> | undefined;
  let isLoaded = false;
  let isSeekable = false;
  let hasEnded = false;

  // Android refuses the setup in the background, so it waits for the first clip.
  function setUpPlayer(): Promise<void> {
    setup ??= TrackPlayer.setupPlayer({ autoHandleInterruptions: true }).catch(
      error => {
        setup = undefined;
        throw error;
      },
    );
    return setup;
  }

  const player: AudioPlayer = {
    subscribe: events.subscribe,
    preload: preloader.preload,
    async load(clip) {
      await setUpPlayer();
      await TrackPlayer.reset();
      isSeekable = clip.isSeekable;
      hasEnded = false;
      await configureControls(isSeekable);
      await TrackPlayer.setPlayWhenReady(false);
      await TrackPlayer.add({
        url: await preparePlayableUrl(await preloader.resolveUrl(clip.url)),
        title: clip.title,
        artist: 'Jalon',
      });
      isLoaded = true;
    },
    async play() {
      if (!isLoaded || (hasEnded && !isSeekable)) {
        return;
      }
      if (hasEnded) {
        await player.seekTo(0);
      }
      await TrackPlayer.play();
    },
    async pause() {
      if (isLoaded) {
        await TrackPlayer.pause();
      }
    },
    async seekTo(positionSeconds) {
      if (isLoaded && isSeekable) {
        hasEnded = false;
        await TrackPlayer.seekTo(positionSeconds);
      }
    },
    async stop() {
      if (isLoaded) {
        isLoaded = false;
        await TrackPlayer.reset();
      }
    },
  };

  TrackPlayer.addEventListener(Event.PlaybackState, ({ state }) => {
    hasEnded ||= state === State.Ended;
    const event = eventsByState[state];
    if (event) {
      events.emit(event);
    }
  });
  TrackPlayer.addEventListener(
    Event.PlaybackProgressUpdated,
    ({ position, duration }) =>
      events.emit({
        type: 'progress',
        positionSeconds: position,
        durationSeconds: duration,
      }),
  );
  TrackPlayer.addEventListener(Event.PlaybackError, ({ code, message }) =>
    events.emit({
      type: 'error',
      error: new Error(`playback failed with ${code}: ${message}`),
    }),
  );
  TrackPlayer.registerPlaybackService(() => async () => {
    TrackPlayer.addEventListener(Event.RemotePlay, player.play);
    TrackPlayer.addEventListener(Event.RemotePause, player.pause);
    TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) =>
      player.seekTo(position),
    );
  });

  return player;
}
