import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, spacing } from '../../theme';
import { Card, Text } from '../ui';

const FEATURES = ['questions', 'exams', 'ads'] as const;

export function PlanComparison() {
  const { t } = useTranslation('premium');
  const styles = useStyles();
  return (
    <Card padding={spacing.xs}>
      <View>
        <View style={styles.premiumColumn} />
        <View aria-hidden style={[styles.row, styles.header]}>
          <Text variant="overline" color="textSecondary" style={styles.free}>
            {t('plans.free')}
          </Text>
          <Text variant="overline" color="accentText" style={styles.premium}>
            {t('plans.premium')}
          </Text>
        </View>
        {FEATURES.map(feature => {
          const name = t(`features.${feature}.name`);
          const free = t(`features.${feature}.free`);
          const premium = t(`features.${feature}.premium`);
          return (
            <View
              key={feature}
              accessible
              aria-label={t('plans.rowLabel', { name, free, premium })}
              style={styles.row}
            >
              <Text variant="label" style={styles.name}>
                {name}
              </Text>
              <Text variant="caption" color="textSecondary" style={styles.free}>
                {free}
              </Text>
              <Text variant="caption" weight="bold" style={styles.premium}>
                {premium}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const PREMIUM_COLUMN_WIDTH = '30%';

const useStyles = createStyles(({ colors, radius }) => ({
  premiumColumn: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: PREMIUM_COLUMN_WIDTH,
    borderRadius: radius.small,
    backgroundColor: colors.accentSubtle,
  },
  row: {
    minHeight: 42,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  header: { minHeight: 34 },
  name: { flex: 1, paddingLeft: spacing.sm },
  free: { width: '26%', textAlign: 'center' },
  premium: { width: PREMIUM_COLUMN_WIDTH, textAlign: 'center' },
}));
