import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { translateMessage } from '../../i18n';
import type { QuestionValues } from '../../services/editor/questionForm';
import { resolveMediaUrl } from '../../services/media';
import { Button, Field, Notice, RemoteImage } from '../ui';
import { UploadButton } from './UploadButton';

interface MediaFieldProps {
  control: Control<QuestionValues>;
  name: 'imageUrl' | 'recordingUrl';
  optional: boolean;
}

export function MediaField({
  control,
  name,
  optional,
}: MediaFieldProps): ReactElement {
  const { t } = useTranslation('editor');
  const { field, fieldState } = useController({ control, name });
  const kind = name === 'imageUrl' ? 'image' : 'audio';
  const message = fieldState.error?.message;
  return (
    <Field
      label={t(`media.${kind}.label`)}
      optional={optional}
      hint={t(`media.${kind}.hint`)}
      error={message && translateMessage(message)}
    >
      {field.value !== '' &&
        (kind === 'image' ? (
          <RemoteImage
            source={{ uri: resolveMediaUrl(field.value) }}
            label={t('media.image.label')}
            resizeMode="contain"
          />
        ) : (
          <Notice tone="success" message={t('media.audio.attached')} />
        ))}
      <UploadButton
        kind={kind}
        label={t(`media.${kind}.${field.value ? 'replace' : 'add'}`)}
        onUploaded={field.onChange}
      />
      {field.value !== '' && (
        <Button
          small
          variant="text"
          label={t(`media.${kind}.remove`)}
          onPress={() => field.onChange('')}
        />
      )}
    </Field>
  );
}
