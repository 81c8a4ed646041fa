import type {
  Connectivity,
  FileLocation,
  Files,
  StoredFile,
} from '../../../src/platform';

export interface MemoryFiles extends Files {
  /** The content of each stored file, by `uri`. */
  contents: Map<string, string>;
  downloadedUrls: string[];
  /** When set, every download rejects with this error. */
  downloadError: Error | null;
}

function getUri({ directory, name }: FileLocation): string {
  return `file:///${directory}/${name}`;
}

export function createMemoryFiles(connectivity: Connectivity): MemoryFiles {
  const contents = new Map<string, string>();

  function storeFile(location: FileLocation, content: string): StoredFile {
    contents.set(getUri(location), content);
    return { uri: getUri(location), byteCount: content.length };
  }

  const files: MemoryFiles = {
    contents,
    downloadedUrls: [],
    downloadError: null,
    async download({ url, destination, onProgress }) {
      if (!connectivity.isOnline()) {
        throw new Error(`download of ${url} failed: the device is offline`);
      }
      if (files.downloadError) {
        throw files.downloadError;
      }
      files.downloadedUrls.push(url);
      const file = storeFile(destination, url);
      onProgress?.(file.byteCount, file.byteCount);
      return file;
    },
    writeText: async (location, text) => storeFile(location, text),
    async getFile(location) {
      const uri = getUri(location);
      const content = contents.get(uri);
      return content === undefined ? null : { uri, byteCount: content.length };
    },
    async remove(location) {
      contents.delete(getUri(location));
    },
    removeAll: async () => contents.clear(),
    async createUploadBody(file) {
      const body = new FormData();
      body.append('file', file.name);
      return body;
    },
  };
  return files;
}
