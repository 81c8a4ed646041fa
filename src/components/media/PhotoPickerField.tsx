import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import {
  Field,
  Icon,
  IconTile,
  Pressable,
  ProgressRing,
  RemoteImage,
  Row,
  Text,
} from '../ui';
import { ImageViewer } from './ImageViewer';
import { getThumbnailUri, PHOTO_TILE_SIZE } from './PhotoStrip';
import { usePhotoUploads } from './usePhotoUploads';

interface PhotoPickerFieldProps {
  label: string;
  /** The URLs of the uploaded photos. */
  value: readonly string[];
  onChange: (urls: string[]) => void;
  maxCount: number;
  optional?: boolean;
  error?: string;
  /** Lets the form wait for the uploads before it submits. */
  onUploadingChange?: (isUploading: boolean) => void;
}

/** Picks photos and uploads each at once as a public image, with its progress. */
export function PhotoPickerField({
  label,
  value,
  onChange,
  maxCount,
  optional,
  error,
  onUploadingChange,
}: PhotoPickerFieldProps): ReactElement {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  // Two uploads can end before `value` renders again.
  const latestUrls = useRef(value);
  const { uploads, failures, pickPhotos, cancelUpload } = usePhotoUploads(
    url => {
      const urls = [...latestUrls.current, url];
      latestUrls.current = urls;
      onChange(urls);
    },
  );
  const isUploading = uploads.length > 0;
  const remainingCount = maxCount - value.length - uploads.length;

  useEffect(() => {
    latestUrls.current = value;
  }, [value]);
  useEffect(() => {
    onUploadingChange?.(isUploading);
  }, [isUploading, onUploadingChange]);

  return (
    <Field
      label={label}
      optional={optional}
      hint={t('photos.hint')}
      error={failures.join('\n') || error}
      counter={{ count: value.length, max: maxCount }}
    >
      <Row wrap>
        {value.map((url, index) => {
          const position = t('photos.position', {
            number: index + 1,
            total: value.length,
          });
          return (
            <View key={url} style={styles.tile}>
              <Pressable
                aria-label={position}
                onPress={() => setViewerIndex(index)}
              >
                <RemoteImage
                  source={{ uri: getThumbnailUri(url) }}
                  label={position}
                  aspectRatio={1}
                />
              </Pressable>
              <RemoveButton
                label={t('photos.remove', { number: index + 1 })}
                onPress={() =>
                  onChange(value.filter(otherUrl => otherUrl !== url))
                }
              />
            </View>
          );
        })}
        {uploads.map(upload => (
          <View key={upload.id} style={[styles.tile, styles.placeholder]}>
            <ProgressRing
              value={upload.progress}
              label={t('photos.uploading', { name: upload.file.name })}
              size={36}
              strokeWidth={4}
            />
            <RemoveButton
              label={t('photos.cancel', { name: upload.file.name })}
              onPress={() => cancelUpload(upload)}
            />
          </View>
        ))}
        {remainingCount > 0 && (
          <Pressable
            aria-label={t('photos.add')}
            onPress={() => pickPhotos(remainingCount)}
            style={[styles.tile, styles.placeholder]}
          >
            <Icon icon={ImagePlus} size={24} />
            <Text variant="caption">{t('photos.addShort')}</Text>
          </Pressable>
        )}
      </Row>
      <ImageViewer
        urls={value}
        index={viewerIndex}
        onClose={() => setViewerIndex(null)}
      />
    </Field>
  );
}

function RemoveButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Pressable aria-label={label} onPress={onPress} style={styles.remove}>
      <IconTile
        icon={X}
        size={26}
        color="primary"
        iconColor="onPrimary"
        round
      />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  tile: { width: PHOTO_TILE_SIZE, height: PHOTO_TILE_SIZE },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xxs,
  },
}));
