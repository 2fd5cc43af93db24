import { z } from 'zod';

import { daySchema, idSchema } from './primitives';

/** Left thumb to little finger, then the right hand likewise. Empty where not measured. */
export const tipSizesSchema = z.array(z.string()).length(10);

export const nailChartSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  clientId: idSchema,
  date: daySchema,
});
export type NailChart = z.infer<typeof nailChartSchema>;
