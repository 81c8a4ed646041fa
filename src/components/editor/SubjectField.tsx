import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSubjects } from '../../hooks/queries/useSubjects';
import { FormSelectField } from '../ui';

export function SubjectField<Values extends { subjectId: string }>({
  control,
}: {
  control: Control<Values>;
}): ReactElement {
  const { t } = useTranslation('editor');
  const subjects = useSubjects().data ?? [];
  return (
    <FormSelectField
      control={control}
      name={'subjectId' as FieldPath<Values>}
      label={t('subject.label')}
      options={subjects.map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}
