import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import FileDown from 'lucide-react-native/icons/file-down';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { useExportData } from '../../hooks/queries/usePrivacy';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describeError } from '../../services/describeError';
import { ListRow, showToast } from '../ui';
import { ActionRow } from './ActionRow';
import { SettingsSection } from './SettingsSection';

export function SecuritySection() {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const dataExport = useExportData();

  function exportData(): void {
    if (!isOnline) {
      showToast(t('common:errors.offline'), { tone: 'info' });
      return;
    }
    dataExport.mutate(undefined, {
      onError: error => showToast(describeError(error), { tone: 'danger' }),
    });
  }

  return (
    <SettingsSection title={t('sections.security')}>
      <ListRow
        icon={KeyRound}
        title={t('passkeys.title')}
        onPress={() => navigation.navigate('Passkeys')}
      />
      <ListRow
        icon={Ban}
        title={t('blockedUsers')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
      <ActionRow
        icon={FileDown}
        title={t('export.title')}
        subtitle={t('export.subtitle')}
        loading={dataExport.isPending}
        onPress={exportData}
      />
    </SettingsSection>
  );
}
