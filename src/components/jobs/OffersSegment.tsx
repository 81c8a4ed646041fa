import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import {
  useOfferSearch,
  type OfferFilter,
} from '../../hooks/queries/useOffers';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { Schemas } from '../../services/apiTypes';
import { spacing } from '../../theme';
import { EmptyState, Stack } from '../ui';
import { OfferCard } from './OfferCard';
import { OfferFilters, type OfferFilterProps } from './OfferFilters';
import { PagedQueryList } from './PagedQueryList';
import { SearchSummary } from './SearchSummary';

export const EMPTY_FILTER: OfferFilter = { query: '', city: '' };

interface OffersSegmentProps extends OfferFilterProps {
  onOpenSavedSearches(): void;
}

export function OffersSegment({
  filter,
  onChange,
  onOpenSavedSearches,
}: OffersSegmentProps): ReactElement {
  const { t } = useTranslation('jobs');
  const query = filter.query.trim().replace(/\s+/g, ' ');
  const searchedFilter = { ...filter, query: useDebouncedValue(query) };
  const search = useOfferSearch(searchedFilter);
  const totalCount = search.firstPage?.totalCount;
  const isFiltered = Boolean(
    searchedFilter.query || filter.city || filter.contractType,
  );
  const listRef = useRef<FlatList<Schemas['OfferSummary']>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  return (
    <PagedQueryList
      ref={listRef}
      list={search}
      renderItem={offer => <OfferCard offer={offer} />}
      header={
        <Stack gap={spacing.md}>
          <OfferFilters filter={filter} onChange={onChange} />
          {totalCount !== undefined && (
            <SearchSummary
              filter={{ ...filter, query }}
              totalCount={totalCount}
              onOpenSavedSearches={onOpenSavedSearches}
            />
          )}
        </Stack>
      }
      emptyState={
        isFiltered ? (
          <EmptyState
            compact
            icon={SearchX}
            tint="tintJobs"
            title={t('search.noMatchTitle')}
            message={t('search.noMatchMessage')}
            actionLabel={t('search.clear')}
            onAction={() => onChange(EMPTY_FILTER)}
          />
        ) : (
          <EmptyState
            compact
            icon={BriefcaseBusiness}
            tint="tintJobs"
            title={t('search.emptyTitle')}
            message={t('search.emptyMessage')}
            actionLabel={t('search.refresh')}
            onAction={() => search.query.refetch()}
          />
        )
      }
    />
  );
}
