import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ContentForm } from '../../components/editor/ContentForm';
import { FormTextField } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { api } from '../../services/api';
import { cardSchema, MAX_LENGTHS } from '../../services/editor/schemas';

export function CardFormScreen({ route }: ScreenProps<'EditorCardForm'>) {
  const { t } = useTranslation('editor');
  const { card, deckId } = route.params;
  const params = card && { id: card.id };
  const form = useForm({
    resolver: zodResolver(cardSchema),
    defaultValues: { front: card?.front ?? '', back: card?.back ?? '' },
  });
  return (
    <ContentForm
      title={t(card ? 'card.edit' : 'card.new')}
      form={form}
      save={(body, idempotencyKey) =>
        params
          ? api.put('/cards/{id}', { params, body, idempotencyKey })
          : api.post('/decks/{id}/cards', {
              params: { id: deckId },
              body,
              idempotencyKey,
            })
      }
      deletion={
        params && {
          warning: t('card.deleteWarning'),
          run: () => api.delete('/cards/{id}', { params }),
        }
      }
    >
      <FormTextField
        control={form.control}
        name="front"
        label={t('card.front')}
        multiline
        minLineCount={3}
        maxLength={MAX_LENGTHS.cardSide}
      />
      <FormTextField
        control={form.control}
        name="back"
        label={t('card.back')}
        hint={t('card.backHint')}
        multiline
        maxLength={MAX_LENGTHS.cardSide}
      />
    </ContentForm>
  );
}
