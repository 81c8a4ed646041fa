import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AuthErrorNotice } from '../../components/auth/AuthErrorNotice';
import {
  Button,
  HighlightedTitle,
  Illustration,
  Logo,
  Notice,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components/ui';
import { usePasskeySignIn } from '../../hooks/queries/useAuth';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform';
import { useSessionStore } from '../../store/session';
import { spacing } from '../../theme';

const TEXT_AND_BUTTONS_HEIGHT = 470;
const MIN_ILLUSTRATION_WIDTH = 160;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation(['auth', 'common']);
  const { width, height } = useWindowDimensions();
  const hasPasskeys = usePlatform().passkeys.isSupported();
  const endReason = useSessionStore(state => state.endReason);
  const passkeySignIn = usePasskeySignIn();
  const illustrationWidth = Math.min(
    width - 2 * spacing.screen,
    Math.max(height - TEXT_AND_BUTTONS_HEIGHT, MIN_ILLUSTRATION_WIDTH),
  );

  const footer = (
    <>
      <AuthErrorNotice error={passkeySignIn.error} />
      {passkeySignIn.data === false && (
        <Notice message={t('welcome.noPasskey')} />
      )}
      {passkeySignIn.isIdle && endReason === 'expired' && (
        <Notice message={t('welcome.expired')} />
      )}
      {passkeySignIn.isIdle && endReason && endReason !== 'expired' && (
        <Notice tone="danger" message={t(`common:errors.${endReason}`)} />
      )}
      {hasPasskeys && (
        <Button
          icon={Fingerprint}
          label={t('welcome.passkey')}
          loading={passkeySignIn.isPending}
          onPress={passkeySignIn.mutate}
        />
      )}
      <Button
        icon={Mail}
        variant={hasPasskeys ? 'outline' : 'primary'}
        label={t('welcome.email')}
        onPress={() => navigation.navigate('Email')}
      />
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        style={{ marginTop: spacing.xs }}
      >
        {t('welcome.footnote')}
      </Text>
    </>
  );

  return (
    <Screen
      footer={footer}
      header={
        <Row gap={10}>
          <Logo size={36} />
          <Text variant="subtitle">{t('common:appName')}</Text>
        </Row>
      }
    >
      <Stack align="center">
        <Illustration name="welcome" width={illustrationWidth} />
      </Stack>
      <Stack gap={spacing.sm} style={{ marginTop: spacing.xs }}>
        <HighlightedTitle variant="display" text={t('welcome.title')} />
        <Text variant="reading" color="textSecondary">
          {t('welcome.message')}
        </Text>
      </Stack>
    </Screen>
  );
}
