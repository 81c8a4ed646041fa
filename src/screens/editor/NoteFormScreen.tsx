import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ContentForm } from '../../components/editor/ContentForm';
import { FormLoader } from '../../components/editor/FormLoader';
import { NoteFields } from '../../components/editor/NoteFields';
import { PreviewTabs, type FormTab } from '../../components/editor/PreviewTabs';
import { HighlightedTitle, Markdown, Text } from '../../components/ui';
import { useEditedNote } from '../../hooks/queries/useEditorContent';
import type { ScreenProps } from '../../navigation/types';
import { api } from '../../services/api';
import type { Schemas } from '../../services/apiTypes';
import { noteSchema, type NoteValues } from '../../services/editor/schemas';

function NotePreview({ control }: { control: Control<NoteValues> }) {
  const { t } = useTranslation('editor');
  const [title, body] = useWatch({ control, name: ['title', 'bodyMarkdown'] });
  return (
    <>
      {title !== '' && <HighlightedTitle text={title} highlight="lastWord" />}
      {body === '' ? (
        <Text color="textSecondary">{t('note.emptyPreview')}</Text>
      ) : (
        <Markdown text={body} />
      )}
    </>
  );
}

function NoteForm({
  stored,
  subjectId,
}: {
  stored?: Schemas['Note'];
  subjectId: string;
}) {
  const { t } = useTranslation('editor');
  const [tab, setTab] = useState<FormTab>('edit');
  const form = useForm<NoteValues>({
    resolver: zodResolver(noteSchema),
    defaultValues: {
      subjectId: stored?.subjectId ?? subjectId,
      kind: stored?.kind ?? 'note',
      title: stored?.title ?? '',
      bodyMarkdown: stored?.bodyMarkdown ?? '',
      sheetId: stored?.sheetId ?? '',
      deckId: stored?.deckId ?? '',
    },
  });
  const params = stored && { id: stored.id };

  function saveNote(values: NoteValues, idempotencyKey: string) {
    const body = {
      ...values,
      sheetId: (values.kind === 'note' && values.sheetId) || undefined,
      deckId: values.deckId || undefined,
    };
    return params
      ? api.put('/notes/{id}', { params, body, idempotencyKey })
      : api.post('/notes', { body, idempotencyKey });
  }

  return (
    <ContentForm
      title={t(stored ? 'note.edit' : 'note.new')}
      form={form}
      save={saveNote}
      deletion={
        params && {
          warning: t('note.deleteWarning'),
          run: () => api.delete('/notes/{id}', { params }),
        }
      }
      tabs={<PreviewTabs value={tab} onChange={setTab} />}
      onInvalid={() => setTab('edit')}
    >
      {tab === 'edit' ? (
        <NoteFields form={form} />
      ) : (
        <NotePreview control={form.control} />
      )}
    </ContentForm>
  );
}

export function NoteFormScreen({ route }: ScreenProps<'EditorNoteForm'>) {
  const { t } = useTranslation('editor');
  const { noteId, subjectId } = route.params;
  const query = useEditedNote(noteId);
  return noteId && !query.data ? (
    <FormLoader title={t('note.edit')} query={query} />
  ) : (
    <NoteForm stored={query.data} subjectId={subjectId} />
  );
}
