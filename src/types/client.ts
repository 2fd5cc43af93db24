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

/** A year that has every birthday in it. */
export const A_LEAP_YEAR = 2024;

/** `03-14`, with no year. */
export const birthdaySchema = z
  .string()
  .refine((monthDay) => daySchema.safeParse(`${A_LEAP_YEAR}-${monthDay}`).success);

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
  /** Which import brought her in, for undoing it. */
  importNumber: z.int().positive().optional(),
  createdAt: localTimeSchema,
  updatedAt: localTimeSchema,
});
export type Client = z.infer<typeof clientSchema>;

export type TagKind = 'styleTags' | 'cautionTags';
