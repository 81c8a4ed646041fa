import type { FetchStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../services/apiError';
import { describeError } from '../services/describeError';
import { ErrorState, OfflineState, SkeletonList } from './ui';

interface QueryBoundaryProps<Data> {
  query: {
    data: Data | undefined;
    error: unknown;
    fetchStatus: FetchStatus;
    refetch(): unknown;
  };
  /** Defaults to a list of rows. */
  skeleton?: ReactNode;
  /** For a section or a sheet rather than a whole screen. */
  compact?: boolean;
  children: ReactNode | ((data: Data) => ReactNode);
}

/** Shows `children` once `query` has data, cached or fresh, and until then its loading, offline or error state. */
export function QueryBoundary<Data>({
  query,
  skeleton = <SkeletonList />,
  compact,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const { data, error, fetchStatus, refetch } = query;
  if (data !== undefined) {
    return typeof children === 'function' ? children(data) : children;
  }
  if (fetchStatus === 'paused' || hasErrorCode(error, 'offline')) {
    return <OfflineState compact={compact} />;
  }
  if (error && fetchStatus === 'idle') {
    return (
      <ErrorState
        compact={compact}
        message={describeError(error)}
        onRetry={() => refetch()}
      />
    );
  }
  return skeleton;
}
