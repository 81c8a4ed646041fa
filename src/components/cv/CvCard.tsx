import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LocalCv } from '../../services/cv/cvContent';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';
import { Card, Pressable, Stack, Text } from '../ui';
import { CvMenuButton } from './CvMenuButton';
import { CvStatus } from './CvStatus';
import { CvThumbnail } from './CvThumbnail';

export function CvCard({
  cv,
  onPress,
}: {
  cv: LocalCv;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation('cv');
  const { formatRelativeTime } = useFormat();
  return (
    <Card padding={spacing.sm} style={styles.card}>
      <Pressable onPress={onPress} style={styles.content}>
        <CvThumbnail templateId={cv.templateId} width={60} />
        <Stack flex={1} gap={spacing.xxs}>
          <Text variant="headline" numberOfLines={2}>
            {cv.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {`${t(`templates.${cv.templateId}`)} · ${formatRelativeTime(cv.updatedAt)}`}
          </Text>
          <CvStatus cv={cv} />
        </Stack>
      </Pressable>
      <CvMenuButton cv={cv} variant="plain" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
