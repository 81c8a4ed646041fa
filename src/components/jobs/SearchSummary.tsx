import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfferFilter } from '../../hooks/queries/useOffers';
import {
  useSavedSearches,
  useSaveSearch,
} from '../../hooks/queries/useSavedSearches';
import { SectionHeader, showToast } from '../ui';

const MAX_EXACT_COUNT = 1000;

interface SearchSummaryProps {
  filter: OfferFilter;
  totalCount: number;
  onOpenSavedSearches(): void;
}

/** The result count, and the action that saves the search. */
export function SearchSummary({
  filter,
  totalCount,
  onOpenSavedSearches,
}: SearchSummaryProps): ReactElement {
  const { t } = useTranslation('jobs');
  const saveSearch = useSaveSearch();
  const isSaved = useSavedSearches().data?.items.some(
    ({ query, city, contractType }) =>
      query === filter.query &&
      city === filter.city &&
      contractType === filter.contractType,
  );

  function saveFilter(): void {
    if (!saveSearch.isPending) {
      saveSearch.mutate(filter, {
        onSuccess: () => showToast(t('search.savedToast'), { tone: 'success' }),
      });
    }
  }

  return (
    <SectionHeader
      title={
        totalCount > MAX_EXACT_COUNT
          ? t('search.cappedCount', { limit: MAX_EXACT_COUNT })
          : t('search.count', { count: totalCount })
      }
      actionIcon={isSaved ? BookmarkCheck : BookmarkPlus}
      actionLabel={t(isSaved ? 'search.saved' : 'search.save')}
      onAction={isSaved ? onOpenSavedSearches : saveFilter}
    />
  );
}
