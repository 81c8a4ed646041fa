import { useTranslation } from 'react-i18next';
import { useBillingStatus } from '../../hooks/queries/useBilling';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { openExternalUrl } from '../premium/openExternalUrl';
import { Notice } from '../ui';

/** Warns a current or former subscriber that deletion does not stop the store's billing. */
export function SubscriptionWarning() {
  const { t } = useTranslation(['settings', 'premium']);
  const { premiumUntil } = useCurrentUser();
  const { data: status } = useBillingStatus();
  const store = status?.isAvailable ? status : undefined;
  if (!premiumUntil && !store?.transactions.length) {
    return null;
  }
  return (
    <Notice
      message={t('deletion.subscription')}
      actionLabel={t('deletion.manageSubscription')}
      onAction={store && (() => openExternalUrl(store.managementUrl))}
    />
  );
}
