import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '../pdfView';

const FIT_WIDTH = 0;

export function PdfView({
  uri,
  accessibilityLabel,
  style,
  onLoad,
  onError,
}: PdfViewProps) {
  return (
    <View accessibilityLabel={accessibilityLabel} style={style}>
      <Pdf
        source={{ uri }}
        trustAllCerts={false}
        fitPolicy={FIT_WIDTH}
        style={styles.document}
        onLoadComplete={pageCount => onLoad?.(pageCount)}
        onError={error =>
          onError?.(error instanceof Error ? error : new Error(String(error)))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  document: { flex: 1, backgroundColor: 'transparent' },
});
