import { useTranslation } from 'react-i18next';
import { ContactCard } from '../../components/settings/ContactCard';
import { HelpEntry } from '../../components/settings/HelpEntry';
import { ListGroup, Screen, ScreenHeader } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';

const ENTRIES = [
  'limits',
  'score',
  'offline',
  'restore',
  'cancel',
  'abuse',
] as const;

export function HelpScreen({ navigation, route }: ScreenProps<'Help'>) {
  const { t } = useTranslation('settings');
  const topic = route.params?.topic ?? 'general';
  return (
    <Screen
      header={
        <ScreenHeader onBack={navigation.goBack} title={t('help.title')} />
      }
    >
      {topic === 'general' && (
        <ListGroup>
          {ENTRIES.map(entry => (
            <HelpEntry
              key={entry}
              question={t(`help.${entry}.question`)}
              answer={t(`help.${entry}.answer`)}
            />
          ))}
        </ListGroup>
      )}
      <ContactCard topic={topic} />
    </Screen>
  );
}
