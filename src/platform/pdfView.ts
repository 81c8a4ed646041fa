import type { StyleProp, ViewStyle } from 'react-native';

/** A vertically scrolling view of a local PDF, with pages fitted to its width. */
export interface PdfViewProps {
  /** The `uri` of a downloaded file. Change the element's `key` to reload the same `uri`. */
  uri: string;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  onLoad?(pageCount: number): void;
  onError?(error: Error): void;
}
