import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { resolveMediaUrl } from '../../services/media';
import { Pressable, RemoteImage, Row } from '../ui';
import { ImageViewer } from './ImageViewer';

export const PHOTO_TILE_SIZE = 96;

export function getThumbnailUri(url: string): string {
  return `${resolveMediaUrl(url)}?thumbnail=true`;
}

/** Thumbnails that open the full-screen viewer. */
export function PhotoStrip({
  urls,
}: {
  urls: readonly string[];
}): ReactElement | null {
  const { t } = useTranslation('moderation');
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  if (urls.length === 0) {
    return null;
  }
  return (
    <Row wrap>
      {urls.map((url, index) => {
        const label = t('photos.position', {
          number: index + 1,
          total: urls.length,
        });
        return (
          <Pressable
            key={url}
            aria-label={label}
            onPress={() => setViewerIndex(index)}
            style={styles.tile}
          >
            <RemoteImage
              source={{ uri: getThumbnailUri(url) }}
              label={label}
              aspectRatio={1}
            />
          </Pressable>
        );
      })}
      <ImageViewer
        urls={urls}
        index={viewerIndex}
        onClose={() => setViewerIndex(null)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { width: PHOTO_TILE_SIZE } });
