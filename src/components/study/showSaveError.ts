import { i18n } from '../../i18n';
import { showToast } from '../ui';

/** Reports a change that the phone could not store. */
export function showSaveError(error: unknown): void {
  console.error(error);
  showToast(i18n.t('study:saveError'), { tone: 'danger' });
}
