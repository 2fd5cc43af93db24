import { z } from 'zod';

import { amountSchema, countSchema, daySchema, idSchema, localTimeSchema } from './primitives';

export const couponSchema = z.object({
  id: idSchema,
  /** Absent when it suits anyone, once in total. */
  clientId: idSchema.optional(),
  code: z.string(),
  kind: z.enum(['percent', 'fixed']),
  value: amountSchema,
  /** Valid through this day. */
  expiresAt: daySchema.optional(),
  usedAt: localTimeSchema.optional(),
  /** Issued by a full stamp card. */
  isReward: z.boolean().optional(),
  createdAt: localTimeSchema,
});
export type Coupon = z.infer<typeof couponSchema>;

export const stampCardSchema = z.object({
  clientId: idSchema,
  stamps: countSchema,
  rewardsEarned: countSchema,
});
export type StampCard = z.infer<typeof stampCardSchema>;

export const stampRuleSchema = z.object({ target: z.int().positive(), couponValue: amountSchema });
export type StampRule = z.infer<typeof stampRuleSchema>;
