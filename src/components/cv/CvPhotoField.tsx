import { useMutation } from '@tanstack/react-query';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCvPhoto } from '../../hooks/queries/useCvFiles';
import { usePlatform } from '../../platform';
import { uploadMedia } from '../../services/media';
import { spacing } from '../../theme';
import { Button, Card, IconTile, RemoteImage, Row, Stack, Text } from '../ui';
import { reportCvError } from './reportCvError';

const PHOTO_SIZE = 72;

interface CvPhotoFieldProps {
  /** Empty without a photo. */
  photoUrl: string;
  onChange(photoUrl: string): void;
}

export function CvPhotoField({
  photoUrl,
  onChange,
}: CvPhotoFieldProps): ReactElement {
  const { t } = useTranslation(['cv', 'common']);
  const { imagePicker } = usePlatform();
  const { data: photo } = useCvPhoto(photoUrl);
  const upload = useMutation({
    async mutationFn() {
      const [file] = await imagePicker.pickImages(1);
      if (file) {
        onChange(
          (await uploadMedia(file, { query: { visibility: 'private' } })).url,
        );
      }
    },
    onError: reportCvError,
  });

  return (
    <Card gap={spacing.sm}>
      <Row gap={spacing.md}>
        {photo ? (
          <RemoteImage
            source={{ uri: photo.uri }}
            label={t('photo.label')}
            aspectRatio={1}
            style={styles.photo}
          />
        ) : (
          <IconTile round icon={UserRound} color="tintCv" size={PHOTO_SIZE} />
        )}
        <Stack flex={1} gap={spacing.xs}>
          <Text variant="caption" color="textSecondary">
            {t('photo.hint')}
          </Text>
          <Row wrap>
            <Button
              small
              variant="tonal"
              label={photoUrl ? t('photo.change') : t('photo.add')}
              loading={upload.isPending}
              onPress={() => upload.mutate()}
            />
            {photoUrl !== '' && (
              <Button
                small
                variant="text"
                label={t('common:actions.remove')}
                onPress={() => onChange('')}
              />
            )}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: PHOTO_SIZE, borderRadius: PHOTO_SIZE / 2 },
});
