import { useTranslation } from 'react-i18next';
import { AudioDownloadsSection } from '../../components/practice/AudioDownloadsSection';
import { SubjectDownloadsSection } from '../../components/study/SubjectDownloadsSection';
import { Screen, ScreenHeader } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function DownloadsScreen({ navigation }: ScreenProps<'Downloads'>) {
  const { t } = useTranslation('settings');
  return (
    <Screen
      gap={spacing.xl}
      header={
        <ScreenHeader onBack={navigation.goBack} title={t('downloads.title')} />
      }
    >
      <SubjectDownloadsSection />
      <AudioDownloadsSection />
    </Screen>
  );
}
