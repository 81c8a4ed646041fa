import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { spacing } from '../../theme';
import { Avatar, Card, IconTile, Pressable, Stack, Text } from '../ui';
import { useStudySummary } from './useStudySummary';

interface DrawerHeaderProps {
  onOpenProfile(): void;
  onOpenPremium(): void;
}

export function DrawerHeader({
  onOpenProfile,
  onOpenPremium,
}: DrawerHeaderProps) {
  const { t } = useTranslation('shell');
  const { displayName, isPremium } = useCurrentUser();
  const studySummary = useStudySummary();

  return (
    <Stack gap={spacing.lg} style={styles.header}>
      <Pressable
        accessibilityHint={t('drawer.editProfile')}
        onPress={() => onOpenProfile()}
        style={[styles.row, styles.profile]}
      >
        <Avatar name={displayName} size={56} color="primary" />
        <Stack flex={1} gap={0}>
          <Text variant="subtitle" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {studySummary}
          </Text>
        </Stack>
      </Pressable>
      <Card
        color="primary"
        padding={15}
        onPress={onOpenPremium}
        style={styles.row}
      >
        <Stack flex={1} gap={2}>
          <Text variant="bodyStrong" weight="bold" color="onPrimaryAccent">
            {t(isPremium ? 'drawer.premiumActiveTitle' : 'drawer.premiumTitle')}
          </Text>
          <Text variant="caption" color="onPrimarySecondary">
            {t('drawer.premiumSubtitle')}
          </Text>
        </Stack>
        <IconTile
          round
          size={36}
          icon={isPremium ? Crown : ArrowRight}
          color="onPrimaryAccent"
          iconColor="primary"
        />
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: spacing.xxs, marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  profile: { marginLeft: spacing.xxs },
});
