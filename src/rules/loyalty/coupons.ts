import { TEXT_LIMITS } from '@/constants/limits';
import type { Coupon } from '@/types/loyalty';
import type { Day } from '@/types/primitives';
import type { Tables } from '@/types/salon';
import { isRealDay } from '@/utils/days';

import { isPositiveAmount, type LedgerRule, type Once } from '../ledger/refusal';
import { addRow, removeRow } from '../salon/changes';
import { rowsOfClient } from '../salon/clientRows';
import { groupRowsBy } from '../salon/grouping';
import { allRows, findRow } from '../salon/queries';
import { accept, refuse } from '../salon/rule';

export const MAX_PERCENT = 100;

export const COUPON_STATUSES = ['active', 'used', 'expired'] as const;
export type CouponStatus = (typeof COUPON_STATUSES)[number];

const ANYONE = 'anyone';
const openToAnyone = groupRowsBy((row: Coupon) =>
  row.clientId || row.usedAt ? undefined : ANYONE,
);

export const couponStatusOn = ({ usedAt, expiresAt }: Coupon, day: Day): CouponStatus =>
  usedAt ? 'used' : expiresAt && expiresAt < day ? 'expired' : 'active';

export const isUsableBy = (coupon: Coupon, clientId: string | undefined, day: Day): boolean =>
  couponStatusOn(coupon, day) === 'active' && (!coupon.clientId || coupon.clientId === clientId);

const lastEventOf = ({ usedAt, createdAt, id }: Coupon) => (usedAt ?? createdAt) + id;

const latestFirst = (coupons: readonly Coupon[]): Coupon[] =>
  [...coupons].sort((a, b) => (lastEventOf(a) < lastEventOf(b) ? 1 : -1));

export const couponsOf = (salon: Tables<'coupons'>, clientId: string): Coupon[] =>
  latestFirst(rowsOfClient(salon, 'coupons', clientId));

export const couponsThatAre = (salon: Tables<'coupons'>, status: CouponStatus, today: Day) =>
  latestFirst(allRows(salon.coupons).filter((row) => couponStatusOn(row, today) === status));

/** Her own coupons, then those that suit anyone. */
export function usableCoupons(salon: Tables<'coupons'>, clientId: string | undefined, day: Day) {
  const own = clientId ? rowsOfClient(salon, 'coupons', clientId) : [];
  return [own, openToAnyone.get(salon.coupons, ANYONE)].flatMap((coupons) =>
    latestFirst(coupons.filter((coupon) => isUsableBy(coupon, clientId, day))),
  );
}

type NewCoupon = Once &
  Pick<Coupon, 'clientId' | 'kind' | 'value' | 'expiresAt'> & { code?: string };

/** A coupon that she gives no code takes one from its id. */
export const createCoupon: LedgerRule<NewCoupon, Coupon> = (salon, input, context) => {
  const { id = context.newId(), clientId, kind, value, expiresAt } = input;
  const code = input.code?.trim() || id.replace(/[\W_]/g, '').slice(-6).toUpperCase();
  if (findRow(salon, 'coupons', id)) return refuse({ code: 'alreadyDone' });
  if (clientId && !findRow(salon, 'clients', clientId)) return refuse({ code: 'clientDeleted' });
  if (!isPositiveAmount(value) || (kind === 'percent' && value > MAX_PERCENT))
    return refuse({ code: 'badAmount' });
  if (code.length > TEXT_LIMITS.tag) return refuse({ code: 'badCode' });
  if (expiresAt && (!isRealDay(expiresAt) || expiresAt < context.today))
    return refuse({ code: 'badExpiry' });

  const coupon: Coupon = { id, clientId, code, kind, value, expiresAt, createdAt: context.now };
  return accept('couponCreated', [addRow('coupons', coupon)], coupon);
};

/** A used coupon is part of its payment, and stays. */
export const deleteCoupon: LedgerRule<{ couponId: string }> = (salon, input) => {
  const coupon = findRow(salon, 'coupons', input.couponId);
  if (!coupon) return refuse({ code: 'alreadyDone' });
  if (coupon.usedAt) return refuse({ code: 'couponUnusable' });
  return accept('couponDeleted', [removeRow('coupons', coupon)]);
};
