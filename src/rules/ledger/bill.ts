import type { Booking } from '@/types/booking';
import type { PaymentMethod } from '@/types/ledger';
import type { ServiceLine } from '@/types/preset';
import type { Day } from '@/types/primitives';
import type { Tables } from '@/types/salon';
import { dayOf } from '@/utils/days';

import { listPriceOf, serviceKeyOf } from '../booking/services';
import { priceCheckout } from '../checkout';
import { findRow } from '../salon/queries';
import { freeCreditOf } from './balance';
import { totalOf } from './entries';

/** Who is paying, and for which day. */
export interface Payer {
  /** Absent for a walk-in. */
  clientId?: string;
  date: Day;
  deposit?: number;
}

export interface Part {
  method: PaymentMethod;
  amount: number;
  /** The day it was handed over, when that is not the payment's. */
  date?: Day;
}

export interface SaleTerms {
  services: readonly ServiceLine[];
  price: number;
  couponId?: string;
  /** The most to deduct from her free credit. The booking's deposit is always used, and first. */
  balance?: number;
  /** Takes whatever `split` and `later` leave, so that the parts always add up. */
  method: PaymentMethod;
  receivedOn?: Day;
  split?: readonly Part[];
  later?: number;
  tip?: number;
  tipMethod?: PaymentMethod;
}

export function payerOf({ clientId, start, deposit }: Booking, today: Day): Payer {
  return { clientId, deposit, date: start < today ? dayOf(start) : today };
}

/** The sums of a sale, as the sheet shows them and as they are saved. */
export function billFor(
  salon: Tables<'clients' | 'bookings' | 'coupons'>,
  { clientId, deposit = 0 }: Payer,
  terms: SaleTerms,
) {
  const { price: gross, method, split = [], later = 0, tip = 0, tipMethod = method } = terms;
  const coupon = findRow(salon, 'coupons', terms.couponId);
  const credit = terms.balance ? Math.min(terms.balance, freeCreditOf(salon, clientId)) : 0;
  const price = priceCheckout({ gross, coupon, balance: deposit + credit });
  const depositUsed = Math.min(deposit, price.balanceUsed);
  const rest = price.paid - later - totalOf(split);
  const parts: Part[] = [{ method, amount: rest, date: terms.receivedOn }, ...split].filter(
    ({ amount }) => amount > 0,
  );
  const dueByMethod = { cash: 0, card: 0, transfer: 0, [tipMethod]: tip };
  for (const part of parts) dueByMethod[part.method] += part.amount;
  return {
    ...price,
    gross,
    coupon,
    couponLost: coupon?.kind === 'fixed' && gross > 0 ? coupon.value - price.discount : 0,
    depositUsed,
    depositExcess: deposit - depositUsed,
    parts,
    isOverpaid: rest < 0,
    /** The most that can be left for later, beside what is split off. */
    deferrable: Math.max(0, rest + later),
    later,
    tip,
    tipMethod,
    /** What she takes from the client now. */
    dueNow: Math.max(0, price.paid - later) + tip,
    dueByMethod,
  };
}

export type Bill = ReturnType<typeof billFor>;

/** A special price keeps its difference from the list as services are added or taken off. */
export function priceAfterChange(
  before: { services: readonly ServiceLine[]; price: number | null },
  services: readonly ServiceLine[],
  booking?: Pick<Booking, 'services' | 'price'>,
): number {
  const keysOf = (lines: readonly ServiceLine[]) => lines.map(serviceKeyOf).sort().join();
  if (booking && keysOf(services) === keysOf(booking.services)) return booking.price;
  const difference = before.price === null ? 0 : before.price - listPriceOf(before.services);
  return services.length === 0 ? 0 : Math.max(0, listPriceOf(services) + difference);
}
