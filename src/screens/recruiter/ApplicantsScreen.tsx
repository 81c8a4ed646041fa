import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedQueryList } from '../../components/jobs/PagedQueryList';
import { ApplicantSummary } from '../../components/recruiter/ApplicantSummary';
import {
  Card,
  Chip,
  ChipRow,
  EmptyState,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useApplicants } from '../../hooks/queries/useApplications';
import { useOffer } from '../../hooks/queries/useOffers';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/apiTypes';
import { spacing } from '../../theme';

const STATUS_FILTERS = [
  undefined,
  'sent',
  'viewed',
  'shortlisted',
  'rejected',
] as const;

export function ApplicantsScreen({
  navigation,
  route,
}: ScreenProps<'Applicants'>): ReactElement {
  const { t } = useTranslation(['recruiter', 'common']);
  const { offerId } = route.params;
  const [status, setStatus] = useState<Schemas['ApplicationStatus']>();
  const offer = useOffer(offerId).data;
  const applicants = useApplicants(offerId, status);

  return (
    <Screen
      scroll={false}
      gap={spacing.sm}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          title={t('applicants.title')}
          subtitle={offer?.title}
        />
      }
    >
      <ChipRow>
        {STATUS_FILTERS.map(value => (
          <Chip
            key={value ?? 'all'}
            role="radio"
            label={value ? t(`status.${value}`) : t('common:all')}
            selected={value === status}
            onPress={() => setStatus(value)}
          />
        ))}
      </ChipRow>
      <PagedQueryList
        list={applicants}
        renderItem={application => (
          <Card
            onPress={() =>
              navigation.navigate('Applicant', {
                applicationId: application.id,
              })
            }
          >
            <ApplicantSummary application={application} />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon={Users}
            tint="tintJobs"
            title={t('applicants.emptyTitle')}
            message={t(
              status
                ? 'applicants.emptyFilterMessage'
                : 'applicants.emptyMessage',
            )}
            actionLabel={t(status ? 'applicants.showAll' : 'offer.preview')}
            onAction={() =>
              status
                ? setStatus(undefined)
                : navigation.navigate('OfferDetail', { offerId })
            }
          />
        }
      />
    </Screen>
  );
}
