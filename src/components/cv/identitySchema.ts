import { z } from 'zod';
import { createMessage } from '../../i18n';
import type { CvContent } from '../../services/cv/cvContent';
import { countCodePoints, createTextSchema } from '../../utils/textSchema';

export const MAX_SUMMARY_LENGTH = 2000;
const MAX_LINK_COUNT = 3;
const MAX_LINK_LENGTH = 200;
const LINK_PATTERN =
  /^(https?:\/\/)?[\w\u00C0-\u024F-]+(\.[\w\u00C0-\u024F-]+)+(:\d+)?([/?#]([^\s%]|%[\da-f]{2})*)?$/i;

function splitLinks(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

export const identitySchema = z.object({
  fullName: createTextSchema({ max: 80 }),
  email: createTextSchema({ max: 254 }).refine(
    email => email === '' || z.email().safeParse(email).success,
    createMessage('common:validation.email'),
  ),
  headline: createTextSchema({ max: 120 }),
  phone: createTextSchema({ max: 30 }),
  city: createTextSchema({ max: 80 }),
  summary: createTextSchema({ max: MAX_SUMMARY_LENGTH }),
  links: z
    .string()
    .refine(
      text => splitLinks(text).every(link => LINK_PATTERN.test(link)),
      createMessage('cv:validation.link'),
    )
    .refine(
      text => splitLinks(text).length <= MAX_LINK_COUNT,
      createMessage('cv:validation.linkCount'),
    )
    .refine(
      text =>
        splitLinks(text).every(
          link => countCodePoints(link) <= MAX_LINK_LENGTH,
        ),
      createMessage('common:validation.tooLong', { max: MAX_LINK_LENGTH }),
    ),
  photoUrl: z.string(),
});

export type IdentityValues = z.infer<typeof identitySchema>;

export function getIdentityValues({
  identity,
  photoUrl = '',
}: CvContent): IdentityValues {
  const {
    fullName,
    email,
    headline = '',
    phone = '',
    city = '',
    summary = '',
    links = [],
  } = identity;
  return {
    fullName,
    email,
    headline,
    phone,
    city,
    summary,
    links: links.join('\n'),
    photoUrl,
  };
}

export function applyIdentityValues(
  cv: CvContent,
  values: IdentityValues,
): CvContent {
  const links = splitLinks(values.links);
  return {
    ...cv,
    photoUrl: values.photoUrl || undefined,
    identity: {
      fullName: values.fullName,
      email: values.email,
      headline: values.headline || undefined,
      phone: values.phone || undefined,
      city: values.city || undefined,
      summary: values.summary || undefined,
      links: links.length > 0 ? links : undefined,
    },
  };
}
