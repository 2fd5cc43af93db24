import { z } from 'zod';

const eventSchema = z.discriminatedUnion('name', [
  z.strictObject({
    name: z.literal('screen_view'),
    // No digits, so an id or a date cannot pass for a pattern.
    route: z
      .string()
      .regex(/^\/[A-Za-z/()[\]+-]{0,79}$/)
      .describe('A route pattern, such as `/client/[id]`.'),
  }),
  z.strictObject({ name: z.literal('booking_completed') }),
  z.strictObject({ name: z.literal('backup_done') }),
  z.strictObject({
    name: z.literal('error'),
    kind: z
      .string()
      .regex(/^[A-Za-z]{1,60}$/)
      .describe('Such as `TypeError`.'),
  }),
]);
export type UsageEvent = z.infer<typeof eventSchema>;

export const eventsRequestSchema = z.strictObject({ events: z.array(eventSchema).min(1).max(50) });
