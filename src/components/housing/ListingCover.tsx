import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Listing } from '../../hooks/queries/useHousing';
import { getThumbnailUri } from '../media/PhotoStrip';
import { Illustration, RemoteImage } from '../ui';

/** The proportions of the placeholder drawings. */
export const COVER_ASPECT_RATIO = 350 / 148;

/** The first photo, or one of two drawings chosen by the listing's ID. */
export function ListingCover({ listing }: { listing: Listing }): ReactElement {
  const [photoUrl] = listing.photoUrls;
  if (photoUrl) {
    return (
      <RemoteImage
        source={{ uri: getThumbnailUri(photoUrl) }}
        label={listing.title}
        aspectRatio={COVER_ASPECT_RATIO}
        style={styles.photo}
      />
    );
  }
  const isEvenId = parseInt(listing.id.slice(-1), 16) % 2 === 0;
  return (
    <Illustration
      name={isEvenId ? 'housingPlaceholder1' : 'housingPlaceholder2'}
      width="100%"
    />
  );
}

const styles = StyleSheet.create({ photo: { borderRadius: 0 } });
