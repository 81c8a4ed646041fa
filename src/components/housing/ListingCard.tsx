import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Listing } from '../../hooks/queries/useHousing';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { AppNavigation } from '../../navigation/types';
import { radius, spacing } from '../../theme';
import {
  Button,
  Card,
  Pressable,
  Row,
  Skeleton,
  SquareMeters,
  Stack,
  Text,
} from '../ui';
import { ListingCover } from './ListingCover';
import { MonthlyRent } from './MonthlyRent';

function ListingCardView({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('housing');
  const navigation = useNavigation<AppNavigation>();
  const isOwn = useCurrentUser().id === listing.publisherId;
  const openListing = (): void =>
    navigation.navigate('HousingDetail', { listingId: listing.id });

  return (
    <Card padding={0}>
      {/* Screen readers open the listing from the text, which also describes it. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={openListing}
        style={styles.cover}
      >
        <ListingCover listing={listing} />
      </Pressable>
      <Row style={styles.details}>
        <Pressable onPress={openListing} style={styles.texts}>
          <MonthlyRent rentEuros={listing.rentEuros} />
          <SquareMeters
            variant="label"
            value={listing.surfaceM2}
            suffix={`· ${listing.city}`}
          />
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {listing.title}
          </Text>
        </Pressable>
        {!isOwn && (
          <Button
            small
            variant="tonal"
            icon={Mail}
            label={t('write')}
            aria-label={t('writeAbout', { title: listing.title })}
            onPress={() =>
              navigation.navigate('Conversation', {
                listingId: listing.id,
                participantId: listing.publisherId,
              })
            }
          />
        )}
      </Row>
    </Card>
  );
}

export const ListingCard = memo(ListingCardView);

export function ListingCardSkeleton(): ReactElement {
  return (
    <Card padding={0}>
      <Skeleton height={148} style={styles.cover} radius={0} />
      <Stack gap={spacing.xs} style={styles.skeletonTexts}>
        <Skeleton width="40%" height={22} />
        <Skeleton width="30%" />
        <Skeleton width="65%" />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.card - 1,
    borderTopRightRadius: radius.card - 1,
  },
  details: { paddingHorizontal: spacing.md },
  texts: { flex: 1, gap: 2, paddingVertical: spacing.sm },
  skeletonTexts: { padding: spacing.md },
});
