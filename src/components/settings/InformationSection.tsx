import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui';
import { SettingsSection } from './SettingsSection';

export function InformationSection() {
  const { t } = useTranslation(['settings', 'auth']);
  const navigation = useNavigation();
  return (
    <SettingsSection title={t('sections.information')}>
      <ListRow
        icon={LifeBuoy}
        title={t('help.title')}
        onPress={() => navigation.navigate('Help')}
      />
      <ListRow
        icon={FileText}
        title={t('auth:legal.terms')}
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      />
      <ListRow
        icon={ShieldCheck}
        title={t('auth:legal.privacy')}
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
      <ListRow
        icon={Info}
        title={t('about.title')}
        onPress={() => navigation.navigate('About')}
      />
    </SettingsSection>
  );
}
