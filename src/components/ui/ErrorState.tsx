import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export interface ErrorStateProps {
  title?: string;
  /** The cause, in the user's words. */
  message?: string;
  onRetry?: () => void;
  compact?: boolean;
}

export function ErrorState({
  title,
  message,
  onRetry,
  compact,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      tint="tintPractice"
      title={title ?? t('states.errorTitle')}
      message={message ?? t('states.errorMessage')}
      actionLabel={t('actions.retry')}
      actionIcon={RotateCw}
      onAction={onRetry}
      compact={compact}
    />
  );
}
