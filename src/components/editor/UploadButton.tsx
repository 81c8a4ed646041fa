import ImagePlus from 'lucide-react-native/icons/image-plus';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePickAndUpload } from '../../hooks/queries/useEditorFiles';
import { describeError } from '../../services/describeError';
import { Button, Field, ProgressBar } from '../ui';

interface UploadButtonProps {
  kind: 'image' | 'audio';
  label: string;
  onUploaded(url: string): void;
}

export function UploadButton({
  kind,
  label,
  onUploaded,
}: UploadButtonProps): ReactElement {
  const { t } = useTranslation('editor');
  const upload = usePickAndUpload(kind);

  function pickFile(): void {
    // The promise outlives this button, which the preview tab unmounts. `upload.error` shows a failure.
    upload.mutateAsync().then(
      url => url && onUploaded(url),
      () => {},
    );
  }

  return (
    <Field
      error={upload.error ? describeError(upload.error, 'editor') : undefined}
    >
      <Button
        small
        variant="outline"
        icon={kind === 'image' ? ImagePlus : Mic}
        label={label}
        loading={upload.isPending}
        onPress={pickFile}
      />
      {upload.isPending && upload.progress > 0 && (
        <ProgressBar value={upload.progress} label={t('media.uploading')} />
      )}
    </Field>
  );
}
