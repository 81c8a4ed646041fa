import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { describeError } from '../../services/describeError';
import { createTextSchema } from '../../utils/textSchema';
import { BottomSheet, Button, FormTextField, Notice, showToast } from '../ui';

const MAX_REASON_LENGTH = 500;

const reasonSchema = z.object({
  reason: createTextSchema({ min: 1, max: MAX_REASON_LENGTH }),
});

interface ReasonSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  hint: string;
  submitLabel: string;
  successMessage: string;
  onSubmit: (reason: string) => Promise<unknown>;
}

/** Asks an editor for the reason of an action, and keeps the text if the action fails. */
export function ReasonSheet({
  hint,
  submitLabel,
  successMessage,
  onSubmit,
  ...sheetProps
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(reasonSchema),
    defaultValues: { reason: '' },
  });
  const submission = useMutation({
    mutationFn: (reason: string) => onSubmit(reason),
    onSuccess: () => {
      reset();
      sheetProps.onClose();
      showToast(successMessage, { tone: 'success' });
    },
  });
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <Button
          variant="destructive"
          label={submitLabel}
          loading={submission.isPending}
          onPress={handleSubmit(({ reason }) => submission.mutate(reason))}
        />
      }
    >
      <FormTextField
        control={control}
        name="reason"
        label={t('decision.reason')}
        hint={hint}
        multiline
        minLineCount={3}
        maxLength={MAX_REASON_LENGTH}
      />
      {submission.error && (
        <Notice tone="danger" message={describeError(submission.error)} />
      )}
    </BottomSheet>
  );
}
