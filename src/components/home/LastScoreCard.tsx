import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TabScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/apiTypes';
import { spacing } from '../../theme';
import { Card, Text } from '../ui';

export function LastScoreCard({ score }: { score?: Schemas['HomeScore'] }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();

  function openScore(): void {
    if (score) {
      navigation.navigate('Attempt', { attemptId: score.attemptId });
    } else {
      navigation.navigate('Practice');
    }
  }

  return (
    <Card padding={spacing.sm} onPress={openScore} style={styles.card}>
      <Text variant="caption" color="textSecondary">
        {t('score.title')}
      </Text>
      {score ? (
        <>
          <Text
            variant={score.scaledScore ? 'title' : 'subtitle'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {score.scaledScore ?? `${score.scoreCorrect}/${score.total}`}
          </Text>
          <Text variant="micro" color="textSecondary">
            {score.scaledScore ? t('score.toeicEstimate') : score.exam}
          </Text>
        </>
      ) : (
        <Text variant="caption" weight="bold">
          {t('score.none')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '34%',
    justifyContent: 'space-between',
    paddingLeft: 15,
    paddingRight: spacing.xxs,
  },
});
