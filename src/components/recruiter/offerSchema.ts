import { z } from 'zod';
import { createMessage } from '../../i18n';
import type { Schemas } from '../../services/apiTypes';
import { getServerNow } from '../../services/serverClock';
import { getParisDay } from '../../utils/format';
import { createTextSchema } from '../../utils/textSchema';
import { CONTRACT_TYPES } from '../jobs/contractTypes';

export const REMOTE_POLICIES = ['onSite', 'hybrid', 'remote'] as const;
export const MAX_DESCRIPTION_LENGTH = 5000;
export const MAX_LIFETIME_DAYS = 365;
const DEFAULT_LIFETIME_DAYS = 60;

/** Returns the Paris day `dayCount` days from today, as `YYYY-MM-DD`. */
export function getFutureDay(dayCount: number): string {
  const day = new Date(getParisDay(getServerNow()));
  day.setUTCDate(day.getUTCDate() + dayCount);
  return getParisDay(day);
}

export const offerSchema = z.object({
  title: createTextSchema({ min: 3, max: 120 }),
  profession: createTextSchema({ min: 2, max: 80 }),
  companyName: createTextSchema({ min: 1, max: 100 }),
  city: createTextSchema({ min: 1, max: 100 }),
  contractType: z.enum(CONTRACT_TYPES),
  description: createTextSchema({ min: 10, max: MAX_DESCRIPTION_LENGTH }),
  pay: createTextSchema({ max: 80 }),
  duration: createTextSchema({ max: 80 }),
  remotePolicy: z.enum(REMOTE_POLICIES),
  startDate: z.string().transform(day => day || undefined),
  expiresOn: z
    .string()
    .refine(
      day => day >= getFutureDay(0),
      createMessage('recruiter:form.pastExpiry'),
    ),
});

export type OfferValues = z.input<typeof offerSchema>;

/** Returns the form's values for what is known of an offer. */
export function createOfferValues(
  offer: Partial<Schemas['Offer']>,
): OfferValues {
  return {
    title: offer.title ?? '',
    profession: offer.profession ?? '',
    companyName: offer.companyName ?? '',
    city: offer.city ?? '',
    contractType: offer.contractType ?? 'internship',
    description: offer.description ?? '',
    pay: offer.pay ?? '',
    duration: offer.duration ?? '',
    remotePolicy: offer.remotePolicy ?? 'onSite',
    startDate: offer.startDate ?? '',
    expiresOn: offer.expiresOn ?? getFutureDay(DEFAULT_LIFETIME_DAYS),
  };
}
