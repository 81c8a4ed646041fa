import type { FileLocation, Files } from '../files';

export interface AudioPreloader {
  preload(url: string): Promise<void>;
  /** Returns the address of the local copy of `url` when there is one, else `url`. */
  resolveUrl(url: string): Promise<string>;
}

function getLocation(slotIndex: number): FileLocation {
  return { directory: 'cache', name: `preloaded-audio-${slotIndex}` };
}

/** Preloads into the cache directory, because track-player buffers only its active track. */
export function createAudioPreloader(files: Files): AudioPreloader {
  // Two slots alternate, so that preloading a clip does not replace the one being loaded.
  const slotUrls: (string | undefined)[] = [];
  let nextSlotIndex = 0;
  let pendingDownload: AbortController | undefined;

  return {
    async preload(url) {
      if (!url.startsWith('http') || slotUrls.includes(url)) {
        return;
      }
      const slotIndex = nextSlotIndex;
      nextSlotIndex = 1 - slotIndex;
      slotUrls[slotIndex] = undefined;
      pendingDownload?.abort();
      pendingDownload = new AbortController();
      try {
        await files.download({
          url,
          destination: getLocation(slotIndex),
          signal: pendingDownload.signal,
        });
        slotUrls[slotIndex] = url;
      } catch {
        // The clip is streamed instead, and the player reports any failure then.
      }
    },
    async resolveUrl(url) {
      const slotIndex = slotUrls.indexOf(url);
      const file =
        slotIndex < 0 ? null : await files.getFile(getLocation(slotIndex));
      return file?.uri ?? url;
    },
  };
}
