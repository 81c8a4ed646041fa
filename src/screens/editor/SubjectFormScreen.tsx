import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ContentForm } from '../../components/editor/ContentForm';
import {
  getSubjectAppearance,
  SUBJECT_ICON_NAMES,
} from '../../components/study/subjectAppearance';
import { FormChips, FormTextField } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { api } from '../../services/api';
import { MAX_LENGTHS, subjectSchema } from '../../services/editor/schemas';

export function SubjectFormScreen({ route }: ScreenProps<'EditorSubjectForm'>) {
  const { t } = useTranslation('editor');
  const subject = route.params?.subject;
  const params = subject && { id: subject.id };
  const form = useForm({
    resolver: zodResolver(subjectSchema),
    defaultValues: {
      name: subject?.name ?? '',
      icon: subject?.icon ?? 'bookOpen',
    },
  });
  return (
    <ContentForm
      title={t(subject ? 'subject.edit' : 'subject.new')}
      form={form}
      save={(body, idempotencyKey) =>
        params
          ? api.put('/subjects/{id}', { params, body, idempotencyKey })
          : api.post('/subjects', { body, idempotencyKey })
      }
      deletion={
        params && {
          warning: t('subject.deleteWarning'),
          run: () => api.delete('/subjects/{id}', { params }),
          screenCount: 2,
        }
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('subject.name')}
        maxLength={MAX_LENGTHS.title}
      />
      <FormChips
        control={form.control}
        name="icon"
        label={t('subject.icon')}
        options={SUBJECT_ICON_NAMES.map(icon => ({
          value: icon,
          label: t(`subject.icons.${icon}`, { defaultValue: icon }),
          icon: getSubjectAppearance({ icon }).icon,
        }))}
      />
    </ContentForm>
  );
}
