import { checkOut } from '@/rules/ledger/sale';
import { topUp } from '@/rules/ledger/topUp';
import { createCoupon } from '@/rules/loyalty/coupons';
import { stampCardOf } from '@/rules/loyalty/stamps';
import { reportFor } from '@/rules/report/report';
import { tillFor } from '@/rules/report/till';

import { createSalon } from './salon';

export const ALL_DATES = { from: '2000-01-01', to: '2099-12-31' };

export const createDayRange = (day) => ({ from: day, to: day });

export const createLine = (category, price) => ({
  name: category,
  category,
  durationMin: 30,
  price,
});

/** Extends `createSalon` with one client, and with ledger shortcuts that act on that client. */
export function createLedgerFixture(settings = {}, clientDetails = {}) {
  const fixture = createSalon(settings);
  const client = fixture.addClient(clientDetails);
  const book = (price, day = fixture.context().today) =>
    fixture.addBooking(client, `${day}T10:00`, {
      services: [{ ...fixture.service('basicGel'), price }],
    });
  const checkOutBooking = (booking, terms = {}) =>
    fixture.run(checkOut, { bookingId: booking.id, method: 'cash', ...terms });

  return Object.assign(fixture, {
    client,
    book,
    checkOutBooking,
    /** Books a visit for today and checks it out. Returns the payment. */
    completeVisit: (price, terms = {}) => checkOutBooking(book(price), terms),
    addTopUp: (amount, details = {}) =>
      fixture.run(topUp, { clientId: client.id, amount, method: 'cash', ...details }),
    addCoupon: (kind, value, details = {}) =>
      fixture.run(createCoupon, { clientId: client.id, kind, value, ...details }),
    addStampCard: (stamps) =>
      fixture.add('stampCards', { clientId: client.id, stamps, rewardsEarned: 0 }),
    /** Returns the rule's refusal, or undefined if the rule accepts. */
    getRefusal: (rule, input) => fixture.attempt(rule, input).refusal,
    getBalance: () => fixture.find('clients', client.id).balance,
    getStampCount: () => stampCardOf(fixture.salon, client.id).stamps,
    getTill: (range = ALL_DATES) => tillFor(fixture.salon, range),
    getReport: (range = ALL_DATES) => reportFor(fixture.salon, range),
  });
}

/** The state before acceptance check 6: a 50,000 booking, a 10% coupon and a 20,000 balance. */
export function createDiscountScenario() {
  const fixture = createLedgerFixture();
  fixture.addTopUp(20_000);
  const coupon = fixture.addCoupon('percent', 10, { code: 'SPRING' });
  const booking = fixture.book(50_000);
  const input = { bookingId: booking.id, couponId: coupon.id, balance: 20_000, method: 'card' };
  return { fixture, coupon, booking, input };
}
