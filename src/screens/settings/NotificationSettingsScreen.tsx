import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { ReminderSettings } from '../../components/study/ReminderSettings';
import {
  ListGroup,
  Screen,
  ScreenHeader,
  showToast,
  Switch,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/types';
import { describeError } from '../../services/describeError';
import { enqueueProfileUpdate } from '../../services/profileUpdates';

export function NotificationSettingsScreen({
  navigation,
}: ScreenProps<'NotificationSettings'>) {
  const { t } = useTranslation('settings');
  const { emailNotifications } = useCurrentUser();

  function setEmailNotifications(isEnabled: boolean): void {
    enqueueProfileUpdate('emailNotifications', isEnabled).catch(error =>
      showToast(describeError(error), { tone: 'danger' }),
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          title={t('notifications.title')}
        />
      }
    >
      <ReminderSettings />
      <ListGroup>
        <Switch
          icon={Mail}
          label={t('notifications.email')}
          description={t('notifications.emailDescription')}
          value={emailNotifications}
          onChange={setEmailNotifications}
        />
      </ListGroup>
    </Screen>
  );
}
