import { z } from 'zod';
import { createMessage } from '../../i18n';
import { createTextSchema } from '../../utils/textSchema';
import type { Schemas } from '../apiTypes';
import { isToeicPart } from '../practice/exams';
import { MAX_LENGTHS } from './schemas';

type MaterialField = 'passage' | 'transcript' | 'imageUrl' | 'recordingUrl';

export interface PartLayout {
  /** The number of questions of a published item. */
  minCount: number;
  maxCount: number;
  fields: Partial<Record<MaterialField, 'required' | 'optional'>>;
}

const LISTENING_GROUP: PartLayout = {
  minCount: 3,
  maxCount: 3,
  fields: {
    transcript: 'optional',
    recordingUrl: 'optional',
    passage: 'optional',
  },
};
const SINGLE = { minCount: 1, maxCount: 1 };
const TOEIC_LAYOUTS: Record<string, PartLayout | undefined> = {
  1: { ...SINGLE, fields: { imageUrl: 'required', recordingUrl: 'optional' } },
  2: { ...SINGLE, fields: { recordingUrl: 'optional' } },
  3: LISTENING_GROUP,
  4: LISTENING_GROUP,
  5: { ...SINGLE, fields: {} },
  6: { minCount: 4, maxCount: 4, fields: { passage: 'required' } },
  7: {
    minCount: 2,
    maxCount: 5,
    fields: { passage: 'required', imageUrl: 'optional' },
  },
};
const CFA_LAYOUT: PartLayout = {
  ...SINGLE,
  fields: { passage: 'optional', imageUrl: 'optional' },
};

export function getPartLayout(part: string): PartLayout {
  return TOEIC_LAYOUTS[part] ?? CFA_LAYOUT;
}

export function isGroupedPart(part: string): boolean {
  return getPartLayout(part).maxCount > 1;
}

export function getExam(part: string): Schemas['Exam'] {
  return isToeicPart(part) ? 'TOEIC' : 'CFA';
}

const promptSchema = z.object({
  externalId: z.string().optional(),
  stem: createTextSchema({ max: MAX_LENGTHS.stem }),
  options: z.array(createTextSchema({ min: 1, max: MAX_LENGTHS.option })),
  correctIndex: z.number().min(0, createMessage('editor:question.noCorrect')),
  explanation: createTextSchema({ min: 1, max: MAX_LENGTHS.explanation }),
  difficulty: z.number(),
});

export const questionSchema = z
  .object({
    part: z.string(),
    isPublished: z.boolean(),
    passage: createTextSchema({ max: MAX_LENGTHS.passage }),
    transcript: createTextSchema({ max: MAX_LENGTHS.passage }),
    imageUrl: z.string(),
    recordingUrl: z.string(),
    prompts: z.array(promptSchema),
  })
  .superRefine((values, context) => {
    const { minCount, maxCount, fields } = getPartLayout(values.part);
    const required = createMessage('common:validation.required');
    function addIssue(path: (string | number)[], message: string): void {
      context.addIssue({ code: 'custom', path, message });
    }
    for (const field of ['passage', 'imageUrl'] as const) {
      if (fields[field] === 'required' && !values[field]) {
        addIssue([field], required);
      }
    }
    if (fields.transcript && !values.transcript && !values.recordingUrl) {
      addIssue(['transcript'], required);
    }
    values.prompts.forEach((prompt, index) => {
      if (!prompt.stem && values.part !== '1') {
        addIssue(['prompts', index, 'stem'], required);
      }
    });
    if (values.prompts.length > maxCount) {
      addIssue(
        ['part'],
        createMessage('editor:question.tooMany', { count: maxCount }),
      );
    } else if (values.isPublished && values.prompts.length < minCount) {
      addIssue(['part'], createMessage('editor:question.tooFew', { minCount }));
    }
  });

export type QuestionValues = z.infer<typeof questionSchema>;

export function createEmptyPrompt(): QuestionValues['prompts'][number] {
  return {
    stem: '',
    options: ['', '', '', ''],
    correctIndex: -1,
    explanation: '',
    difficulty: 2,
  };
}

export function toQuestionValues(
  item: Schemas['QuestionItem'] | undefined,
  defaultPart = '5',
): QuestionValues {
  return {
    part: item?.part ?? defaultPart,
    isPublished: item !== undefined && item.state !== 'draft',
    passage: item?.passage ?? '',
    transcript: item?.transcript ?? '',
    imageUrl: item?.imageUrl ?? '',
    recordingUrl: item?.hasRecording ? item.audioUrl : '',
    prompts: item?.prompts ?? [createEmptyPrompt()],
  };
}

export function toQuestionInput({
  isPublished,
  ...values
}: QuestionValues): Schemas['QuestionItemInput'] {
  return {
    ...values,
    exam: getExam(values.part),
    status: isPublished ? 'published' : 'draft',
  };
}
