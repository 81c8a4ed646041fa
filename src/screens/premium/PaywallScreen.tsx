import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { ActiveSubscription } from '../../components/premium/ActiveSubscription';
import { PlanComparison } from '../../components/premium/PlanComparison';
import { PremiumOffer } from '../../components/premium/PremiumOffer';
import {
  HighlightedTitle,
  IconTile,
  Screen,
  ScreenHeader,
  Stack,
  Text,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation('premium');
  const { formatDate } = useFormat();
  const { isPremium, premiumUntil } = useCurrentUser();
  return (
    <Screen
      gap={spacing.xl}
      header={<ScreenHeader onClose={navigation.goBack} />}
      footer={isPremium && <ActiveSubscription />}
    >
      <Stack align="center">
        <IconTile round icon={Sparkles} color="primary" size={88} />
        <HighlightedTitle
          align="center"
          text={t(isPremium ? 'active.title' : 'offer.title')}
        />
        <Text variant="bodySecondary" color="textSecondary" align="center">
          {isPremium && premiumUntil
            ? t('active.until', { date: formatDate(premiumUntil, 'long') })
            : t('offer.message')}
        </Text>
      </Stack>
      {isPremium ? (
        <PlanComparison />
      ) : (
        <PremiumOffer onClose={navigation.goBack} />
      )}
    </Screen>
  );
}
