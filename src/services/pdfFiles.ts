import { i18n } from '../i18n';
import type { StoredFile } from '../platform';
import { getPlatform } from './currentPlatform';

/** At 4 bytes each, a name stays within the 255 bytes that file systems allow. */
const MAX_NAME_LENGTH = 60;

/** Returns a file name that is valid on every system and in a URL, such as `CV-Inès-Marchal.pdf`. */
export function createCvFileName(fullName: string): string {
  const words = Array.from(fullName)
    .slice(0, MAX_NAME_LENGTH)
    .map(character => (character < ' ' ? ' ' : character))
    .join('')
    .split(/[\s\\/:*?"<>|#%&+.-]+/)
    .filter(Boolean);
  return `${['CV', ...words].join('-')}.pdf`;
}

export function sharePdf(file: StoredFile): Promise<void> {
  return getPlatform().share.shareFile({
    uri: file.uri,
    mimeType: 'application/pdf',
    title: i18n.t('actions.share'),
  });
}
