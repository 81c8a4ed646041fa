import { z } from 'zod';
import { createMessage } from '../../i18n';
import { createTextSchema } from '../../utils/textSchema';

export const STUDY_LEVELS = [
  'bachelor',
  'prepClass',
  'apprenticeship',
  'businessSchool',
  'other',
] as const;
export const TARGET_EXAMS = ['TOEIC', 'CFA', 'none'] as const;

export const profileSchema = z.object({
  displayName: createTextSchema({ min: 1, max: 80 }),
  studyLevel: z.enum(
    STUDY_LEVELS,
    createMessage('auth:profile.studyLevelRequired'),
  ),
  city: createTextSchema({ max: 80 }),
  targetExam: z.enum(TARGET_EXAMS),
});

export type ProfileValues = z.infer<typeof profileSchema>;
