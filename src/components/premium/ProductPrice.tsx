import { useTranslation } from 'react-i18next';
import type { SubscriptionProduct } from '../../platform';
import { Stack, Text } from '../ui';

const PERIOD_UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' } as const;

/** The store's price and period, with the renewal terms. */
export function ProductPrice({ product }: { product: SubscriptionProduct }) {
  const { t } = useTranslation('premium');
  // A store's period has one unit, as in `P3M`.
  const unit =
    PERIOD_UNITS[product.period.slice(-1) as keyof typeof PERIOD_UNITS];
  const count = Number(product.period.slice(1, -1));
  return (
    <Stack gap={2}>
      <Text variant="headline" align="center">
        {t(`price.${unit}`, { count, price: product.displayPrice })}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {t('offer.renewal')}
      </Text>
    </Stack>
  );
}
