import { z } from 'zod';
import { createMessage, type MessageKey } from '../../i18n';
import { MAX_ENTRY_LENGTH, type CvItem } from '../../services/cv/cvContent';
import { countCodePoints, createTextSchema } from '../../utils/textSchema';

export const LANGUAGE_LEVELS = [
  'A1',
  'A2',
  'B1',
  'B2',
  'C1',
  'C2',
  'native',
] as const;
const SCORE_RANGE = { min: 10, max: 990 };

const dateSchema = z
  .string()
  .trim()
  .regex(
    /^((19|20)\d\d(-(0[1-9]|1[0-2]))?)?$/,
    createMessage('cv:validation.year'),
  );

const fieldsSchema = z.object({
  title: createTextSchema({ min: 1, max: 120 }),
  organization: createTextSchema({ max: 120 }),
  city: createTextSchema({ max: 80 }),
  startDate: dateSchema,
  endDate: dateSchema,
  isCurrent: z.boolean(),
  description: z.string().trim(),
  level: z.enum(['', ...LANGUAGE_LEVELS]),
  estimatedToeicScore: z.number().nullable(),
  officialScore: z
    .string()
    .trim()
    .refine(
      text =>
        text === '' ||
        (/^\d+$/.test(text) &&
          Number(text) >= SCORE_RANGE.min &&
          Number(text) <= SCORE_RANGE.max),
      createMessage('common:validation.range', SCORE_RANGE),
    ),
  officialDate: dateSchema,
});

export type ItemValues = z.infer<typeof fieldsSchema>;

/** Returns the length that the entry's other texts leave to its description. */
export function getMaxDescriptionLength(otherTexts: string[]): number {
  return (
    MAX_ENTRY_LENGTH -
    countCodePoints(otherTexts.map(text => text.trim()).join(''))
  );
}

export const itemSchema = fieldsSchema.superRefine((values, context) => {
  const {
    title,
    organization,
    city,
    description,
    startDate,
    endDate,
    isCurrent,
    officialScore,
    officialDate,
  } = values;
  function addIssue(
    field: keyof ItemValues,
    key: MessageKey,
    parameters?: Record<string, number>,
  ): void {
    context.addIssue({
      code: 'custom',
      path: [field],
      message: createMessage(key, parameters),
    });
  }
  if (
    countCodePoints(description) >
    getMaxDescriptionLength([title, organization, city])
  ) {
    addIssue('description', 'cv:validation.entryTooLong', {
      max: MAX_ENTRY_LENGTH,
    });
  }
  if (
    !isCurrent &&
    endDate &&
    endDate < startDate &&
    !startDate.startsWith(endDate)
  ) {
    addIssue('endDate', 'cv:validation.period');
  }
  if (officialScore && !officialDate) {
    addIssue('officialDate', 'common:validation.required');
  }
});

export function getItemValues(item: CvItem = { title: '' }): ItemValues {
  return {
    title: item.title,
    organization: item.organization ?? '',
    city: item.city ?? '',
    startDate: item.startDate ?? '',
    endDate: item.endDate ?? '',
    isCurrent: item.isCurrent ?? false,
    description: item.description ?? '',
    level: item.level ?? '',
    estimatedToeicScore: item.estimatedToeicScore ?? null,
    officialScore: String(item.officialToeic?.score ?? ''),
    officialDate: item.officialToeic?.date ?? '',
  };
}

export function createItem(values: ItemValues): CvItem {
  return {
    title: values.title,
    organization: values.organization || undefined,
    city: values.city || undefined,
    startDate: values.startDate || undefined,
    endDate: (!values.isCurrent && values.endDate) || undefined,
    isCurrent: values.isCurrent || undefined,
    description: values.description || undefined,
    level: values.level || undefined,
    estimatedToeicScore: values.estimatedToeicScore ?? undefined,
    officialToeic: values.officialScore
      ? { score: Number(values.officialScore), date: values.officialDate }
      : undefined,
  };
}
