import { z } from 'zod';

import { SERVICE_CATEGORIES, STOCK_PRESET_KEYS } from '../constants/services';
import { amountSchema, countSchema, idSchema } from './primitives';

export const serviceCategorySchema = z.enum(SERVICE_CATEGORIES);
export type ServiceCategory = z.infer<typeof serviceCategorySchema>;

export const servicePresetSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  category: serviceCategorySchema,
  durationMin: z.int().positive(),
  price: amountSchema,
  active: z.boolean(),
  sortOrder: z.int(),
  /** Present until she edits the preset; while it is, the name follows the app's language. */
  stockKey: z.enum(STOCK_PRESET_KEYS).optional(),
});
export type ServicePreset = z.infer<typeof servicePresetSchema>;

/** A service as it was when booked or sold, so that editing its preset never moves history. */
export const serviceLineSchema = z.object({
  /** Absent for a product or a fee. */
  presetId: idSchema.optional(),
  name: z.string(),
  category: serviceCategorySchema,
  durationMin: countSchema,
  price: amountSchema,
});
export type ServiceLine = z.infer<typeof serviceLineSchema>;
