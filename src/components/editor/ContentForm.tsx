import { useNavigation } from '@react-navigation/native';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement, type ReactNode } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MEDIA_UPLOAD_KEY } from '../../hooks/queries/useEditorFiles';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { createMessage } from '../../i18n';
import type { AppNavigation } from '../../navigation/types';
import { ApiError } from '../../services/apiError';
import { describeError } from '../../services/describeError';
import { invalidateContent } from '../../services/editor/contentCache';
import { spacing } from '../../theme';
import { createUuid } from '../../utils/uuid';
import {
  Button,
  confirm,
  IconButton,
  Notice,
  Screen,
  ScreenHeader,
  showToast,
  Stack,
} from '../ui';

interface ContentFormProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  save(values: Values, idempotencyKey: string): Promise<unknown>;
  deletion?: {
    /** What the deletion takes with it. */
    warning: string;
    run(): Promise<unknown>;
    /** The number of screens to close, this one included. */
    screenCount?: number;
  };
  /** Stays under the header while the fields scroll. */
  tabs?: ReactNode;
  onInvalid?(): void;
  children: ReactNode;
}

function getFieldMessage({
  field,
  code,
}: ApiError['fieldErrors'][number]): string {
  if (code === 'duplicate' || code === 'unknownMedia' || code === 'notFound') {
    return createMessage(`editor:fieldErrors.${code}`);
  }
  return field === 'transcript'
    ? createMessage('editor:fieldErrors.transcript')
    : createMessage('common:validation.invalid');
}

/** The screen around a form: saving, deleting, the server's field errors and the leave guard. */
export function ContentForm<Values extends FieldValues>({
  title,
  form,
  save,
  deletion,
  tabs,
  onInvalid,
  children,
}: ContentFormProps<Values>): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation<AppNavigation>();
  const { isDirty, errors } = form.formState;
  const { allowLeave } = useLeaveGuard(isDirty);
  const isUploading = useIsMutating({ mutationKey: MEDIA_UPLOAD_KEY }) > 0;
  const lastRequest = useRef({ body: '', idempotencyKey: '' });

  function closeWithToast(message: string, screenCount = 1): void {
    invalidateContent();
    showToast(message, { tone: 'success' });
    allowLeave();
    navigation.pop(screenCount);
  }

  const saving = useMutation({
    mutationFn: (values: Values) => {
      // Repeating a save whose answer was lost must not create a second item.
      const body = JSON.stringify(values);
      if (lastRequest.current.body !== body) {
        lastRequest.current = { body, idempotencyKey: createUuid() };
      }
      return save(values, lastRequest.current.idempotencyKey);
    },
    onSuccess: () => closeWithToast(t('form.saved')),
    onError: error => {
      for (const fieldError of error instanceof ApiError
        ? error.fieldErrors
        : []) {
        const message = getFieldMessage(fieldError);
        form.setError(
          fieldError.field as FieldPath<Values>,
          { message },
          { shouldFocus: true },
        );
        onInvalid?.();
      }
    },
  });
  const deleting = useMutation({
    mutationFn: async () => deletion?.run(),
    onSuccess: () => closeWithToast(t('form.deleted'), deletion?.screenCount),
    onError: error =>
      showToast(describeError(error, 'editor'), { tone: 'danger' }),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('form.deleteTitle'),
      message: deletion?.warning ?? '',
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      deleting.mutate();
    }
  }

  const errorMessage =
    Object.keys(errors).length > 0
      ? t('form.invalid')
      : saving.error && describeError(saving.error, 'editor');

  return (
    <Screen
      background="flat"
      gap={spacing.lg}
      footerVariant="bar"
      header={
        <Stack gap={spacing.sm}>
          <ScreenHeader
            onBack={navigation.goBack}
            title={title}
            right={
              deletion && (
                <IconButton
                  icon={Trash}
                  color="danger"
                  label={t('common:actions.delete')}
                  loading={deleting.isPending}
                  onPress={confirmDeletion}
                />
              )
            }
          />
          {tabs}
        </Stack>
      }
      footer={
        <>
          {errorMessage ? (
            <Notice tone="danger" message={errorMessage} />
          ) : null}
          <Button
            label={t('common:actions.save')}
            loading={saving.isPending}
            disabled={isUploading}
            onPress={form.handleSubmit(
              values => saving.mutate(values),
              onInvalid,
            )}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}
