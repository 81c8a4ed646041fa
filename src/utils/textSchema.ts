import { z } from 'zod';
import { createMessage } from '../i18n';

/** Counts Unicode code points, as the server's length limits do. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns a schema for trimmed text of `min` to `max` code points, with translated messages. */
export function createTextSchema({
  min = 0,
  max,
}: {
  min?: number;
  max: number;
}): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      text => countCodePoints(text) >= min,
      min === 1
        ? createMessage('common:validation.required')
        : createMessage('common:validation.tooShort', { min }),
    )
    .refine(
      text => countCodePoints(text) <= max,
      createMessage('common:validation.tooLong', { max }),
    );
}
