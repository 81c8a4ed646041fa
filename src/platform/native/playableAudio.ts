import BlobUtil from 'react-native-blob-util';

import {
  createDirectory,
  getFilePath,
  getFileUri,
  removePath,
} from './filePaths';

const { fs } = BlobUtil;

/** An M4A file has the box type `ftyp` in bytes 4 to 7. The server stores only M4A and MP3. */
async function detectExtension(path: string): Promise<'m4a' | 'mp3'> {
  const boxTypePath = getFilePath({
    directory: 'cache',
    name: 'audio-box-type',
  });
  await removePath(boxTypePath);
  await fs.slice(path, boxTypePath, 4, 8);
  const boxType = await fs.readFile(boxTypePath, 'base64');
  return boxType === BlobUtil.base64.encode('ftyp') ? 'm4a' : 'mp3';
}

/**
 * Returns an address that the player can open. iOS takes the format of a local
 * file from its extension, which media URLs lack, so it plays a renamed copy.
 */
export async function preparePlayableUrl(url: string): Promise<string> {
  if (!url.startsWith('file://')) {
    return url;
  }
  const path = decodeURI(url.slice('file://'.length));
  await createDirectory('cache');
  const extension = await detectExtension(path);
  const copyPath = getFilePath({
    directory: 'cache',
    name: `active-audio.${extension}`,
  });
  await removePath(copyPath);
  await fs.cp(path, copyPath);
  return getFileUri(copyPath);
}
