import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui';

interface ListEmptyStateProps {
  kind: 'questions' | 'subjects' | 'notes' | 'decks' | 'cards';
  isFiltered?: boolean;
  onClearFilters?: () => void;
}

export function ListEmptyState({
  kind,
  isFiltered = false,
  onClearFilters,
}: ListEmptyStateProps): ReactElement {
  const { t } = useTranslation('editor');
  const key = isFiltered ? 'search' : kind;
  return (
    <EmptyState
      icon={isFiltered ? SearchX : Inbox}
      tint="tintStudy"
      title={t(`empty.${key}.title`)}
      message={t(`empty.${key}.message`)}
      actionLabel={isFiltered ? t('empty.search.action') : undefined}
      onAction={isFiltered ? onClearFilters : undefined}
    />
  );
}
