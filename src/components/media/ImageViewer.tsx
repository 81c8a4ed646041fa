import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { resolveMediaUrl } from '../../services/media';
import { createStyles, spacing } from '../../theme';
import { IconButton, RemoteImage, Row, ScreenHeader } from '../ui';
import { ZoomableView } from './ZoomableView';

interface ImageViewerProps {
  urls: readonly string[];
  /** The image to open on, or `null` while the viewer is closed. */
  index: number | null;
  onClose: () => void;
}

/** Shows images full screen, one a page. */
export function ImageViewer({
  index,
  ...props
}: ImageViewerProps): ReactElement | null {
  return index === null ? null : <ImagePager {...props} initialIndex={index} />;
}

function ImagePager({
  urls,
  initialIndex,
  onClose,
}: Omit<ImageViewerProps, 'index'> & { initialIndex: number }): ReactElement {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const listRef = useRef<FlatList<string>>(null);
  const [{ width, height }, setPageSize] = useState({
    width: frame.width,
    height: frame.height,
  });
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [zoomedUrls, setZoomedUrls] = useState<Record<string, boolean>>({});

  function formatPosition(index: number): string {
    return t('photos.position', { number: index + 1, total: urls.length });
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.viewer,
          {
            paddingTop: insets.top + spacing.xs,
            paddingBottom: insets.bottom + spacing.md,
          },
        ]}
      >
        <View style={styles.bar}>
          <ScreenHeader
            onClose={onClose}
            title={formatPosition(currentIndex)}
          />
        </View>
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          scrollEnabled={!zoomedUrls[urls[currentIndex]]}
          showsHorizontalScrollIndicator={false}
          data={urls}
          keyExtractor={url => url}
          initialScrollIndex={initialIndex}
          getItemLayout={(_urls, index) => ({
            index,
            length: width,
            offset: width * index,
          })}
          onLayout={event => setPageSize(event.nativeEvent.layout)}
          onScroll={event =>
            setCurrentIndex(
              Math.round(event.nativeEvent.contentOffset.x / width),
            )
          }
          renderItem={({ item: url, index }) => (
            <ZoomableView
              width={width}
              height={height}
              onZoomChange={isZoomed =>
                setZoomedUrls(previous => ({ ...previous, [url]: isZoomed }))
              }
            >
              <RemoteImage
                source={{ uri: resolveMediaUrl(url) }}
                label={formatPosition(index)}
                resizeMode="contain"
                aspectRatio={width / height}
                style={styles.image}
              />
            </ZoomableView>
          )}
        />
        {urls.length > 1 && (
          <Row justify="center" gap={spacing.xl}>
            <IconButton
              icon={ChevronLeft}
              label={t('photos.previous')}
              disabled={currentIndex <= 0}
              onPress={() =>
                listRef.current?.scrollToIndex({ index: currentIndex - 1 })
              }
            />
            <IconButton
              icon={ChevronRight}
              label={t('photos.next')}
              disabled={currentIndex >= urls.length - 1}
              onPress={() =>
                listRef.current?.scrollToIndex({ index: currentIndex + 1 })
              }
            />
          </Row>
        )}
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { flex: 1, gap: spacing.sm, backgroundColor: colors.surfaceMuted },
  bar: { paddingHorizontal: spacing.screen },
  image: { borderRadius: 0 },
}));
