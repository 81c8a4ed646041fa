import BlobUtil from 'react-native-blob-util';

import {
  DownloadStatusError,
  type DownloadRequest,
  type Files,
  type StoredFile,
} from '../files';
import {
  createDirectory,
  getDirectoryPath,
  getFilePath,
  getFileUri,
  removePath,
} from './filePaths';

const { fs } = BlobUtil;

const DOWNLOAD_TIMEOUT_MS = 60_000;

let temporaryFileCount = 0;

async function describeFile(path: string): Promise<StoredFile> {
  const { size } = await fs.stat(path);
  return { uri: getFileUri(path), byteCount: Number(size) };
}

async function downloadToPath(
  { url, token, onProgress, signal }: DownloadRequest,
  path: string,
): Promise<void> {
  if (signal?.aborted) {
    throw new Error(`download of ${url} was aborted`);
  }
  const task = BlobUtil.config({ path, timeout: DOWNLOAD_TIMEOUT_MS }).fetch(
    'GET',
    url,
    token ? { Authorization: `Bearer ${token}` } : {},
  );
  task.progress((received, total) =>
    onProgress?.(Number(received), Math.max(Number(total), 0)),
  );
  const cancelTask = () => task.cancel();
  signal?.addEventListener('abort', cancelTask);
  try {
    // blob-util resolves on any status, and writes an error body to the file.
    const { status } = (await task).info();
    if (status < 200 || status >= 300) {
      throw new DownloadStatusError(status, await fs.readFile(path, 'utf8'));
    }
  } finally {
    signal?.removeEventListener('abort', cancelTask);
  }
}

export const files: Files = {
  async download(request) {
    const path = getFilePath(request.destination);
    const temporaryPath = `${path}.${++temporaryFileCount}.part`;
    await createDirectory(request.destination.directory);
    try {
      await downloadToPath(request, temporaryPath);
      await removePath(path);
      await fs.mv(temporaryPath, path);
    } finally {
      await removePath(temporaryPath);
    }
    return describeFile(path);
  },
  async writeText(location, text) {
    const path = getFilePath(location);
    await createDirectory(location.directory);
    await fs.writeFile(path, text, 'utf8');
    return describeFile(path);
  },
  async getFile(location) {
    const path = getFilePath(location);
    return (await fs.exists(path)) ? describeFile(path) : null;
  },
  remove: location => removePath(getFilePath(location)),
  async removeAll() {
    await removePath(getDirectoryPath('cache'));
    await removePath(getDirectoryPath('documents'));
  },
  async createUploadBody({ uri, name, mimeType }) {
    const body = new FormData();
    body.append('file', { uri, name, type: mimeType });
    return body;
  },
};
