import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MAX_TITLE_LENGTH, type LocalCv } from '../../services/cv/cvContent';
import { updateCv } from '../../services/cv/cvWrites';
import { createTextSchema } from '../../utils/textSchema';
import { BottomSheet, Button, FormTextField } from '../ui';
import { reportCvError } from './reportCvError';

const titleSchema = z.object({
  title: createTextSchema({ min: 1, max: MAX_TITLE_LENGTH }),
});

interface CvRenameSheetProps {
  cv: LocalCv;
  visible: boolean;
  onClose(): void;
}

export function CvRenameSheet({
  cv,
  visible,
  onClose,
}: CvRenameSheetProps): ReactElement {
  const { t } = useTranslation(['cv', 'common']);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(titleSchema),
    values: { title: cv.title },
  });
  const renameCv = handleSubmit(({ title }) =>
    updateCv(cv.id, content => ({ ...content, title })).then(
      onClose,
      reportCvError,
    ),
  );
  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={t('actions.rename')}
      footer={<Button label={t('common:actions.save')} onPress={renameCv} />}
    >
      <FormTextField
        autoFocus
        control={control}
        name="title"
        label={t('actions.titleLabel')}
        hint={t('actions.titleHint')}
        returnKeyType="done"
        onSubmitEditing={() => renameCv()}
      />
    </BottomSheet>
  );
}
