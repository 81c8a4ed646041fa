import TrackPlayer from 'react-native-track-player';

import { blobUtilState } from '../../../dev/platform/memory/blobUtil';
import { createAudioPlayer } from './audioPlayer';
import { createAudioPreloader } from './audioPreloader';
import { files } from './files';

const mockListeners = {};

jest.mock(
  'react-native-blob-util',
  () => require('../../../dev/platform/memory/blobUtil').blobUtil,
);
jest.mock('react-native-track-player', () => ({
  __esModule: true,
  default: {
    setupPlayer: jest.fn(async () => {}),
    updateOptions: jest.fn(),
    setPlayWhenReady: jest.fn(),
    reset: jest.fn(),
    add: jest.fn(),
    play: jest.fn(),
    seekTo: jest.fn(),
    registerPlaybackService: factory => factory()(),
    addEventListener: (event, listener) => {
      mockListeners[event] = listener;
    },
  },
  AppKilledPlaybackBehavior: {},
  Capability: { Play: 'play', Pause: 'pause', SeekTo: 'seekTo' },
  Event: {
    PlaybackState: 'state',
    RemotePlay: 'remotePlay',
    RemoteSeek: 'remoteSeek',
  },
  State: { Ended: 'ended' },
}));

const url = 'https://api.jalon.test/media/1';
const examClip = { url, title: 'Part 3', isSeekable: false };
const practiceClip = { ...examClip, isSeekable: true };

let player;

beforeEach(() => {
  jest.clearAllMocks();
  player = createAudioPlayer(createAudioPreloader(files));
});

test('an exam clip offers no seeking on the lock screen', async () => {
  await player.load(examClip);

  expect(TrackPlayer.updateOptions).toHaveBeenCalledWith(
    expect.objectContaining({ capabilities: ['play', 'pause'] }),
  );
});

test('an exam clip ignores a remote seek', async () => {
  await player.load(examClip);

  await mockListeners.remoteSeek({ position: 3 });

  expect(TrackPlayer.seekTo).not.toHaveBeenCalled();
});

test('a finished exam clip cannot be replayed from the lock screen', async () => {
  await player.load(examClip);
  mockListeners.state({ state: 'ended' });

  await mockListeners.remotePlay();

  expect(TrackPlayer.play).not.toHaveBeenCalled();
});

test('a finished practice clip plays again from the start', async () => {
  await player.load(practiceClip);
  mockListeners.state({ state: 'ended' });

  await player.play();

  expect(TrackPlayer.seekTo).toHaveBeenCalledWith(0);
  expect(TrackPlayer.play).toHaveBeenCalled();
});

test('stopping before any clip does not call the uninitialised player', async () => {
  await player.stop();

  expect(TrackPlayer.reset).not.toHaveBeenCalled();
});

test.each([
  ['mp3', 'ID3 frames'],
  ['m4a', '0000ftypM4A '],
])(
  'a preloaded %s clip plays from a file with that extension',
  async (extension, body) => {
    blobUtilState.response = { status: 200, body };
    await player.preload(url);

    await player.load(examClip);

    expect(TrackPlayer.add).toHaveBeenCalledWith(
      expect.objectContaining({
        url: `file:///cache/jalon-files/active-audio.${extension}`,
      }),
    );
  },
);

test('a clip whose preload failed is streamed', async () => {
  blobUtilState.response = new Error('connection lost');
  await player.preload(url);

  await player.load(examClip);

  expect(TrackPlayer.add).toHaveBeenCalledWith(
    expect.objectContaining({ url }),
  );
});
