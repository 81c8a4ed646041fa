import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { useBillingStatus, usePurchase } from '../../hooks/queries/useBilling';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ApiError, isTransientError } from '../../services/apiError';
import { describeError } from '../../services/describeError';
import { Button, Notice, showToast, Skeleton, Stack } from '../ui';
import { ProductPrice } from './ProductPrice';

/** The price and the purchase button, or the reason why buying is not possible. */
export function PurchasePanel({ onPurchased }: { onPurchased(): void }) {
  const { t } = useTranslation(['premium', 'common']);
  const isOnline = useIsOnline();
  const { data: status, isFetching, refetch } = useBillingStatus();
  const purchase = usePurchase();

  function startPurchase(): void {
    // `mutateAsync` still resolves if the new plan unmounts this panel.
    purchase.mutateAsync().then(
      outcome => {
        if (outcome === 'active') {
          showToast(t('purchase.done'), { tone: 'success' });
          onPurchased();
        }
      },
      () => {}, // Shown below, from `purchase.error`.
    );
  }

  function describeFailure(error: Error): string {
    if (!(error instanceof ApiError)) {
      return t('purchase.storeFailed');
    }
    return isTransientError(error)
      ? t('purchase.unverified')
      : describeError(error, 'premium');
  }

  if (!isOnline) {
    return <Notice message={t('offer.offline')} />;
  }
  if (!status?.isAvailable) {
    return isFetching ? (
      <Stack align="center">
        <Skeleton width={180} height={40} />
        <Skeleton width="100%" height={54} />
      </Stack>
    ) : (
      <Notice
        message={t('offer.unavailable')}
        actionLabel={t('common:actions.retry')}
        onAction={refetch}
      />
    );
  }
  return (
    <Stack>
      {purchase.error && (
        <Notice tone="danger" message={describeFailure(purchase.error)} />
      )}
      {(purchase.data === 'pending' || purchase.data === 'inactive') && (
        <Notice message={t(`purchase.${purchase.data}`)} />
      )}
      <ProductPrice product={status.product} />
      <Button
        icon={Sparkles}
        label={t('offer.buy')}
        loading={purchase.isPending}
        onPress={startPurchase}
      />
    </Stack>
  );
}
