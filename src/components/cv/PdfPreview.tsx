import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlatform, type StoredFile } from '../../platform';
import { spacing } from '../../theme';
import { QueryBoundary } from '../QueryBoundary';
import { ErrorState, Skeleton } from '../ui';

interface PdfPreviewProps {
  query: UseQueryResult<StoredFile>;
  /** The accessible name of the document. */
  label: string;
  onLoad?(pageCount: number): void;
}

/** Fills a `<Screen scroll={false}>` with a PDF, or with its loading, offline or error state. */
export function PdfPreview({
  query,
  label,
  onLoad,
}: PdfPreviewProps): ReactElement {
  const { t } = useTranslation(['cv', 'common']);
  const { PdfView } = usePlatform();
  const downloadedAt = query.dataUpdatedAt;
  const [unreadableDownloadedAt, setUnreadableDownloadedAt] =
    useState<number>();

  return (
    <QueryBoundary
      compact
      query={query}
      skeleton={
        <View
          accessible
          aria-label={t('common:states.loading')}
          style={styles.page}
        >
          <Skeleton height={900} radius={4} />
        </View>
      }
    >
      {({ uri }) =>
        unreadableDownloadedAt === downloadedAt ? (
          <ErrorState
            compact
            message={t('preview.unreadable')}
            onRetry={() => query.refetch()}
          />
        ) : (
          <PdfView
            key={downloadedAt}
            uri={uri}
            accessibilityLabel={label}
            style={styles.page}
            onLoad={onLoad}
            onError={() => setUnreadableDownloadedAt(downloadedAt)}
          />
        )
      }
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', marginHorizontal: spacing.md },
});
