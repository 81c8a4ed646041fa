import axios from 'axios';

import {
  DownloadStatusError,
  type FileLocation,
  type Files,
  type Share,
  type StoredFile,
} from '../../../src/platform';

const CACHE_NAME = 'jalon-files';

function getCacheKey({ directory, name }: FileLocation): string {
  return `/${directory}/${encodeURIComponent(name)}`;
}

/** The fragment carries the file name, which an object URL lacks, to `shareFile`. */
function describeFile({ name }: FileLocation, blob: Blob): StoredFile {
  return {
    uri: `${URL.createObjectURL(blob)}#${encodeURIComponent(name)}`,
    byteCount: blob.size,
  };
}

async function storeFile(
  location: FileLocation,
  blob: Blob,
): Promise<StoredFile> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getCacheKey(location), new Response(blob));
  return describeFile(location, blob);
}

export const files: Files = {
  async download({ url, token, destination, onProgress, signal }) {
    const response = await axios.get<Blob>(url, {
      responseType: 'blob',
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      signal,
      validateStatus: null,
      onDownloadProgress: ({ loaded, total }) =>
        onProgress?.(loaded, total ?? 0),
    });
    if (response.status >= 300) {
      throw new DownloadStatusError(
        response.status,
        await response.data.text(),
      );
    }
    return storeFile(destination, response.data);
  },
  writeText: (location, text) => storeFile(location, new Blob([text])),
  async getFile(location) {
    const cache = await caches.open(CACHE_NAME);
    const response = await cache.match(getCacheKey(location));
    return response ? describeFile(location, await response.blob()) : null;
  },
  async remove(location) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getCacheKey(location));
  },
  async removeAll() {
    await caches.delete(CACHE_NAME);
  },
  async createUploadBody(file) {
    const response = await fetch(file.uri);
    const body = new FormData();
    body.append('file', await response.blob(), file.name);
    return body;
  },
};

/** Shares a file as a browser download. */
export const share: Share = {
  async shareFile({ uri }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = decodeURIComponent(new URL(uri).hash.slice(1));
    link.click();
  },
};
