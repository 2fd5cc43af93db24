import { z } from 'zod';

import { serviceLineSchema } from './preset';
import {
  amountSchema,
  clockTimeSchema,
  countSchema,
  daySchema,
  idSchema,
  localTimeSchema,
} from './primitives';

export const bookingSchema = z.object({
  id: idSchema,
  /** Outlives a deleted client. */
  clientId: idSchema,
  start: localTimeSchema,
  /** 0 for an imported last visit, which holds no calendar time. */
  durationMin: countSchema,
  presetIds: z.array(idSchema),
  services: z.array(serviceLineSchema),
  price: amountSchema,
  status: z.enum(['booked', 'completed', 'noShow', 'cancelled']),
  note: z.string(),
  /** How much of the client's balance is held for this booking right now. */
  deposit: amountSchema.optional(),
  /** Shared by the bookings of one repeat. */
  seriesId: idSchema.optional(),
  remindedAt: localTimeSchema.optional(),
});
export type Booking = z.infer<typeof bookingSchema>;
export type BookingStatus = Booking['status'];

export const timeOffSchema = z.object({
  id: idSchema,
  label: z.string(),
  firstDay: daySchema,
  /** Absent when it repeats with no end. */
  lastDay: daySchema.optional(),
  /** Monday is 0. Absent when it covers every day from the first to the last. */
  weekdays: z.array(z.int().min(0).max(6)).optional(),
  /** Absent for whole days. */
  hours: z.object({ from: clockTimeSchema, to: clockTimeSchema }).optional(),
});
export type TimeOff = z.infer<typeof timeOffSchema>;
