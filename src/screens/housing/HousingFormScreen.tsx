import type { ReactElement } from 'react';
import { ListingForm } from '../../components/housing/ListingForm';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen, ScreenHeader } from '../../components/ui';
import { useListing } from '../../hooks/queries/useHousing';
import type { ScreenProps } from '../../navigation/types';

export function HousingFormScreen({
  navigation,
  route,
}: ScreenProps<'HousingForm'>): ReactElement {
  const listingId = route.params?.listingId;
  return listingId ? (
    <StoredListingForm listingId={listingId} onClose={navigation.goBack} />
  ) : (
    <ListingForm onClose={navigation.goBack} />
  );
}

function StoredListingForm({
  listingId,
  onClose,
}: {
  listingId: string;
  onClose(): void;
}): ReactElement {
  const query = useListing(listingId);
  // The form keeps its first values, so it waits for the server's rather than those of a cached list.
  if (query.data && !query.isPlaceholderData) {
    return <ListingForm listing={query.data} onClose={onClose} />;
  }
  return (
    <Screen header={<ScreenHeader onClose={onClose} />}>
      <QueryBoundary query={{ ...query, data: undefined }}>
        {null}
      </QueryBoundary>
    </Screen>
  );
}
