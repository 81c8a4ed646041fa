import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOwnListings, type Listing } from '../../hooks/queries/useHousing';
import type { AppNavigation } from '../../navigation/types';
import { spacing } from '../../theme';
import { QueryBoundary } from '../QueryBoundary';
import {
  Button,
  Card,
  EmptyState,
  PagedList,
  SkeletonList,
  Stack,
} from '../ui';
import { ListingActions } from './ListingActions';
import { ListingRow } from './ListingRow';
import { ListingStatus } from './ListingStatus';

/** The recruiter's listings, as the last child of a `Screen` with `scroll={false}`. */
export function MyListings(): ReactElement {
  const { t } = useTranslation('housing');
  const navigation = useNavigation<AppNavigation>();
  const { query, items } = useOwnListings();
  const openForm = (): void => navigation.navigate('HousingForm');

  return (
    <QueryBoundary query={query} skeleton={<SkeletonList variant="cards" />}>
      <PagedList
        data={items}
        keyExtractor={listing => listing.id}
        renderItem={({ item }) => <OwnListingCard listing={item} />}
        pagination={query}
        onRefresh={query.refetch}
        ListHeaderComponent={
          items.length > 0 ? (
            <Button icon={Plus} label={t('own.create')} onPress={openForm} />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={Building}
            tint="tintJobs"
            title={t('own.emptyTitle')}
            message={t('own.emptyMessage')}
            actionLabel={t('own.create')}
            actionIcon={Plus}
            onAction={openForm}
          />
        }
      />
    </QueryBoundary>
  );
}

function OwnListingCard({ listing }: { listing: Listing }): ReactElement {
  return (
    <Card style={styles.card}>
      <ListingRow listing={listing} photoUrl={listing.photoUrls[0]} />
      <Stack gap={spacing.sm}>
        <ListingStatus listing={listing} />
        <ListingActions listing={listing} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.xxs } });
