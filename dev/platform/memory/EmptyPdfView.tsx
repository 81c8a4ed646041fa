import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import type { PdfViewProps } from '../../../src/platform';

/** Draws nothing and reports one page. */
export function EmptyPdfView({
  uri,
  accessibilityLabel,
  style,
  onLoad,
}: PdfViewProps) {
  const reportLoad = useEffectEvent(() => onLoad?.(1));
  useEffect(() => {
    reportLoad();
  }, [uri]);

  return <View accessibilityLabel={accessibilityLabel} style={style} />;
}
