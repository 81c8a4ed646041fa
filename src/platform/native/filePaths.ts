import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { FileLocation } from '../files';

const { fs } = BlobUtil;

type Directory = FileLocation['directory'];

// A subdirectory keeps `removeAll` away from the files of other libraries.
export function getDirectoryPath(directory: Directory): string {
  const parentPath =
    directory === 'cache' ? fs.dirs.CacheDir : fs.dirs.DocumentDir;
  return `${parentPath}/jalon-files`;
}

export function getFilePath({ directory, name }: FileLocation): string {
  // A name can come from a user's text, and must not leave the directory.
  return `${getDirectoryPath(directory)}/${name.replace(/[/\\?#%]|^\./g, '_')}`;
}

export function getFileUri(path: string): string {
  return encodeURI(`file://${path}`);
}

export async function createDirectory(directory: Directory): Promise<void> {
  const path = getDirectoryPath(directory);
  try {
    await fs.mkdir(path);
  } catch (error) {
    if (!(await fs.isDir(path))) {
      throw error;
    }
  }
  if (Platform.OS === 'ios') {
    // Apple forbids backing up content that can be downloaded again.
    await BlobUtil.ios.excludeFromBackupKey(path);
  }
}

export async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}
