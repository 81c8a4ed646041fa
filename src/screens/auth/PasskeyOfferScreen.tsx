import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import { useTranslation } from 'react-i18next';
import { AuthErrorNotice } from '../../components/auth/AuthErrorNotice';
import { Button, EmptyState, Screen, showToast } from '../../components/ui';
import { useRegisterPasskey } from '../../hooks/queries/useAuth';
import type { ScreenProps } from '../../navigation/types';

export function PasskeyOfferScreen({
  navigation,
}: ScreenProps<'PasskeyOffer'>) {
  const { t } = useTranslation(['auth', 'common']);
  const registration = useRegisterPasskey();

  function createPasskey(): void {
    registration.mutate(undefined, {
      onSuccess: passkey => {
        if (passkey) {
          showToast(t('passkeyOffer.created'));
          navigation.replace('ProfileSetup');
        }
      },
    });
  }

  return (
    <Screen
      footer={
        <>
          <AuthErrorNotice error={registration.error} />
          <Button
            icon={Fingerprint}
            label={t('passkeyOffer.create')}
            loading={registration.isPending}
            onPress={createPasskey}
          />
          <Button
            variant="text"
            label={t('common:actions.later')}
            onPress={() => navigation.navigate('ProfileSetup')}
          />
        </>
      }
    >
      <EmptyState
        icon={Fingerprint}
        tint="tintStudy"
        title={t('passkeyOffer.title')}
        message={t('passkeyOffer.message')}
      />
    </Screen>
  );
}
