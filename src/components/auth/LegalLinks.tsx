import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Pressable, Row, Text } from '../ui';

const DOCUMENTS = ['terms', 'privacy'] as const;

export function LegalLinks() {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  return (
    <Row wrap gap={0}>
      {DOCUMENTS.map(document => (
        <Pressable
          key={document}
          role="link"
          onPress={() => navigation.navigate('Legal', { document })}
          style={styles.link}
        >
          <Text variant="caption" color="textSecondary" style={styles.label}>
            {t(`legal.${document}`)}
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
    marginRight: spacing.md,
  },
  label: { textDecorationLine: 'underline' },
});
