import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Download from 'lucide-react-native/icons/download';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { resolveLanguage } from '../../i18n';
import { usePlatform } from '../../platform';
import { describeError } from '../../services/describeError';
import { enqueueProfileUpdate } from '../../services/profileUpdates';
import {
  usePreferencesStore,
  type LanguagePreference,
} from '../../store/preferences';
import { ListRow, showToast } from '../ui';
import { ChoiceRow } from './ChoiceRow';
import { SettingsSection } from './SettingsSection';

const LANGUAGES = ['system', 'fr', 'en'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function PreferencesSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { locale } = usePlatform();
  const { language, theme, setLanguage, setTheme } = usePreferencesStore();

  function changeLanguage(preference: LanguagePreference): void {
    setLanguage(preference);
    // The server writes its e-mails in this language.
    const [deviceLanguageTag = ''] = locale.getLanguageTags();
    enqueueProfileUpdate(
      'language',
      resolveLanguage(preference, deviceLanguageTag),
    ).catch(error => showToast(describeError(error), { tone: 'danger' }));
  }

  return (
    <SettingsSection title={t('sections.preferences')}>
      <ChoiceRow
        icon={Languages}
        title={t('language.title')}
        options={LANGUAGES.map(value => ({
          value,
          label: t(`language.${value}`),
        }))}
        value={language}
        onChange={changeLanguage}
      />
      <ChoiceRow
        icon={Moon}
        title={t('theme.title')}
        options={THEMES.map(value => ({ value, label: t(`theme.${value}`) }))}
        value={theme}
        onChange={setTheme}
      />
      <ListRow
        icon={Bell}
        title={t('notifications.title')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <ListRow
        icon={Download}
        title={t('downloads.title')}
        onPress={() => navigation.navigate('Downloads')}
      />
    </SettingsSection>
  );
}
