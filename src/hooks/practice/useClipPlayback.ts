import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { usePlatform, type AudioEvent } from '../../platform';
import { resolveMediaUrl } from '../../services/media';
import { useDownloadedUri } from '../queries/useSetDownloads';
import { useIsOnline } from '../useIsOnline';

export type PlaybackStatus =
  'idle' | 'loading' | 'playing' | 'paused' | 'ended' | 'failed';

/** The single hearing that a timed exam allows. */
export interface SingleHearing {
  isUsed: boolean;
  setIsUsed(isUsed: boolean): void;
}

export interface ClipOptions {
  url: string;
  durationMs?: number;
  /** The clip that follows, which is preloaded while this one plays. */
  nextUrl?: string;
  autoPlay?: boolean;
  singleHearing?: SingleHearing;
}

export interface ClipPlayback {
  status: PlaybackStatus;
  needsConnection: boolean;
  positionSeconds: number;
  durationSeconds: number;
  play(): void;
  pause(): void;
  seekTo(positionSeconds: number): void;
}

/** Plays one clip for as long as the component is mounted. Key the component by `url`. */
export function useClipPlayback(
  title: string,
  { url, durationMs = 0, nextUrl, autoPlay, singleHearing }: ClipOptions,
): ClipPlayback {
  const { audioPlayer } = usePlatform();
  const isOnline = useIsOnline();
  const downloadedUri = useDownloadedUri(url);
  const [status, setStatus] = useState<PlaybackStatus>(
    singleHearing?.isUsed ? 'ended' : 'idle',
  );
  const [progress, setProgress] = useState({
    positionSeconds: 0,
    durationSeconds: 0,
  });
  const ownsPlayer = useRef(false);
  const isLoaded = status !== 'idle' && status !== 'failed';
  const isSourceKnown = downloadedUri !== undefined;

  function handleFailure(): void {
    setStatus('failed');
    singleHearing?.setIsUsed(false);
  }

  async function startPlayback(): Promise<void> {
    if (!isLoaded) {
      ownsPlayer.current = true;
      setStatus('loading');
      await audioPlayer.load({
        url: downloadedUri ?? resolveMediaUrl(url),
        title,
        isSeekable: !singleHearing,
      });
    }
    if (!ownsPlayer.current) {
      return;
    }
    await audioPlayer.play();
    if (nextUrl && isOnline) {
      audioPlayer.preload(resolveMediaUrl(nextUrl));
    }
  }

  function play(): void {
    startPlayback().catch(handleFailure);
  }

  const handleEvent = useEffectEvent((event: AudioEvent) => {
    if (!ownsPlayer.current) {
      return;
    }
    if (event.type === 'progress') {
      setProgress(event);
    } else if (event.type === 'error') {
      handleFailure();
    } else if (event.type === 'ended') {
      setStatus('ended');
    } else if (event.status === 'playing') {
      setStatus('playing');
      singleHearing?.setIsUsed(true);
    } else {
      // A player also reports a pause once its clip has ended or failed.
      setStatus(current =>
        current === 'ended' || current === 'failed' ? current : event.status,
      );
    }
  });

  const prepareClip = useEffectEvent(() => {
    if (status !== 'idle' || !(downloadedUri || isOnline)) {
      return;
    }
    if (autoPlay) {
      play();
    } else if (!downloadedUri) {
      audioPlayer.preload(resolveMediaUrl(url));
    }
  });

  useEffect(() => {
    const unsubscribe = audioPlayer.subscribe(event => handleEvent(event));
    return () => {
      unsubscribe();
      if (ownsPlayer.current) {
        ownsPlayer.current = false;
        audioPlayer.stop().catch(console.warn);
      }
    };
  }, [audioPlayer]);

  useEffect(() => {
    if (isSourceKnown) {
      prepareClip();
    }
  }, [isSourceKnown]);

  const durationSeconds = progress.durationSeconds || durationMs / 1000;
  return {
    status: status === 'idle' && !isSourceKnown ? 'loading' : status,
    needsConnection: !isOnline && !isLoaded && downloadedUri === null,
    positionSeconds:
      status === 'ended' ? durationSeconds : progress.positionSeconds,
    durationSeconds,
    play,
    pause: () => audioPlayer.pause().catch(handleFailure),
    seekTo: seconds => {
      setStatus(current => (current === 'ended' ? 'paused' : current));
      audioPlayer.seekTo(seconds).catch(handleFailure);
    },
  };
}
