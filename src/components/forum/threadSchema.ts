import { z } from 'zod';
import { createMessage } from '../../i18n';
import { createTextSchema } from '../../utils/textSchema';

export const MAX_TITLE_LENGTH = 120;
export const MAX_BODY_LENGTH = 5000;
export const MAX_IMAGE_COUNT = 3;

export const threadSchema = z.object({
  subjectId: z.string().min(1, createMessage('forum:form.subjectRequired')),
  title: createTextSchema({ min: 5, max: MAX_TITLE_LENGTH }),
  body: createTextSchema({ min: 10, max: MAX_BODY_LENGTH }),
  imageUrls: z.array(z.string()).max(MAX_IMAGE_COUNT),
});

export type ThreadValues = z.infer<typeof threadSchema>;

export const replySchema = createTextSchema({ min: 1, max: MAX_BODY_LENGTH });
