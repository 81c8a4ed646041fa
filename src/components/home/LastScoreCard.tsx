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

  const value =
    score && (score.scaledScore ?? `${score.scoreCorrect}/${score.total}`);
  const caption = score?.scaledScore
    ? t('score.toeicEstimate')
    : (score?.exam ?? t('score.none'));

  return (
    <Card
      aria-label={[t('score.title'), value, caption].filter(Boolean).join(', ')}
      padding={spacing.sm}
      onPress={openScore}
      style={styles.card}
    >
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
            {value}
          </Text>
          <Text variant="micro" color="textSecondary">
            {caption}
          </Text>
        </>
      ) : (
        <Text variant="caption" weight="bold">
          {caption}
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
