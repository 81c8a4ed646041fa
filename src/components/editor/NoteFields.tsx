import { useQuery } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePublicDecks } from '../../hooks/queries/useEditorContent';
import { MAX_LENGTHS, type NoteValues } from '../../services/editor/schemas';
import { createSubjectNotesQuery } from '../../services/study/queries';
import { spacing } from '../../theme';
import {
  FormChips,
  FormSelectField,
  FormTextField,
  Stack,
  type Option,
} from '../ui';
import { SubjectField } from './SubjectField';
import { UploadButton } from './UploadButton';

export function NoteFields({
  form,
}: {
  form: UseFormReturn<NoteValues>;
}): ReactElement {
  const { t } = useTranslation('editor');
  const { control } = form;
  const [subjectId, kind] = useWatch({ control, name: ['subjectId', 'kind'] });
  const notes = useQuery(createSubjectNotesQuery(subjectId)).data ?? [];
  const decks = usePublicDecks().data ?? [];
  const cursorIndex = useRef<number>(undefined);

  function toOptions(items: { id: string; title: string }[]): Option<string>[] {
    return [
      { value: '', label: t('note.noLink') },
      ...items.map(({ id, title }) => ({ value: id, label: title })),
    ];
  }

  function insertImage(url: string): void {
    const body = form.getValues('bodyMarkdown');
    const index = cursorIndex.current ?? body.length;
    const blocks = [
      body.slice(0, index).trimEnd(),
      `![${t('note.imageAlt')}](${url})`,
      body.slice(index).trimStart(),
    ];
    form.setValue('bodyMarkdown', blocks.filter(Boolean).join('\n\n'), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <Stack gap={spacing.lg}>
      <FormChips
        control={control}
        name="kind"
        label={t('note.kind')}
        options={[
          { value: 'note', label: t('note.kinds.note') },
          { value: 'sheet', label: t('note.kinds.sheet') },
        ]}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        maxLength={MAX_LENGTHS.title}
      />
      <FormTextField
        control={control}
        name="bodyMarkdown"
        label={t('note.body')}
        hint={t('note.bodyHint')}
        multiline
        minLineCount={8}
        maxLength={MAX_LENGTHS.note}
        onSelectionChange={event => {
          cursorIndex.current = event.nativeEvent.selection.end;
        }}
      />
      <UploadButton
        kind="image"
        label={t('note.insertImage')}
        onUploaded={insertImage}
      />
      <SubjectField control={control} />
      {kind === 'note' && (
        <FormSelectField
          control={control}
          name="sheetId"
          label={t('note.sheet')}
          options={toOptions(notes.filter(note => note.kind === 'sheet'))}
        />
      )}
      <FormSelectField
        control={control}
        name="deckId"
        label={t('note.deck')}
        options={toOptions(decks.filter(deck => deck.subjectId === subjectId))}
      />
    </Stack>
  );
}
