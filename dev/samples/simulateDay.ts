import { freeSlotsOn } from '@/rules/booking/availability';
import { createBooking } from '@/rules/booking/book';
import { saveExpense } from '@/rules/expense/expenses';
import { checkOut } from '@/rules/ledger/sale';
import { topUp } from '@/rules/ledger/topUp';
import { usableCoupons } from '@/rules/loyalty/coupons';
import { activePresets } from '@/rules/presets/menu';
import { stockPrice } from '@/rules/presets/stock';
import type { Booking } from '@/types/booking';
import type { Day } from '@/types/primitives';
import { dayOf, weekdayOf } from '@/utils/days';
import { localTimeOf } from '@/utils/minutes';
import { sumBy } from '@/utils/sum';

import type { Random } from './random';
import type { SalonBuilder } from './salonBuilder';

/** Stock preset keys; a combination is repeated to make it more frequent. */
const SERVICE_COMBINATIONS = [
  ['basicGel'],
  ['basicGel'],
  ['basicGel'],
  ['basicGel', 'removal'],
  ['gelArt'],
  ['gelArt'],
  ['extension'],
  ['care'],
  ['pedicure'],
];

const METHODS = ['card', 'card', 'card', 'cash', 'transfer'] as const;

export const getScaledPrice = ({ salon }: SalonBuilder, timesGelPrice: number) =>
  stockPrice(salon.settings.currency, timesGelPrice);

/** Books `clientIds` in order with random gaps, leaving out any that do not fit in `day`. */
export function bookDay(builder: SalonBuilder, random: Random, day: Day, clientIds: string[]) {
  let earliestMinute = 0;
  const requests = clientIds.flatMap((clientId) => {
    const stockKeys = random.pickItem(SERVICE_COMBINATIONS);
    const presets = activePresets(builder.salon.presets).filter(
      ({ stockKey }) => stockKey && stockKeys.includes(stockKey),
    );
    const durationMin = sumBy(presets, (preset) => preset.durationMin);
    const slots = freeSlotsOn(builder.salon, day, durationMin).filter(
      (minute) => minute >= earliestMinute,
    );
    if (slots.length === 0) return [];
    const startMinute = random.pickItem(slots.slice(0, clientIds.length > 4 ? 2 : 4));
    earliestMinute = startMinute + durationMin;
    const presetIds = presets.map((preset) => preset.id);
    return { clientId, presetIds, start: localTimeOf(day, startMinute) };
  });
  return builder.runBatch(createBooking, requests);
}

export function checkOutBookings(builder: SalonBuilder, random: Random, bookings: Booking[]) {
  const topUps = bookings
    .filter(() => random.nextBoolean(3))
    .map(({ clientId }) => ({
      clientId,
      amount: getScaledPrice(builder, 6),
      bonus: getScaledPrice(builder, 0.6),
      method: random.pickItem(METHODS),
    }));
  builder.runBatch(topUp, topUps);
  const checkouts = bookings.map(({ id, clientId, price }) => ({
    bookingId: id,
    method: random.pickItem(METHODS),
    balance: price,
    couponId: usableCoupons(builder.salon, clientId, dayOf(builder.now))[0]?.id,
    tip: random.nextBoolean(15) ? getScaledPrice(builder, 0.15) : 0,
  }));
  builder.runBatch(checkOut, checkouts);
}

/** Records materials every Tuesday and supplies on some Fridays. */
export function recordExpenses(builder: SalonBuilder, random: Random, date: Day) {
  const amount = getScaledPrice(builder, random.nextInt(8, 35) / 10);
  if (weekdayOf(date) === 1) {
    builder.runRule(saveExpense, { date, amount, category: 'materials', note: '' });
  } else if (weekdayOf(date) === 4 && random.nextBoolean(50)) {
    builder.runRule(saveExpense, { date, amount, category: 'supplies', note: '' });
  }
}
