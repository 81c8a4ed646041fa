import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationContent } from '../../components/jobs/ApplicationContent';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ApplicantDecision } from '../../components/recruiter/ApplicantDecision';
import { ApplicantSummary } from '../../components/recruiter/ApplicantSummary';
import { Card, Screen, ScreenHeader, SkeletonList } from '../../components/ui';
import { useApplication } from '../../hooks/queries/useApplications';
import type { ScreenProps } from '../../navigation/types';

export function ApplicantScreen({
  navigation,
  route,
}: ScreenProps<'Applicant'>): ReactElement {
  const { t } = useTranslation('recruiter');
  const query = useApplication(route.params.applicationId);
  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <ScreenHeader onBack={navigation.goBack} title={t('applicant.title')} />
      }
      footer={query.data && <ApplicantDecision application={query.data} />}
    >
      <QueryBoundary
        query={query}
        skeleton={<SkeletonList variant="cards" count={2} />}
      >
        {application => (
          <>
            <Card>
              <ApplicantSummary application={application} />
            </Card>
            <ApplicationContent application={application} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
