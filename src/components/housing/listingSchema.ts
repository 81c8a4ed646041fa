import { z } from 'zod';
import type { Listing } from '../../hooks/queries/useHousing';
import { createMessage } from '../../i18n';
import { createTextSchema } from '../../utils/textSchema';

export const ENERGY_CLASSES = ['A', 'B', 'C', 'D', 'E', 'F', 'G'] as const;
export const MAX_PHOTO_COUNT = 8;
export const MAX_TITLE_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 5000;

/** Reads a typed whole number, in which spaces may group digits. An empty field is 0 if `min` allows it. */
function createIntegerSchema(
  min: number,
  max: number,
): z.ZodType<number, string> {
  const rangeMessage = createMessage('common:validation.range', { min, max });
  return z
    .string()
    .transform(text => text.replace(/\s/g, ''))
    .pipe(
      z
        .string()
        .min(min > 0 ? 1 : 0, createMessage('common:validation.required'))
        .regex(/^\d*$/, createMessage('housing:form.wholeNumber')),
    )
    .transform(Number)
    .pipe(z.number().min(min, rangeMessage).max(max, rangeMessage));
}

const energyClassSchema = z
  .enum(
    [...ENERGY_CLASSES, 'exempt'],
    createMessage('common:validation.required'),
  )
  .transform(value => (value === 'exempt' ? undefined : value));

export const listingSchema = z
  .object({
    photoUrls: z.array(z.string()).max(MAX_PHOTO_COUNT),
    title: createTextSchema({ min: 5, max: MAX_TITLE_LENGTH }),
    city: createTextSchema({ min: 1, max: 80 }),
    surfaceM2: createIntegerSchema(1, 1000),
    rentEuros: createIntegerSchema(1, 10_000),
    chargesEuros: createIntegerSchema(0, 10_000),
    depositEuros: createIntegerSchema(0, 20_000),
    isFurnished: z.boolean(),
    energyClass: energyClassSchema,
    climateClass: energyClassSchema,
    description: createTextSchema({ min: 10, max: MAX_DESCRIPTION_LENGTH }),
  })
  .refine(({ chargesEuros, rentEuros }) => chargesEuros < rentEuros, {
    path: ['chargesEuros'],
    message: createMessage('housing:form.chargesExceedRent'),
  });

export type ListingFormValues = z.input<typeof listingSchema>;
export type ListingFormOutput = z.output<typeof listingSchema>;

export function toFormValues(
  listing: Listing | undefined,
): Partial<ListingFormValues> {
  return {
    photoUrls: listing?.photoUrls ?? [],
    title: listing?.title ?? '',
    city: listing?.city ?? '',
    surfaceM2: String(listing?.surfaceM2 ?? ''),
    rentEuros: String(listing?.rentEuros ?? ''),
    chargesEuros: String(listing?.chargesEuros ?? ''),
    depositEuros: String(listing?.depositEuros ?? ''),
    isFurnished: listing?.isFurnished ?? false,
    energyClass: listing && (listing.energyClass ?? 'exempt'),
    climateClass: listing && (listing.climateClass ?? 'exempt'),
    description: listing?.description ?? '',
  };
}
