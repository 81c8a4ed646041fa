import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AuthErrorNotice } from '../../components/auth/AuthErrorNotice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { PasskeyRow } from '../../components/settings/PasskeyRow';
import {
  Button,
  EmptyState,
  ListGroup,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useRegisterPasskey } from '../../hooks/queries/useAuth';
import { usePasskeys } from '../../hooks/queries/usePasskeys';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform';

export function PasskeysScreen({ navigation }: ScreenProps<'Passkeys'>) {
  const { t } = useTranslation(['settings', 'auth']);
  const isSupported = usePlatform().passkeys.isSupported();
  const passkeysQuery = usePasskeys();
  const registration = useRegisterPasskey();

  function createPasskey(): void {
    registration.mutate(undefined, {
      onSuccess: () => passkeysQuery.refetch(),
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader onBack={navigation.goBack} title={t('passkeys.title')} />
      }
      footer={
        <>
          <AuthErrorNotice error={registration.error} />
          <Button
            icon={Plus}
            label={t('auth:passkeyOffer.create')}
            loading={registration.isPending}
            disabled={!isSupported}
            disabledReason={t('passkeys.unsupported')}
            onPress={createPasskey}
          />
        </>
      }
    >
      <QueryBoundary query={passkeysQuery}>
        {passkeys =>
          passkeys.length === 0 ? (
            <EmptyState
              icon={KeyRound}
              tint="accent"
              title={t('passkeys.emptyTitle')}
              message={t('passkeys.emptyMessage')}
            />
          ) : (
            <ListGroup>
              {passkeys.map(passkey => (
                <PasskeyRow key={passkey.id} passkey={passkey} />
              ))}
            </ListGroup>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
