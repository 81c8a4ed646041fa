import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBillingStatus } from '../../hooks/queries/useBilling';
import { sizes, spacing } from '../../theme';
import { Pressable, Row, Text } from '../ui';
import { openExternalUrl } from './openExternalUrl';

/** The links that the stores require on a paywall: terms, privacy and cancellation. */
export function SubscriptionLinks() {
  const { t } = useTranslation('premium');
  const navigation = useNavigation();
  const { data: status } = useBillingStatus();
  const links = (['terms', 'privacy'] as const).map(document => ({
    label: t(`links.${document}`) as string,
    onPress: () => navigation.navigate('Legal', { document }),
  }));
  if (status?.isAvailable) {
    links.push({
      label: t('links.cancel'),
      onPress: () => openExternalUrl(status.managementUrl),
    });
  }
  return (
    <Row wrap gap={0} justify="center">
      {links.map(({ label, onPress }) => (
        <Pressable
          key={label}
          role="link"
          onPress={onPress}
          style={styles.link}
        >
          <Text variant="caption" color="textSecondary" style={styles.label}>
            {label}
          </Text>
        </Pressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  label: { textDecorationLine: 'underline' },
});
