import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecruiterRequest } from '../../hooks/queries/useRecruiterRequest';
import { QueryBoundary } from '../QueryBoundary';
import { EmptyState, Screen, ScreenHeader, SkeletonList } from '../ui';
import { formatSiret } from './formatSiret';
import { RecruiterRequestForm } from './RecruiterRequestForm';

/** What a student sees of the recruiter space: the request form, or the state of their request. */
export function RecruiterRequest(): ReactElement {
  const { t } = useTranslation(['recruiter', 'common']);
  const navigation = useNavigation();
  const query = useRecruiterRequest();
  const request = query.data?.request;
  const header = (
    <ScreenHeader onBack={navigation.goBack} largeTitle={t('request.title')} />
  );
  if (query.data && request?.state !== 'pending') {
    return <RecruiterRequestForm header={header} previousRequest={request} />;
  }
  return (
    <Screen header={header} onRefresh={query.refetch}>
      <QueryBoundary query={query} skeleton={<SkeletonList variant="text" />}>
        <EmptyState
          icon={Hourglass}
          tint="tintJobs"
          title={t('request.pendingTitle')}
          message={t('request.pendingMessage', {
            companyName: request?.companyName,
            siret: formatSiret(request?.siret ?? ''),
          })}
          actionLabel={t('common:actions.done')}
          onAction={navigation.goBack}
        />
      </QueryBoundary>
    </Screen>
  );
}
