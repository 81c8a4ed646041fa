import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../components/settings/ActionRow';
import { InformationSection } from '../../components/settings/InformationSection';
import { PreferencesSection } from '../../components/settings/PreferencesSection';
import { PremiumSection } from '../../components/settings/PremiumSection';
import { SecuritySection } from '../../components/settings/SecuritySection';
import {
  Avatar,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSignOut } from '../../hooks/useSignOut';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation(['settings', 'shell']);
  const { displayName, email } = useCurrentUser();
  const signOut = useSignOut();
  return (
    <Screen
      gap={spacing.lg}
      header={
        <ScreenHeader onBack={navigation.goBack} largeTitle={t('title')} />
      }
    >
      <ListGroup>
        <ListRow
          aria-label={t('profile.edit', { name: displayName })}
          left={<Avatar name={displayName} size={52} color="primary" />}
          title={displayName}
          subtitle={email}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </ListGroup>
      <PremiumSection />
      <PreferencesSection />
      <SecuritySection />
      <InformationSection />
      <ListGroup>
        <ActionRow
          icon={LogOut}
          title={t('shell:drawer.signOut')}
          onPress={signOut}
        />
        <ListRow
          destructive
          icon={Trash}
          title={t('deletion.action')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
}
