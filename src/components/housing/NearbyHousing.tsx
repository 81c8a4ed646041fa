import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHousingSearch } from '../../hooks/queries/useHousing';
import type { AppNavigation } from '../../navigation/types';
import { spacing } from '../../theme';
import { ListGroup, SectionHeader, Stack } from '../ui';
import { ListingRow } from './ListingRow';

const MAX_LISTING_COUNT = 3;

/** The newest listings in `city`. It renders nothing until there is one. */
export function NearbyHousing({ city }: { city: string }): ReactElement | null {
  const { t } = useTranslation(['housing', 'common']);
  const navigation = useNavigation<AppNavigation>();
  const { items } = useHousingSearch({ city, maxRent: null });
  if (items.length === 0) {
    return null;
  }
  return (
    <Stack gap={spacing.xs}>
      <SectionHeader
        title={t('nearbyTitle')}
        actionLabel={t('common:actions.seeAll')}
        onAction={() =>
          navigation.popTo('Tabs', {
            screen: 'Jobs',
            params: { segment: 'housing', city },
          })
        }
      />
      <ListGroup>
        {items.slice(0, MAX_LISTING_COUNT).map(listing => (
          <ListingRow
            key={listing.id}
            listing={listing}
            photoUrl={listing.photoUrls[0]}
          />
        ))}
      </ListGroup>
    </Stack>
  );
}
