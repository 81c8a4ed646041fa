import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createMessage } from '../../i18n';
import { describeError } from '../../services/describeError';
import { writeQueue } from '../../services/writeQueue';
import { createTextSchema } from '../../utils/textSchema';
import {
  BottomSheet,
  Button,
  FormChips,
  FormTextField,
  Notice,
  showToast,
} from '../ui';
import { REPORT_REASONS, type ReportTargetType } from './reportReasons';

const MAX_COMMENT_LENGTH = 500;

const reportSchema = z.object({
  reason: z.string().min(1, createMessage('moderation:report.reasonRequired')),
  comment: createTextSchema({ max: MAX_COMMENT_LENGTH }),
});

interface ReportSheetProps {
  targetType: ReportTargetType;
  targetId: string;
  visible: boolean;
  onClose: () => void;
}

/** Asks for a reason and queues the report, so it also works offline. */
export function ReportSheet({
  targetType,
  targetId,
  visible,
  onClose,
}: ReportSheetProps): ReactElement {
  const { t } = useTranslation('moderation');
  const title = t(`report.title.${targetType}`);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { reason: '', comment: '' },
  });
  const report = useMutation({
    mutationFn: (values: z.infer<typeof reportSchema>) =>
      writeQueue.enqueue({
        kind: 'change',
        method: 'post',
        path: '/reports',
        body: { targetType, targetId, ...values },
        invalidates: [['threads']],
        summary: title,
      }),
    onSuccess: () => {
      reset();
      onClose();
      showToast(t('report.sent'), { tone: 'success' });
    },
  });

  useEffect(() => reset(), [targetId, reset]);

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={title}
      subtitle={t('report.subtitle')}
      footer={
        <Button
          label={t('report.submit')}
          loading={report.isPending}
          onPress={handleSubmit(values => report.mutate(values))}
        />
      }
    >
      <FormChips
        control={control}
        name="reason"
        label={t('report.reason')}
        options={REPORT_REASONS[targetType].map(reason => ({
          value: reason,
          label: t(`reason.${reason}`),
        }))}
      />
      <FormTextField
        control={control}
        name="comment"
        label={t('report.comment')}
        optional
        multiline
        minLineCount={2}
        maxLength={MAX_COMMENT_LENGTH}
      />
      {report.error && (
        <Notice tone="danger" message={describeError(report.error)} />
      )}
    </BottomSheet>
  );
}
