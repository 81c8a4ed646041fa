import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSubjects } from '../../hooks/queries/useSubjects';
import { describeError } from '../../services/describeError';
import { draftStore } from '../../services/drafts';
import { spacing } from '../../theme';
import { PhotoPickerField } from '../media/PhotoPickerField';
import { QueryBoundary } from '../QueryBoundary';
import { getSubjectAppearance } from '../study/subjectAppearance';
import {
  Button,
  EmptyState,
  FormSelectField,
  FormTextField,
  Notice,
  Screen,
} from '../ui';
import {
  MAX_BODY_LENGTH,
  MAX_IMAGE_COUNT,
  MAX_TITLE_LENGTH,
  threadSchema,
  type ThreadValues,
} from './threadSchema';

interface ThreadFormProps {
  header: ReactNode;
  draftKey: string;
  initialValues: ThreadValues;
  submitLabel: string;
  /** The draft is removed once this resolves. */
  onSubmit: (values: ThreadValues) => Promise<void>;
}

/** The screen layout that writes or edits a thread. Every change is kept as a draft. */
export function ThreadForm({
  header,
  draftKey,
  initialValues,
  submitLabel,
  onSubmit,
}: ThreadFormProps): ReactElement {
  const { t } = useTranslation('forum');
  const subjectsQuery = useSubjects();
  const [restoredDraft, setRestoredDraft] = useState(() =>
    draftStore.get<ThreadValues>(draftKey),
  );
  const [isUploading, setIsUploading] = useState(false);
  const { control, handleSubmit, reset, watch } = useForm({
    resolver: zodResolver(threadSchema),
    defaultValues: restoredDraft ?? initialValues,
  });
  const submission = useMutation({
    mutationFn: (values: ThreadValues) => onSubmit(values),
    onSuccess: () => draftStore.remove(draftKey),
  });

  useEffect(
    () =>
      watch(values => {
        if (values.title || values.body || values.imageUrls?.length) {
          draftStore.set(draftKey, values);
        } else {
          draftStore.remove(draftKey);
        }
      }).unsubscribe,
    [watch, draftKey],
  );

  function discardDraft(): void {
    reset(initialValues);
    draftStore.remove(draftKey);
    setRestoredDraft(undefined);
  }

  const footer = (
    <>
      {submission.error && (
        <Notice tone="danger" message={describeError(submission.error)} />
      )}
      <Button
        label={submitLabel}
        loading={submission.isPending}
        disabled={isUploading}
        disabledReason={t('form.uploading')}
        onPress={handleSubmit(values => submission.mutate(values))}
      />
    </>
  );

  return (
    <Screen
      gap={spacing.lg}
      header={header}
      footer={subjectsQuery.data?.length ? footer : null}
    >
      <QueryBoundary query={subjectsQuery}>
        {subjects =>
          subjects.length === 0 ? (
            <EmptyState
              icon={BookOpen}
              tint="tintStudy"
              title={t('form.noSubjectTitle')}
              message={t('form.noSubjectMessage')}
            />
          ) : (
            <>
              {restoredDraft && (
                <Notice
                  message={t('form.draftRestored')}
                  actionLabel={t('form.discardDraft')}
                  onAction={discardDraft}
                />
              )}
              <FormSelectField
                control={control}
                name="subjectId"
                label={t('form.subject')}
                options={subjects.map(subject => ({
                  value: subject.id,
                  label: subject.name,
                  icon: getSubjectAppearance(subject).icon,
                }))}
              />
              <FormTextField
                control={control}
                name="title"
                label={t('form.title')}
                placeholder={t('form.titlePlaceholder')}
                maxLength={MAX_TITLE_LENGTH}
              />
              <FormTextField
                control={control}
                name="body"
                multiline
                minLineCount={6}
                label={t('form.body')}
                placeholder={t('form.bodyPlaceholder')}
                maxLength={MAX_BODY_LENGTH}
              />
              <Controller
                control={control}
                name="imageUrls"
                render={({ field }) => (
                  <PhotoPickerField
                    optional
                    label={t('form.photos')}
                    maxCount={MAX_IMAGE_COUNT}
                    value={field.value}
                    onChange={field.onChange}
                    onUploadingChange={setIsUploading}
                  />
                )}
              />
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
