import { bookingsOn, stillBooked } from '@/rules/booking/diary';
import { saveClient } from '@/rules/client/saveClient';
import { takeDeposit } from '@/rules/ledger/deposit';
import { otherLine } from '@/rules/ledger/lines';
import { refund } from '@/rules/ledger/refund';
import { quickSale } from '@/rules/ledger/sale';
import { topUp } from '@/rules/ledger/topUp';
import { createCoupon } from '@/rules/loyalty/coupons';
import { allRows } from '@/rules/salon/queries';
import { addDays, dayOf } from '@/utils/days';

import type { SalonBuilder } from './salonBuilder';
import { getScaledPrice } from './simulateDay';

const BIRTHDAY_OFFSETS = [0, 3, 9];

/** Adds one record of each kind that a random history might lack. */
export function addDemoRecords(builder: SalonBuilder) {
  const today = dayOf(builder.now);
  const clients = allRows(builder.salon.clients);
  const smallAmount = getScaledPrice(builder, 0.4);

  for (const [index, { id, name }] of clients.slice(0, BIRTHDAY_OFFSETS.length).entries()) {
    const birthday = addDays(today, BIRTHDAY_OFFSETS[index] ?? 0).slice(5);
    builder.runRule(saveClient, { id, name, birthday });
  }
  for (const { clientId } of bookingsOn(builder.salon, today).slice(-2)) {
    builder.runRule(topUp, { clientId, amount: getScaledPrice(builder, 4), method: 'transfer' });
  }
  for (const { id } of stillBooked(builder.salon).slice(4, 6)) {
    builder.runRule(takeDeposit, { bookingId: id, amount: smallAmount, method: 'transfer' });
  }
  const expiresAt = addDays(today, 30);
  builder.runRule(createCoupon, { code: 'FRIEND10', kind: 'percent', value: 10, expiresAt });

  const productSale = { services: [otherLine(smallAmount)], method: 'cash' as const };
  builder.now = `${addDays(today, -2)}T18:00`;
  builder.runRule(quickSale, { ...productSale, clientId: clients[5]?.id, later: smallAmount });
  const walkInSale = builder.runRule(quickSale, productSale);
  builder.runRule(refund, { paymentId: walkInSale.id, amount: smallAmount });
}
