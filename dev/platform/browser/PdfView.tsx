import { useEffect, useEffectEvent, useState } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';

import type { PdfViewProps } from '../../../src/platform';
import type { PageImage } from './renderPdfPages';

export function PdfView({
  uri,
  accessibilityLabel,
  style,
  onLoad,
  onError,
}: PdfViewProps) {
  const [pages, setPages] = useState<PageImage[]>([]);
  const showPages = useEffectEvent((images: PageImage[]) => {
    setPages(images);
    onLoad?.(images.length);
  });
  const reportError = useEffectEvent((error: Error) => onError?.(error));

  useEffect(() => {
    let isCurrent = true;
    import('./renderPdfPages')
      .then(({ renderPdfPages }) => renderPdfPages(uri))
      .then(
        images => isCurrent && showPages(images),
        error => isCurrent && reportError(error),
      );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return (
    <ScrollView
      accessibilityLabel={accessibilityLabel}
      style={style}
      contentContainerStyle={styles.pages}
    >
      {pages.map((page, index) => (
        <Image
          key={index}
          testID="pdf-page"
          source={{ uri: page.uri }}
          style={[styles.page, { aspectRatio: page.aspectRatio }]}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pages: { gap: 10 },
  page: { width: '100%' },
});
