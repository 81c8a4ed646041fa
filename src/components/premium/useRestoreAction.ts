import { useTranslation } from 'react-i18next';
import { useRestorePurchase } from '../../hooks/queries/useBilling';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describeError } from '../../services/describeError';
import { showToast } from '../ui';

interface RestoreAction {
  restorePurchase(): Promise<void>;
  isRestoring: boolean;
}

/** Restores the subscription and announces the result. */
export function useRestoreAction(onRestored?: () => void): RestoreAction {
  const { t } = useTranslation('premium');
  const isOnline = useIsOnline();
  const restore = useRestorePurchase();

  async function restorePurchase(): Promise<void> {
    if (!isOnline) {
      showToast(t('offer.offline'), { tone: 'info' });
      return;
    }
    try {
      if (await restore.mutateAsync()) {
        showToast(t('restore.done'), { tone: 'success' });
        onRestored?.();
      } else {
        showToast(t('restore.nothing'), { tone: 'info' });
      }
    } catch (error) {
      showToast(describeError(error, 'premium'), { tone: 'danger' });
    }
  }

  return { restorePurchase, isRestoring: restore.isPending };
}
