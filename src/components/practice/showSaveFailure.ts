import { i18n } from '../../i18n';
import { showToast } from '../ui';

/** Tells the user that a write could not be stored on the device. */
export function showSaveFailure(error: unknown): void {
  console.warn(error);
  showToast(i18n.t('practice:saveFailed'), { tone: 'danger' });
}
