import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { tabIcons } from '../../navigation/tabIcons';
import type { TabScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { Card, Icon, Row, Text } from '../ui';

const AREAS = [
  { tab: 'Study', tint: 'tintStudy' },
  { tab: 'Practice', tint: 'tintPractice' },
  { tab: 'Cv', tint: 'tintCv' },
  { tab: 'Jobs', tint: 'tintJobs' },
] as const;

export function AreaTiles() {
  const { t } = useTranslation('shell');
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  return (
    <Row align="stretch">
      {AREAS.map(({ tab, tint }) => (
        <Card
          key={tab}
          color={tint}
          padding={2}
          gap={spacing.xs}
          onPress={() => navigation.navigate(tab)}
          style={styles.tile}
        >
          <Icon icon={tabIcons[tab]} size={26} strokeWidth={1.8} />
          <Text variant="caption" weight="bold" numberOfLines={1}>
            {t(`tabs.${tab}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 82,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
