import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ContentForm } from '../../components/editor/ContentForm';
import { SubjectField } from '../../components/editor/SubjectField';
import { FormTextField } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { api } from '../../services/api';
import { deckSchema, MAX_LENGTHS } from '../../services/editor/schemas';

export function DeckFormScreen({ route }: ScreenProps<'EditorDeckForm'>) {
  const { t } = useTranslation('editor');
  const { deck, subjectId } = route.params;
  const params = deck && { id: deck.id };
  const form = useForm({
    resolver: zodResolver(deckSchema),
    defaultValues: { title: deck?.title ?? '', subjectId },
  });
  return (
    <ContentForm
      title={t(deck ? 'deck.edit' : 'deck.new')}
      form={form}
      save={(body, idempotencyKey) =>
        params
          ? api.put('/decks/{id}', { params, body, idempotencyKey })
          : api.post('/decks', { body, idempotencyKey })
      }
      deletion={
        params && {
          warning: t('deck.deleteWarning'),
          run: () => api.delete('/decks/{id}', { params }),
          screenCount: 2,
        }
      }
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('form.title')}
        maxLength={MAX_LENGTHS.title}
      />
      <SubjectField control={form.control} />
    </ContentForm>
  );
}
