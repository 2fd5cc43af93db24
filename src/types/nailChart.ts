import { z } from 'zod';

import { NAIL_LENGTHS, NAIL_SHAPES, NAIL_TROUBLES, NAILS } from '../constants/nails';
import { daySchema, idSchema } from './primitives';

/** In the order of `NAILS`. Empty where not measured. */
export const tipSizesSchema = z.array(z.string()).length(NAILS.length);

const polishSchema = z.object({
  color: z
    .string()
    .regex(/^#[0-9A-F]{6}$/)
    .optional(),
  /** The product, as she knows it: a brand and a number. */
  code: z.string().optional(),
});
export type Polish = z.infer<typeof polishSchema>;

const nailSchema = polishSchema.extend({ trouble: z.enum(NAIL_TROUBLES).optional() });
export type Nail = z.infer<typeof nailSchema>;
export type NailName = (typeof NAILS)[number];
export type NailTrouble = (typeof NAIL_TROUBLES)[number];

export const nailSetSchema = z.object({
  shape: z.enum(NAIL_SHAPES),
  length: z.enum(NAIL_LENGTHS),
  /** In the order of `NAILS`. */
  nails: z.array(nailSchema).length(NAILS.length),
});
export type NailSet = z.infer<typeof nailSetSchema>;
export type NailCut = Omit<NailSet, 'nails'>;
export type NailShape = NailSet['shape'];
export type NailLength = NailSet['length'];

export const nailChartSchema = nailSetSchema.extend({
  id: idSchema,
  bookingId: idSchema,
  clientId: idSchema,
  date: daySchema,
});
export type NailChart = z.infer<typeof nailChartSchema>;
