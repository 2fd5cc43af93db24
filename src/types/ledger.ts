import { z } from 'zod';

import { PAYMENT_METHODS } from '../constants/money';
import { serviceCategorySchema, serviceLineSchema } from './preset';
import {
  amountSchema,
  countSchema,
  daySchema,
  idSchema,
  localTimeSchema,
  signedAmountSchema,
} from './primitives';

export const paymentMethodSchema = z.enum(PAYMENT_METHODS);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

const paymentLineSchema = serviceLineSchema.extend({
  /** This line's share of the payment's income. The shares add up to `paid + balanceUsed`. */
  income: signedAmountSchema,
});
export type PaymentLine = z.infer<typeof paymentLineSchema>;

const stampSchema = z.object({
  /** Rises with each of a client's stamps, and so orders two given in the same minute. */
  serial: countSchema,
  before: countSchema,
  rewardCouponId: idSchema.optional(),
});
export type Stamp = z.infer<typeof stampSchema>;

/** Income. Over any range it is the sum of `paid + balanceUsed` of the payments not voided. */
export const paymentSchema = z.object({
  id: idSchema,
  /** A fee is a deposit or balance that she keeps. A refund's amounts are negative. */
  kind: z.enum(['sale', 'fee', 'refund']),
  /** Absent for a quick sale. */
  bookingId: idSchema.optional(),
  /** Absent for a walk-in. Outlives a deleted client. */
  clientId: idSchema.optional(),
  date: daySchema,
  gross: signedAmountSchema,
  couponId: idSchema.optional(),
  discount: amountSchema,
  balanceUsed: signedAmountSchema,
  /** `gross − discount − balanceUsed`, whether handed over at once or left for later. */
  paid: signedAmountSchema,
  method: paymentMethodSchema,
  serviceCategory: serviceCategorySchema,
  lines: z.array(paymentLineSchema),
  /** The part of `paid` left for later. On a refund, minus the debt that it cancelled. */
  deferred: signedAmountSchema.optional(),
  /** The deposit that the booking held before checkout, for undoing it. */
  depositHeld: amountSchema.optional(),
  /** What the checkout did to the stamp card, for undoing it. */
  stamp: stampSchema.optional(),
  /** The booking before checkout changed its services or price, for undoing it. */
  asBooked: z.object({ services: z.array(serviceLineSchema), price: amountSchema }).optional(),
  refundOf: idSchema.optional(),
  /** An undone checkout stays visible and counts nowhere. Its receipts and balance use are gone. */
  voidedAt: localTimeSchema.optional(),
  createdAt: localTimeSchema,
});
export type Payment = z.infer<typeof paymentSchema>;

/**
 * Money that changed hands, on its own day. "Money received" is the sum of these. What is owed to
 * her rises by each payment's `paid` and falls by each `payment`, `settlement` and `refund` here.
 */
export const receiptSchema = z.object({
  id: idSchema,
  /** `credit` is a top-up or deposit, or its return. */
  kind: z.enum(['payment', 'tip', 'settlement', 'refund', 'credit']),
  date: daySchema,
  method: paymentMethodSchema,
  /** Negative when she hands money back. */
  amount: signedAmountSchema,
  clientId: idSchema.optional(),
  paymentId: idSchema.optional(),
  balanceTxId: idSchema.optional(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const balanceTxSchema = z.object({
  id: idSchema,
  /** A `release` has no amount: it marks the moment when a deposit became ordinary credit. */
  kind: z.enum(['topUp', 'opening', 'deposit', 'release', 'use', 'refund', 'return']),
  clientId: idSchema,
  amount: signedAmountSchema,
  /** The part of `amount` with no money behind it: a bonus, its lapse, or an opening balance. */
  unfunded: signedAmountSchema.optional(),
  date: daySchema,
  paymentId: idSchema.optional(),
  bookingId: idSchema.optional(),
  /** The entry whose credit a return gives back. */
  returnOf: idSchema.optional(),
});
export type BalanceTx = z.infer<typeof balanceTxSchema>;
