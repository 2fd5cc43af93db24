import { z } from 'zod';

import { tipSizesSchema } from './nailChart';
import {
  amountSchema,
  countSchema,
  daySchema,
  idSchema,
  localTimeSchema,
  photoNameSchema,
} from './primitives';

const LEAP_YEAR = 2000;

/** `03-14`, with no year. */
export const birthdaySchema = z
  .string()
  .refine((monthDay) => daySchema.safeParse(`${LEAP_YEAR}-${monthDay}`).success);

export const clientSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  /** Furigana or a nickname. */
  reading: z.string().optional(),
  phone: z.string().optional(),
  birthday: birthdaySchema.optional(),
  photoUri: photoNameSchema.optional(),
  preferences: z.string(),
  notes: z.string(),
  styleTags: z.array(z.string()),
  cautionTags: z.array(z.string()),
  isVip: z.boolean(),
  noShowCount: countSchema,
  revisitDays: z.int().positive(),
  /** Always the sum of her balance transactions, deposits included. */
  balance: amountSchema,
  doNotPost: z.boolean().optional(),
  tipSizes: tipSizesSchema.optional(),
  lastMessagedAt: localTimeSchema.optional(),
  createdAt: localTimeSchema,
  updatedAt: localTimeSchema,
});
export type Client = z.infer<typeof clientSchema>;

export type TagKind = 'styleTags' | 'cautionTags';
