import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Lock from 'lucide-react-native/icons/lock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SubscriptionWarning } from '../../components/settings/SubscriptionWarning';
import {
  Button,
  Card,
  Checkbox,
  IconTile,
  Notice,
  Row,
  Screen,
  ScreenHeader,
  Stack,
  Text,
  TextField,
} from '../../components/ui';
import { useDeleteAccount } from '../../hooks/queries/usePrivacy';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { describeError } from '../../services/describeError';
import { spacing } from '../../theme';

/** The same in every language. */
const CONFIRMATION_WORD = 'DELETE';

const CONSEQUENCES = [
  { name: 'closure', icon: Lock },
  { name: 'purge', icon: CalendarClock },
  { name: 'forum', icon: MessagesSquare },
] as const;

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation('settings');
  const isOnline = useIsOnline();
  const deletion = useDeleteAccount();
  const [confirmation, setConfirmation] = useState('');
  const [erasePosts, setErasePosts] = useState(false);

  return (
    <Screen
      header={
        <ScreenHeader onBack={navigation.goBack} title={t('deletion.title')} />
      }
      footer={
        <>
          {deletion.error && (
            <Notice tone="danger" message={describeError(deletion.error)} />
          )}
          <Button
            variant="destructive"
            label={t('deletion.confirm')}
            loading={deletion.isPending}
            disabled={!isOnline || confirmation.trim() !== CONFIRMATION_WORD}
            disabledReason={isOnline ? undefined : t('deletion.offline')}
            onPress={() => deletion.mutate({ erasePosts })}
          />
        </>
      }
    >
      <SubscriptionWarning />
      <Card gap={spacing.md}>
        {CONSEQUENCES.map(({ name, icon }) => (
          <Row key={name} gap={spacing.sm} align="flex-start">
            <IconTile icon={icon} size={40} />
            <Stack flex={1} gap={2}>
              <Text variant="bodyStrong">{t(`deletion.${name}.title`)}</Text>
              <Text variant="caption" color="textSecondary">
                {t(`deletion.${name}.text`)}
              </Text>
            </Stack>
          </Row>
        ))}
      </Card>
      <Checkbox
        label={t('deletion.erasePosts')}
        checked={erasePosts}
        onChange={setErasePosts}
      />
      <TextField
        label={t('deletion.confirmationLabel', { word: CONFIRMATION_WORD })}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Screen>
  );
}
