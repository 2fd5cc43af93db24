import type { Payment, Stamp } from '@/types/ledger';
import type { Coupon, StampCard, StampRule } from '@/types/loyalty';
import type { Salon, SalonParts, Tables } from '@/types/salon';

import { isPositiveAmount, type LedgerRule } from '../ledger/refusal';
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

/** Leaves the card as it would be had the payment never been made. */
export function withdrawStamp(salon: Salon, { id, clientId, stamp }: Payment) {
  const card = findRow(salon, 'stampCards', clientId);
  const withdraw = (...changes: Change[]) => accept('stampWithdrawn', changes);
  if (!card || !stamp) return withdraw();

  const stamped = stampedPaymentsOf(salon, card.clientId);
  const later = stamped.slice(stamped.findIndex((payment) => payment.id === id) + 1);
  const filler = later.filter((payment) => payment.stamp.rewardCouponId).at(-1);
  if (filler) return refuse({ code: 'rewardEarned', undoFirst: filler });
  const oneFewer = updateRow('stampCards', card, { stamps: Math.max(0, card.stamps - 1) });
  if (!stamp.rewardCouponId) return withdraw(oneFewer);

  const spender = stamped.find(({ couponId }) => couponId === stamp.rewardCouponId);
  if (spender) return refuse({ code: 'rewardSpent', undoFirst: spender });

  // Her next visit would have filled the card instead, so the reward passes to that one.
  const [heir] = later;
  if (heir) {
    const inherited = { ...stamp, serial: heir.stamp.serial };
    return withdraw(oneFewer, updateRow('payments', heir, { stamp: inherited }));
  }
  const reward = findRow(salon, 'coupons', stamp.rewardCouponId);
  return withdraw(
    updateRow('stampCards', card, {
      stamps: card.stamps + stamp.before,
      rewardsEarned: Math.max(0, card.rewardsEarned - 1),
    }),
    ...(reward ? [removeRow('coupons', reward)] : []),
  );
}

export const isStampTarget = (target: number): boolean =>
  Number.isInteger(target) && target >= 1 && target <= MAX_STAMP_TARGET;

/** Cards keep their stamps, and rewards already issued keep their value. */
export const changeStampRule: LedgerRule<StampRule> = (_salon, { target, couponValue }) => {
  if (!isStampTarget(target) || !isPositiveAmount(couponValue))
    return refuse({ code: 'badAmount' });
  return accept('stampRuleChanged', [updateSettings({ stampRule: { target, couponValue } })]);
};
