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
});
export type PortfolioItem = z.infer<typeof portfolioItemSchema>;
