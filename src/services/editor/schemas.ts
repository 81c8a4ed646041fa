import { z } from 'zod';
import { createMessage } from '../../i18n';
import { createTextSchema } from '../../utils/textSchema';

export const MAX_LENGTHS = {
  title: 160,
  note: 50_000,
  cardSide: 2000,
  stem: 2000,
  option: 500,
  explanation: 4000,
  passage: 12_000,
};

const titleSchema = createTextSchema({ min: 1, max: MAX_LENGTHS.title });
const cardSideSchema = createTextSchema({ min: 1, max: MAX_LENGTHS.cardSide });
const idSchema = z.string().min(1, createMessage('common:validation.required'));

export const subjectSchema = z.object({ name: titleSchema, icon: z.string() });

export const deckSchema = z.object({ title: titleSchema, subjectId: idSchema });

export const cardSchema = z.object({
  front: cardSideSchema,
  back: cardSideSchema,
});

/** An empty `sheetId` or `deckId` means none. */
export const noteSchema = z.object({
  subjectId: idSchema,
  kind: z.enum(['note', 'sheet']),
  title: titleSchema,
  bodyMarkdown: createTextSchema({ min: 1, max: MAX_LENGTHS.note }),
  sheetId: z.string(),
  deckId: z.string(),
});

export type NoteValues = z.infer<typeof noteSchema>;
