import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetApplicationStatus } from '../../hooks/queries/useApplications';
import type { Schemas } from '../../services/apiTypes';
import { describeError } from '../../services/describeError';
import { Button, confirm, Notice, showToast, type ButtonProps } from '../ui';

type Decision = Schemas['ApplicationUpdate']['status'];

export function ApplicantDecision({
  application,
}: {
  application: Schemas['Application'];
}): ReactElement {
  const { t } = useTranslation('recruiter');
  const setStatus = useSetApplicationStatus(application.id);
  const { status } = application;

  async function sendDecision(decision: Decision): Promise<void> {
    const isConfirmed =
      decision !== 'rejected' ||
      (await confirm({
        title: t('applicant.rejectTitle'),
        message: t('applicant.rejectMessage', {
          name: application.applicant.displayName,
        }),
        confirmLabel: t('applicant.reject'),
        destructive: true,
      }));
    if (isConfirmed) {
      setStatus.mutate(decision, {
        onError: error =>
          showToast(describeError(error, 'recruiter'), { tone: 'danger' }),
      });
    }
  }

  function getButtonProps(
    decision: Decision,
  ): Pick<ButtonProps, 'loading' | 'onPress'> {
    return {
      loading: setStatus.isPending && setStatus.variables === decision,
      onPress: () => sendDecision(decision),
    };
  }

  if (status === 'withdrawn') {
    return <Notice message={t('errors.applicationWithdrawn')} />;
  }
  return (
    <>
      {status === 'shortlisted' || status === 'rejected' ? (
        <Button
          variant="outline"
          icon={Undo}
          label={t('applicant.reconsider')}
          {...getButtonProps('viewed')}
        />
      ) : (
        <Button
          icon={Check}
          label={t('applicant.shortlist')}
          {...getButtonProps('shortlisted')}
        />
      )}
      {status !== 'rejected' && (
        <Button
          variant="destructive"
          icon={X}
          label={t('applicant.reject')}
          {...getButtonProps('rejected')}
        />
      )}
    </>
  );
}
