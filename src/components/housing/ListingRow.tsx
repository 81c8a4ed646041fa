import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppNavigation } from '../../navigation/types';
import type { Schemas } from '../../services/apiTypes';
import { useFormat } from '../../utils/format';
import { ListRow } from '../ui';
import { ListingThumbnail } from './ListingThumbnail';

interface ListingRowProps {
  listing: Pick<
    Schemas['HousingListing'],
    'id' | 'title' | 'city' | 'rentEuros'
  >;
  photoUrl: string | undefined;
  /** Says that the listing is gone instead of opening it. */
  isUnavailable?: boolean;
}

export function ListingRow({
  listing,
  photoUrl,
  isUnavailable = false,
}: ListingRowProps): ReactElement {
  const { t } = useTranslation('housing');
  const { formatEuros } = useFormat();
  const navigation = useNavigation<AppNavigation>();
  return (
    <ListRow
      left={<ListingThumbnail photoUrl={photoUrl} />}
      title={listing.title}
      subtitle={
        isUnavailable
          ? t('detail.unavailableLabel')
          : `${formatEuros(listing.rentEuros)} ${t('perMonth')} · ${listing.city}`
      }
      onPress={
        isUnavailable
          ? undefined
          : () => navigation.push('HousingDetail', { listingId: listing.id })
      }
    />
  );
}
