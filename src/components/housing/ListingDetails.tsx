import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sofa from 'lucide-react-native/icons/sofa';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Listing } from '../../hooks/queries/useHousing';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';
import {
  Avatar,
  Badge,
  Card,
  HighlightedTitle,
  ListGroup,
  ListRow,
  Notice,
  Row,
  SectionHeader,
  SquareMeters,
  Stack,
  Text,
} from '../ui';
import { EnergyScale } from './EnergyScale';
import { ListingGallery } from './ListingGallery';
import { ListingStatus } from './ListingStatus';

interface ListingDetailsProps {
  listing: Listing;
  isOwn: boolean;
}

export function ListingDetails({
  listing,
  isOwn,
}: ListingDetailsProps): ReactElement {
  const { t } = useTranslation('housing');
  const { formatEuros, formatDate } = useFormat();
  return (
    <Stack gap={spacing.md}>
      {isOwn && <ListingStatus listing={listing} />}
      <ListingGallery listing={listing} />
      <Stack gap={spacing.xs}>
        <HighlightedTitle
          text={listing.title}
          highlight="none"
          variant="subtitle"
        />
        <Row wrap>
          <SquareMeters variant="bodyStrong" value={listing.surfaceM2} />
          <Badge icon={MapPin} color="tintJobs" label={listing.city} />
          <Badge
            icon={Sofa}
            color="surface"
            label={t(
              listing.isFurnished ? 'detail.furnished' : 'detail.unfurnished',
            )}
          />
        </Row>
      </Stack>
      <Card gap={spacing.xs}>
        {[
          { label: t('detail.rent'), euros: listing.rentEuros },
          { label: t('detail.charges'), euros: listing.chargesEuros },
          { label: t('detail.deposit'), euros: listing.depositEuros },
        ].map(({ label, euros }) => (
          <Row key={label} accessible>
            <Stack flex={1}>
              <Text variant="bodySecondary" color="textSecondary">
                {label}
              </Text>
            </Stack>
            <Text variant="headline">{formatEuros(euros)}</Text>
          </Row>
        ))}
      </Card>
      <Stack gap={spacing.xxs}>
        <SectionHeader title={t('detail.description')} />
        <Text selectable>{listing.description}</Text>
      </Stack>
      <Card gap={spacing.md}>
        <EnergyScale label={t('energyClass')} value={listing.energyClass} />
        <EnergyScale label={t('climateClass')} value={listing.climateClass} />
      </Card>
      <ListGroup>
        <ListRow
          left={<Avatar name={listing.publisherName} size={44} />}
          title={listing.publisherName}
          subtitle={
            listing.publishedAt &&
            t('detail.publishedOn', {
              date: formatDate(listing.publishedAt, 'long'),
            })
          }
        />
      </ListGroup>
      {!isOwn && <Notice icon={ShieldCheck} message={t('safetyTip')} />}
    </Stack>
  );
}
