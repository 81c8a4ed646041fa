import Flag from 'lucide-react-native/icons/flag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AdSlotProps } from '../../platform';
import { spacing } from '../../theme';
import { Button, Card, IconButton, IconTile, Row, Stack, Text } from '../ui';

/** The production `AdSlot`: Jalon's own promotion of Premium. */
export function PremiumPromotion({
  onDismiss,
  onReport,
  onOpenPremium,
}: AdSlotProps) {
  const { t } = useTranslation('premium');
  return (
    <Card color="accentSubtle" gap={spacing.sm}>
      <Row gap={0} style={styles.header}>
        <Text variant="overline" color="accentText" style={styles.label}>
          {t('ad.label')}
        </Text>
        <IconButton
          variant="plain"
          icon={Flag}
          label={t('ad.report')}
          onPress={onReport}
        />
        <IconButton
          variant="plain"
          icon={X}
          label={t('ad.dismiss')}
          onPress={onDismiss}
        />
      </Row>
      <Row gap={spacing.sm}>
        <IconTile icon={Sparkles} color="accent" />
        <Stack flex={1} gap={2}>
          <Text variant="headline">{t('ad.title')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('ad.message')}
          </Text>
        </Stack>
      </Row>
      <Button small label={t('ad.action')} onPress={onOpenPremium} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  label: { flex: 1 },
});
