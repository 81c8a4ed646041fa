import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplications } from '../../hooks/queries/useApplications';
import type { AppNavigation } from '../../navigation/types';
import type { Schemas } from '../../services/apiTypes';
import { spacing } from '../../theme';
import { Card, EmptyState, Icon } from '../ui';
import { OfferHeading } from './OfferHeading';
import { PagedQueryList } from './PagedQueryList';
import { StatusTimeline } from './StatusTimeline';

export function ApplicationsSegment({
  onBrowseOffers,
}: {
  onBrowseOffers(): void;
}): ReactElement {
  const { t } = useTranslation('jobs');
  return (
    <PagedQueryList
      list={useApplications()}
      renderItem={application => <ApplicationCard application={application} />}
      emptyState={
        <EmptyState
          icon={Send}
          tint="tintJobs"
          title={t('applications.emptyTitle')}
          message={t('applications.emptyMessage')}
          actionLabel={t('applications.browse')}
          onAction={onBrowseOffers}
        />
      }
    />
  );
}

function ApplicationCard({
  application,
}: {
  application: Schemas['Application'];
}): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const navigation = useNavigation<AppNavigation>();
  const { title, companyName, contractType, state } = application.offer;
  return (
    <Card
      gap={spacing.md}
      onPress={() =>
        navigation.navigate('ApplicationDetail', {
          applicationId: application.id,
        })
      }
    >
      <OfferHeading
        companyName={companyName}
        title={title}
        facts={[
          t(`common:contractType.${contractType}`),
          companyName,
          ...(state === 'closed' ? [t('offer.closed')] : []),
        ]}
        right={<Icon icon={ChevronRight} color="textSecondary" />}
      />
      <StatusTimeline application={application} />
    </Card>
  );
}
