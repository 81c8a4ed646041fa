import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSendRecruiterRequest } from '../../hooks/queries/useRecruiterRequest';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { createMessage } from '../../i18n';
import { hasErrorCode } from '../../services/apiError';
import type { Schemas } from '../../services/apiTypes';
import { describeError } from '../../services/describeError';
import { createTextSchema } from '../../utils/textSchema';
import { Button, FormTextField, Notice, Screen, showToast, Text } from '../ui';
import { formatSiret } from './formatSiret';

const requestSchema = z.object({
  companyName: createTextSchema({ min: 1, max: 100 }),
  siret: z
    .string()
    .transform(text => text.replace(/\s/g, ''))
    .pipe(
      z
        .string()
        .regex(/^\d{14}$/, createMessage('recruiter:request.siretFormat')),
    ),
});

interface RecruiterRequestFormProps {
  header: ReactElement;
  previousRequest?: Schemas['RecruiterRequest'];
}

export function RecruiterRequestForm({
  header,
  previousRequest,
}: RecruiterRequestFormProps): ReactElement {
  const { t } = useTranslation('recruiter');
  const sendRequest = useSendRecruiterRequest();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(requestSchema),
    defaultValues: {
      companyName: previousRequest?.companyName ?? '',
      siret: formatSiret(previousRequest?.siret ?? ''),
    },
  });
  useLeaveGuard(formState.isDirty);

  function showRefusal(error: Error): void {
    if (hasErrorCode(error, 'invalidSiret')) {
      setError('siret', {
        message: createMessage('recruiter:errors.invalidSiret'),
      });
    } else {
      showToast(describeError(error, 'recruiter'), { tone: 'danger' });
    }
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('request.submit')}
          loading={sendRequest.isPending}
          onPress={handleSubmit(values =>
            sendRequest.mutate(values, { onError: showRefusal }),
          )}
        />
      }
    >
      <Text color="textSecondary">{t('request.intro')}</Text>
      {previousRequest?.state === 'rejected' && (
        <Notice
          tone="danger"
          title={t('request.rejectedTitle')}
          message={
            previousRequest.rejectionReason || t('request.rejectedMessage')
          }
        />
      )}
      <FormTextField
        control={control}
        name="companyName"
        label={t('request.companyName')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="siret"
        label={t('request.siret')}
        hint={t('request.siretHint')}
        inputMode="numeric"
      />
    </Screen>
  );
}
