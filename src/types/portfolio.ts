import { z } from 'zod';

import { daySchema, idSchema, photoNameSchema } from './primitives';

export const portfolioItemSchema = z.object({
  id: idSchema,
  clientId: idSchema.optional(),
  bookingId: idSchema.optional(),
  date: daySchema,
  beforeUri: photoNameSchema.optional(),
  afterUri: photoNameSchema.optional(),
  caption: z.string(),
  /** Carries on the wish of a client who was deleted while her photos were kept. */
  doNotPost: z.boolean().optional(),
});
export type PortfolioItem = z.infer<typeof portfolioItemSchema>;

const portfolioDraftSchema = portfolioItemSchema.omit({ doNotPost: true }).partial({ id: true });
/** An item as she has entered it. A new one has no id yet. */
export type PortfolioDraft = z.infer<typeof portfolioDraftSchema>;

export const PHOTO_SIDES = ['before', 'after'] as const;
export type PhotoSide = (typeof PHOTO_SIDES)[number];

/** Where a photo that she is about to take belongs. */
export const photoPurposeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('profile'), clientId: idSchema }),
  z.object({ kind: z.literal('work'), draft: portfolioDraftSchema, side: z.enum(PHOTO_SIDES) }),
]);
export type PhotoPurpose = z.infer<typeof photoPurposeSchema>;

export interface PixelSize {
  width: number;
  height: number;
}
