import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Button, Row, Stack } from '../ui';
import { PlanComparison } from './PlanComparison';
import { PurchasePanel } from './PurchasePanel';
import { SubscriptionLinks } from './SubscriptionLinks';
import { useRestoreAction } from './useRestoreAction';

interface PremiumOfferProps {
  /** Called on "Later", and after a purchase or a restore that grants Premium. */
  onClose(): void;
}

/** The paywall's body. As the last child of a scrolling `Screen`, it fills the remaining height. */
export function PremiumOffer({ onClose }: PremiumOfferProps) {
  const { t } = useTranslation(['premium', 'common']);
  const isFocused = useIsFocused();
  const isVisible = useRef(isFocused);
  useEffect(() => {
    isVisible.current = isFocused;
    return () => {
      isVisible.current = false;
    };
  }, [isFocused]);

  /** The store may answer after the user has left. */
  function closeIfVisible(): void {
    if (isVisible.current) {
      onClose();
    }
  }

  const { restorePurchase, isRestoring } = useRestoreAction(closeIfVisible);
  return (
    <Stack gap={spacing.md} justify="space-between" style={styles.offer}>
      <PlanComparison />
      <Stack gap={0}>
        <PurchasePanel onPurchased={closeIfVisible} />
        <Row wrap gap={0} justify="space-between" style={styles.actions}>
          <Button
            variant="text"
            label={t('restore.action')}
            loading={isRestoring}
            onPress={restorePurchase}
          />
          <Button
            variant="text"
            label={t('common:actions.later')}
            onPress={onClose}
          />
        </Row>
        <SubscriptionLinks />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  offer: { flexGrow: 1 },
  actions: { marginTop: spacing.xxs },
});
