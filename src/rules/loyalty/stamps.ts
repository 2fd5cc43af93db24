import type { Payment, Stamp } from '@/types/ledger';
import type { Coupon, StampCard, StampRule } from '@/types/loyalty';
import type { Salon, SalonParts, Tables } from '@/types/salon';

import { isPositiveAmount, type LedgerRefusal, type LedgerRule } from '../ledger/refusal';
import { addRow, type Change, removeRow, updateRow, updateSettings } from '../salon/changes';
import { rowsOfClient } from '../salon/clientRows';
import { findRow } from '../salon/queries';
import { accept, refuse, type RuleContext } from '../salon/rule';

export const MAX_STAMP_TARGET = 50;

type Stamped = Payment & { stamp: Stamp };

export const stampCardOf = (salon: Tables<'stampCards'>, clientId: string): StampCard =>
  findRow(salon, 'stampCards', clientId) ?? { clientId, stamps: 0, rewardsEarned: 0 };

/** A card can be past its target, once she has lowered it. */
export const nextStampFills = (stamps: number, { target }: StampRule) => stamps + 1 >= target;

function saveCard(salon: Tables<'stampCards'>, card: StampCard): Change {
  const saved = findRow(salon, 'stampCards', card.clientId);
  return saved ? updateRow('stampCards', saved, card) : addRow('stampCards', card);
}

/** Each time the card fills it starts again and issues a reward. */
export function addStamps(
  salon: SalonParts<'stampCards' | 'settings'>,
  clientId: string,
  count: number,
  { now, newId }: RuleContext,
): { changes: Change[]; rewards: Coupon[] } {
  const { stampRule } = salon.settings;
  const card = { ...stampCardOf(salon, clientId) };
  const rewards: Coupon[] = [];
  for (let given = 0; given < count; given++) {
    card.stamps = nextStampFills(card.stamps, stampRule) ? 0 : card.stamps + 1;
    if (card.stamps > 0) continue;
    card.rewardsEarned += 1;
    rewards.push({
      id: newId(),
      clientId,
      code: `STAMP-${card.rewardsEarned}`,
      kind: 'fixed',
      value: stampRule.couponValue,
      isReward: true,
      createdAt: now,
    });
  }
  const changes = [saveCard(salon, card), ...rewards.map((reward) => addRow('coupons', reward))];
  return { changes: count > 0 ? changes : [], rewards };
}

/** Oldest first. After a merge two runs of serials are mixed, so the time decides first. */
const stampedPaymentsOf = (salon: Tables<'payments'>, clientId: string) =>
  rowsOfClient(salon, 'payments', clientId)
    .filter((payment): payment is Stamped => !!payment.stamp && !payment.voidedAt)
    .sort((a, b) =>
      a.createdAt === b.createdAt
        ? a.stamp.serial - b.stamp.serial
        : a.createdAt < b.createdAt
          ? -1
          : 1,
    );

export function earnStamp(salon: Salon, clientId: string, context: RuleContext) {
  const { changes, rewards } = addStamps(salon, clientId, 1, context);
  const stamp: Stamp = {
    // Payments are voided and never removed, so their number only rises.
    serial: rowsOfClient(salon, 'payments', clientId).length,
    before: stampCardOf(salon, clientId).stamps,
    rewardCouponId: rewards[0]?.id,
  };
  return { changes, stamp };
}

function getLaterStampedPayments(salon: Tables<'payments'>, { id, clientId }: Payment) {
  const payments = clientId ? stampedPaymentsOf(salon, clientId) : [];
  return payments.slice(payments.findIndex((payment) => payment.id === id) + 1);
}

/** Returns a refusal naming the payment that depends on the stamp or the reward of `payment`. */
export function findStampRefusal(salon: Salon, payment: Payment): LedgerRefusal | undefined {
  const card = findRow(salon, 'stampCards', payment.clientId);
  if (!card || !payment.stamp) return undefined;

  const rewardPayment = getLaterStampedPayments(salon, payment).findLast(
    ({ stamp }) => stamp.rewardCouponId,
  );
  if (rewardPayment) return { code: 'rewardEarned', undoFirst: rewardPayment };

  const { rewardCouponId } = payment.stamp;
  if (!rewardCouponId) return undefined;
  const redemption = stampedPaymentsOf(salon, card.clientId).find(
    ({ couponId }) => couponId === rewardCouponId,
  );
  return redemption && { code: 'rewardSpent', undoFirst: redemption };
}

/** Removes the stamp of `payment` from its card. Requires that `findStampRefusal` found nothing. */
export function withdrawStamp(salon: Salon, payment: Payment): Change[] {
  const { clientId, stamp } = payment;
  const card = findRow(salon, 'stampCards', clientId);
  if (!card || !stamp) return [];

  const decrement = updateRow('stampCards', card, { stamps: Math.max(0, card.stamps - 1) });
  if (!stamp.rewardCouponId) return [decrement];

  // Without `payment`, the next payment would have filled the card, so it takes over the reward.
  const [nextPayment] = getLaterStampedPayments(salon, payment);
  if (nextPayment) {
    const rewardStamp = { ...stamp, serial: nextPayment.stamp.serial };
    return [decrement, updateRow('payments', nextPayment, { stamp: rewardStamp })];
  }
  const reward = findRow(salon, 'coupons', stamp.rewardCouponId);
  return [
    updateRow('stampCards', card, {
      stamps: card.stamps + stamp.before,
      rewardsEarned: Math.max(0, card.rewardsEarned - 1),
    }),
    ...(reward ? [removeRow('coupons', reward)] : []),
  ];
}

export const isStampTarget = (target: number): boolean =>
  Number.isInteger(target) && target >= 1 && target <= MAX_STAMP_TARGET;

/** Cards keep their stamps, and rewards already issued keep their value. */
export const changeStampRule: LedgerRule<StampRule> = (_salon, { target, couponValue }) => {
  if (!isStampTarget(target) || !isPositiveAmount(couponValue))
    return refuse({ code: 'badAmount' });
  return accept('stampRuleChanged', [updateSettings({ stampRule: { target, couponValue } })]);
};
