import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PremiumOffer } from '../../components/premium/PremiumOffer';
import {
  HighlightedTitle,
  Illustration,
  Screen,
  ScreenHeader,
  Stack,
  Text,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function DailyLimitScreen({
  navigation,
  route,
}: ScreenProps<'DailyLimit'>): ReactElement {
  const { t } = useTranslation('practice');
  return (
    <Screen header={<ScreenHeader onClose={navigation.goBack} />}>
      <Stack align="center" gap={spacing.sm}>
        <Illustration name="dailyLimit" width={200} />
        <HighlightedTitle text={t('limit.title')} align="center" />
        <Text variant="bodySecondary" color="textSecondary" align="center">
          {t(`limit.${route.params?.mode ?? 'practice'}`)}
        </Text>
      </Stack>
      <PremiumOffer onClose={navigation.goBack} />
    </Screen>
  );
}
