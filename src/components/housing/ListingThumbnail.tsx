import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius } from '../../theme';
import { getThumbnailUri } from '../media/PhotoStrip';
import { IconTile, RemoteImage } from '../ui';

const PHOTO_STYLE = { width: 44, borderRadius: radius.small };

export function ListingThumbnail({
  photoUrl,
}: {
  photoUrl?: string;
}): ReactElement {
  if (!photoUrl) {
    return <IconTile icon={Building} color="tintJobs" />;
  }
  return (
    <View aria-hidden>
      <RemoteImage
        source={{ uri: getThumbnailUri(photoUrl) }}
        label=""
        aspectRatio={1}
        style={PHOTO_STYLE}
      />
    </View>
  );
}
