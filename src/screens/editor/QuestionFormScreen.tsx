import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ContentForm } from '../../components/editor/ContentForm';
import { FormLoader } from '../../components/editor/FormLoader';
import { PreviewTabs, type FormTab } from '../../components/editor/PreviewTabs';
import { QuestionFields } from '../../components/editor/QuestionFields';
import { QuestionItemPreview } from '../../components/editor/QuestionItemPreview';
import { useEditedQuestion } from '../../hooks/queries/useEditorQuestions';
import type { ScreenProps } from '../../navigation/types';
import { api } from '../../services/api';
import type { Schemas } from '../../services/apiTypes';
import {
  questionSchema,
  toQuestionInput,
  toQuestionValues,
  type QuestionValues,
} from '../../services/editor/questionForm';

interface QuestionFormProps {
  stored?: Schemas['QuestionItem'];
  defaultPart?: string;
}

function QuestionForm({ stored, defaultPart }: QuestionFormProps) {
  const { t } = useTranslation('editor');
  const [tab, setTab] = useState<FormTab>('edit');
  const form = useForm({
    resolver: zodResolver(questionSchema),
    defaultValues: toQuestionValues(stored, defaultPart),
  });
  const params = stored && { id: stored.id };

  function saveQuestion(values: QuestionValues, idempotencyKey: string) {
    const body = toQuestionInput(values);
    return params
      ? api.put('/questions/{id}', { params, body, idempotencyKey })
      : api.post('/questions', { body, idempotencyKey });
  }

  return (
    <ContentForm
      title={t(stored ? 'question.edit' : 'question.new')}
      form={form}
      save={saveQuestion}
      deletion={
        params && {
          warning: t('question.deleteWarning'),
          run: () => api.delete('/questions/{id}', { params }),
        }
      }
      tabs={<PreviewTabs value={tab} onChange={setTab} />}
      onInvalid={() => setTab('edit')}
    >
      {tab === 'edit' ? (
        <QuestionFields control={form.control} storedPart={stored?.part} />
      ) : (
        <QuestionItemPreview control={form.control} stored={stored} />
      )}
    </ContentForm>
  );
}

export function QuestionFormScreen({
  route,
}: ScreenProps<'EditorQuestionForm'>) {
  const { t } = useTranslation('editor');
  const { questionId, part } = route.params ?? {};
  const query = useEditedQuestion(questionId);
  return questionId && !query.data ? (
    <FormLoader title={t('question.edit')} query={query} />
  ) : (
    <QuestionForm stored={query.data} defaultPart={part} />
  );
}
