import Flag from 'lucide-react-native/icons/flag';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingActions } from '../../components/housing/ListingActions';
import { ListingDetails } from '../../components/housing/ListingDetails';
import { ListingUnavailable } from '../../components/housing/ListingUnavailable';
import { MonthlyRent } from '../../components/housing/MonthlyRent';
import { ReportSheet } from '../../components/moderation/ReportSheet';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  Button,
  IconButton,
  Row,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonList,
  Stack,
} from '../../components/ui';
import { useListing } from '../../hooks/queries/useHousing';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/apiError';
import { spacing } from '../../theme';

export function HousingDetailScreen({
  navigation,
  route,
}: ScreenProps<'HousingDetail'>): ReactElement {
  const { t } = useTranslation('housing');
  const { listingId } = route.params;
  const query = useListing(listingId);
  const [isReporting, setIsReporting] = useState(false);
  const isUnavailable = hasErrorCode(query.error, 'notFound');
  const listing = isUnavailable ? undefined : query.data;
  const isOwn = useCurrentUser().id === listing?.publisherId;
  const canRespond = !isOwn && listing?.state === 'published';

  function renderFooter(): ReactNode {
    if (listing && isOwn) {
      return <ListingActions listing={listing} />;
    }
    return (
      canRespond && (
        <Row gap={spacing.md}>
          <MonthlyRent rentEuros={listing.rentEuros} />
          <Stack flex={1}>
            <Button
              icon={Mail}
              label={t('write')}
              onPress={() =>
                navigation.navigate('Conversation', {
                  listingId,
                  participantId: listing.publisherId,
                })
              }
            />
          </Stack>
        </Row>
      )
    );
  }

  return (
    <Screen
      background="flat"
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          right={
            canRespond && (
              <IconButton
                icon={Flag}
                label={t('detail.report')}
                onPress={() => setIsReporting(true)}
              />
            )
          }
        />
      }
      footer={renderFooter()}
      footerVariant="bar"
      onRefresh={query.refetch}
    >
      {isUnavailable ? (
        <ListingUnavailable />
      ) : (
        <QueryBoundary
          query={query}
          skeleton={
            <>
              <Skeleton height={200} />
              <SkeletonList variant="text" />
            </>
          }
        >
          {loadedListing => (
            <ListingDetails listing={loadedListing} isOwn={isOwn} />
          )}
        </QueryBoundary>
      )}
      <ReportSheet
        targetType="housing"
        targetId={listingId}
        visible={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </Screen>
  );
}
