import { Linking } from 'react-native';
import { i18n } from '../../i18n';
import { showToast } from '../ui';

/** Opens `url` in another app, and shows `failureMessage` if none can. */
export function openExternalUrl(
  url: string,
  failureMessage: string = i18n.t('states.linkError'),
): void {
  Linking.openURL(url).catch(() =>
    showToast(failureMessage, { tone: 'danger' }),
  );
}
