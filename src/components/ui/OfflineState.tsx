import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import type { ErrorStateProps } from './ErrorState';

export function OfflineState({
  title,
  message,
  onRetry,
  compact,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="offline"
      title={title ?? t('states.offlineTitle')}
      message={message ?? t('states.offlineMessage')}
      actionLabel={t('actions.retry')}
      actionIcon={RotateCw}
      onAction={onRetry}
      compact={compact}
    />
  );
}
