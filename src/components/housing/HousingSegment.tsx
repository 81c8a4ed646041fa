import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useHousingSearch,
  type HousingFilters,
} from '../../hooks/queries/useHousing';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDraft } from '../../hooks/useDraft';
import type { TabScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { QueryBoundary } from '../QueryBoundary';
import { EmptyState, PagedList, Stack } from '../ui';
import { HousingFilterBar } from './HousingFilterBar';
import { ListingCard, ListingCardSkeleton } from './ListingCard';

/** The listing search, as the last child of a `Screen` with `scroll={false}`. `city` replaces the last city searched. */
export function HousingSegment({ city }: { city?: string }): ReactElement {
  const { t } = useTranslation('housing');
  const user = useCurrentUser();
  const navigation = useNavigation<TabScreenProps<'Jobs'>['navigation']>();
  const { value: filters, setValue: setFilters } = useDraft<HousingFilters>(
    'housing/filters',
    { city: user.city, maxRent: null },
  );
  const { query, items, firstPage } = useHousingSearch(filters);
  const isFiltered = filters.city !== '' || filters.maxRent !== null;

  const selectCity = useEffectEvent((selectedCity: string) => {
    setFilters({ ...filters, city: selectedCity });
    // Left in the route, the city would undo the user's next choice.
    navigation.setParams({ city: undefined });
  });
  useEffect(() => {
    if (city !== undefined) {
      selectCity(city);
    }
  }, [city]);

  return (
    <Stack flex={1} gap={spacing.sm}>
      <HousingFilterBar
        filters={filters}
        onChange={setFilters}
        totalCount={firstPage?.totalCount}
      />
      <QueryBoundary
        query={query}
        skeleton={
          <Stack gap={spacing.sm} aria-label={t('search.loading')} aria-busy>
            <ListingCardSkeleton />
            <ListingCardSkeleton />
          </Stack>
        }
      >
        <PagedList
          key={`${filters.city}/${filters.maxRent}`}
          data={items}
          keyExtractor={listing => listing.id}
          renderItem={({ item }) => <ListingCard listing={item} />}
          initialNumToRender={4}
          pagination={query}
          onRefresh={query.refetch}
          ListEmptyComponent={
            <EmptyState
              icon={Building}
              tint="tintJobs"
              title={t('search.emptyTitle')}
              message={t(
                isFiltered ? 'search.noMatchMessage' : 'search.emptyMessage',
              )}
              actionLabel={isFiltered ? t('search.clearFilters') : undefined}
              onAction={() => setFilters({ city: '', maxRent: null })}
            />
          }
        />
      </QueryBoundary>
    </Stack>
  );
}
