import Flag from 'lucide-react-native/icons/flag';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NearbyHousing } from '../../components/housing/NearbyHousing';
import { ApplySheet } from '../../components/jobs/ApplySheet';
import { OfferActions } from '../../components/jobs/OfferActions';
import { OfferBody } from '../../components/jobs/OfferBody';
import { ReportSheet } from '../../components/moderation/ReportSheet';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  SkeletonList,
} from '../../components/ui';
import { useOffer } from '../../hooks/queries/useOffers';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/apiError';
import { spacing } from '../../theme';

export function OfferDetailScreen({
  navigation,
  route,
}: ScreenProps<'OfferDetail'>): ReactElement {
  const { t } = useTranslation('jobs');
  const { offerId } = route.params;
  const user = useCurrentUser();
  const query = useOffer(offerId);
  const [openSheet, setOpenSheet] = useState<'apply' | 'report'>();
  // A cached copy must not outlive an offer that was taken down.
  const isGone = hasErrorCode(query.error, 'notFound');
  const offer = isGone ? undefined : query.data;

  return (
    <Screen
      background="flat"
      gap={spacing.lg}
      onRefresh={query.refetch}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          right={
            offer &&
            offer.recruiterId !== user.id && (
              <IconButton
                icon={Flag}
                label={t('offer.report')}
                onPress={() => setOpenSheet('report')}
              />
            )
          }
        />
      }
      footerVariant="bar"
      footer={
        offer && (
          <OfferActions offer={offer} onApply={() => setOpenSheet('apply')} />
        )
      }
    >
      {isGone ? (
        <EmptyState
          icon={SearchX}
          tint="tintJobs"
          title={t('offer.goneTitle')}
          message={t('offer.goneMessage')}
          actionLabel={t('applications.browse')}
          onAction={() =>
            navigation.popTo('Tabs', {
              screen: 'Jobs',
              params: { segment: 'offers' },
            })
          }
        />
      ) : (
        <QueryBoundary query={query} skeleton={<SkeletonList variant="text" />}>
          {loadedOffer => (
            <>
              <OfferBody offer={loadedOffer} />
              <NearbyHousing city={loadedOffer.city} />
            </>
          )}
        </QueryBoundary>
      )}
      <ApplySheet
        offerId={offerId}
        visible={openSheet === 'apply'}
        onClose={() => setOpenSheet(undefined)}
      />
      <ReportSheet
        targetType="offer"
        targetId={offerId}
        visible={openSheet === 'report'}
        onClose={() => setOpenSheet(undefined)}
      />
    </Screen>
  );
}
