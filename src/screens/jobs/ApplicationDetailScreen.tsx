import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationContent } from '../../components/jobs/ApplicationContent';
import { OfferHeading } from '../../components/jobs/OfferHeading';
import { StatusTimeline } from '../../components/jobs/StatusTimeline';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  Button,
  Card,
  confirm,
  Notice,
  Screen,
  ScreenHeader,
  showToast,
  SkeletonList,
  Text,
} from '../../components/ui';
import {
  useApplication,
  useWithdrawApplication,
} from '../../hooks/queries/useApplications';
import type { ScreenProps } from '../../navigation/types';
import { describeError } from '../../services/describeError';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';

export function ApplicationDetailScreen({
  navigation,
  route,
}: ScreenProps<'ApplicationDetail'>): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const { formatDate } = useFormat();
  const { applicationId } = route.params;
  const query = useApplication(applicationId);
  const withdraw = useWithdrawApplication();
  const status = query.data?.status;
  const isOpen =
    status !== undefined && status !== 'rejected' && status !== 'withdrawn';

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('application.withdrawTitle'),
      message: t('application.withdrawMessage'),
      confirmLabel: t('application.withdrawConfirm'),
      destructive: true,
    });
    if (isConfirmed) {
      withdraw.mutate(applicationId, {
        onSuccess: () => showToast(t('application.withdrawn')),
        onError: error =>
          showToast(describeError(error, 'jobs'), { tone: 'danger' }),
      });
    }
  }

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <ScreenHeader onBack={navigation.goBack} title={t('apply.title')} />
      }
      footer={
        isOpen && (
          <Button
            variant="destructive"
            label={t('application.withdraw')}
            loading={withdraw.isPending}
            onPress={confirmWithdrawal}
          />
        )
      }
    >
      <QueryBoundary
        query={query}
        skeleton={<SkeletonList variant="cards" count={2} />}
      >
        {application => {
          const { title, companyName, contractType, city, state } =
            application.offer;
          return (
            <>
              <Card gap={spacing.md}>
                <OfferHeading
                  companyName={companyName}
                  title={title}
                  facts={[
                    t(`common:contractType.${contractType}`),
                    companyName,
                    city,
                  ]}
                />
                <StatusTimeline application={application} />
                <Text color="textSecondary">
                  {t(`application.explanation.${application.status}`, {
                    date: formatDate(application.updatedAt, 'dayMonth'),
                  })}
                </Text>
              </Card>
              {isOpen && state === 'closed' && (
                <Notice tone="info" message={t('application.offerClosed')} />
              )}
              <ApplicationContent application={application} />
            </>
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}
