import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Listing } from '../../hooks/queries/useHousing';
import { resolveMediaUrl } from '../../services/media';
import { radius, spacing } from '../../theme';
import { ImageViewer } from '../media/ImageViewer';
import { Badge, Pressable, RemoteImage } from '../ui';
import { ListingCover } from './ListingCover';

const PHOTO_ASPECT_RATIO = 3 / 2;

/** The listing's photos, one a page. A press opens them full screen. */
export function ListingGallery({
  listing,
}: {
  listing: Listing;
}): ReactElement {
  const { t } = useTranslation('housing');
  const [width, setWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const { photoUrls } = listing;

  if (photoUrls.length === 0) {
    return (
      <View style={styles.frame}>
        <ListingCover listing={listing} />
      </View>
    );
  }
  return (
    <View
      style={[styles.frame, styles.photos]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={event =>
          setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))
        }
      >
        {photoUrls.map((url, index) => {
          const label = t('detail.photo', {
            number: index + 1,
            total: photoUrls.length,
          });
          return (
            <Pressable
              key={url}
              aria-label={label}
              onPress={() => setViewerIndex(index)}
              style={{ width }}
            >
              <RemoteImage
                source={{ uri: resolveMediaUrl(url) }}
                label={label}
                aspectRatio={PHOTO_ASPECT_RATIO}
                style={styles.photo}
              />
            </Pressable>
          );
        })}
      </ScrollView>
      {photoUrls.length > 1 && (
        <Badge
          tone="primary"
          label={`${pageIndex + 1} / ${photoUrls.length}`}
          style={styles.counter}
        />
      )}
      <ImageViewer
        urls={photoUrls}
        index={viewerIndex}
        onClose={() => setViewerIndex(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.card },
  photos: { aspectRatio: PHOTO_ASPECT_RATIO },
  photo: { borderRadius: 0 },
  counter: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
