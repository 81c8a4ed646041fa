import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormat } from '../../utils/format';
import { useRestoreAction } from '../premium/useRestoreAction';
import { ListRow } from '../ui';
import { ActionRow } from './ActionRow';
import { SettingsSection } from './SettingsSection';

export function PremiumSection() {
  const { t } = useTranslation(['settings', 'premium']);
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { isPremium, premiumUntil } = useCurrentUser();
  const { restorePurchase, isRestoring } = useRestoreAction();
  return (
    <SettingsSection title={t('sections.subscription')}>
      <ListRow
        icon={Sparkles}
        title={isPremium ? t('subscription.active') : t('premium:offer.buy')}
        subtitle={
          isPremium && premiumUntil
            ? t('subscription.until', {
                date: formatDate(premiumUntil, 'long'),
              })
            : t('subscription.benefits')
        }
        onPress={() => navigation.navigate('Paywall')}
      />
      <ActionRow
        icon={RotateCcw}
        title={t('premium:restore.action')}
        loading={isRestoring}
        onPress={restorePurchase}
      />
    </SettingsSection>
  );
}
