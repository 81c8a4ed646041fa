import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { useBillingStatus } from '../../hooks/queries/useBilling';
import { Button, Stack, Text } from '../ui';
import { openExternalUrl } from './openExternalUrl';

/** Tells a subscriber where to manage the subscription, and links to this phone's store. */
export function ActiveSubscription() {
  const { t } = useTranslation('premium');
  const { data: status } = useBillingStatus();
  return (
    <Stack>
      <Text variant="caption" color="textSecondary" align="center">
        {t('active.management')}
      </Text>
      {status?.isAvailable && (
        <Button
          variant="outline"
          icon={ExternalLink}
          label={t('active.manage')}
          onPress={() => openExternalUrl(status.managementUrl)}
        />
      )}
    </Stack>
  );
}
