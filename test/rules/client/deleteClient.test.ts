import { deleteClient } from '@/rules/client/deleteClient';
import { owedBy } from '@/rules/ledger/debts';
import { takeDeposit } from '@/rules/ledger/deposit';
import { checkOut } from '@/rules/ledger/sale';
import { topUp } from '@/rules/ledger/topUp';
import { createCoupon } from '@/rules/loyalty/coupons';
import { saveNailChart } from '@/rules/nails/chart';
import { BARE_SET } from '@/rules/nails/sets';
import { photoNamesIn } from '@/rules/photoFiles';
import { savePortfolioItem } from '@/rules/portfolio/items';
import { reportFor } from '@/rules/report/report';
import { tillFor } from '@/rules/report/till';
import { documentOf } from '@/rules/salon/document';
import { salonDocumentSchema } from '@/types/salon';

import { createSalon, NOW } from '../../support/salon';

const PAST = { from: '2027-01-01', to: '2027-03-09' };
const TODAY = { from: '2027-03-10', to: '2027-03-10' };

/** Her balance is 110,000: 80,000 of a top-up, its 10,000 bonus and a 20,000 deposit. She owes 15,000. */
function salonWithRegular() {
  const desk = createSalon({ now: '2027-02-10T12:00' });
  const client = desk.addClient({
    name: 'Zuleika',
    phone: '010-8642-9753',
    notes: 'Going through a divorce',
    photoUri: 'face.jpg',
    doNotPost: true,
  });
  const clientId = client.id;
  const { id: bookingId } = desk.addBooking(client, '2027-02-10T10:00', {
    price: 50_000,
    note: 'Zuleika ran late',
  });
  const next = desk.addBooking(client, '2027-03-20T10:00', { note: 'Ring 010-8642-9753' });
  desk.addBooking(client, '2027-03-27T10:00', { status: 'cancelled' });
  desk.run(topUp, { clientId, amount: 100_000, bonus: 10_000, method: 'card' });
  desk.run(createCoupon, { clientId, code: 'ZULEIKA-BDAY', kind: 'fixed', value: 5000 });
  const { id: couponId } = desk.run(createCoupon, {
    code: 'ZULEIKA10',
    kind: 'percent',
    value: 10,
  });
  desk.run(checkOut, { bookingId, method: 'cash', couponId, balance: 20_000, later: 15_000 });
  desk.run(takeDeposit, { bookingId: next.id, amount: 20_000, method: 'transfer' });
  desk.run(saveNailChart, { ...BARE_SET, bookingId });
  desk.run(savePortfolioItem, {
    clientId,
    bookingId,
    date: '2027-02-10',
    afterUri: 'nails.jpg',
    caption: 'Zuleika’s chrome',
  });
  desk.now = NOW;
  return { desk, clientId };
}

test.each([{}, { balance: 'fee' }, { keepsPhotos: true }])(
  'deleting with %j leaves no trace of her, and past reports as they were',
  (choices) => {
    const { desk, clientId } = salonWithRegular();
    const past = () => [reportFor(desk.salon, PAST), tillFor(desk.salon, PAST)];
    const before = past();
    desk.run(deleteClient, { clientId, ...choices });

    expect(before[0].income).toBe(45_000);
    expect(past()).toEqual(before);
    const document = salonDocumentSchema.parse(documentOf(desk.salon));
    expect(JSON.stringify(document)).not.toMatch(/zuleika|8642|divorce|face\.jpg/i);
    expect(document).toMatchObject({
      clients: [],
      coupons: [],
      stampCards: [],
      nailCharts: [],
      bookings: [{ status: 'completed' }],
    });
    expect(owedBy(desk.salon, clientId)).toBe(0);
    expect(tillFor(desk.salon, TODAY)).toMatchObject({ credit: 0, owed: 0 });
  },
);

test('her balance and deposit are returned today without the bonus, and her debt is written off', () => {
  const { desk, clientId } = salonWithRegular();
  desk.run(deleteClient, { clientId, balance: 'return', method: 'transfer' });
  expect(tillFor(desk.salon, TODAY)).toMatchObject({
    received: -100_000,
    byMethod: { transfer: -100_000 },
  });
  expect(reportFor(desk.salon, TODAY).income).toBe(-15_000);
});

test('a balance that is kept is today’s income, and no money moves', () => {
  const { desk, clientId } = salonWithRegular();
  desk.run(deleteClient, { clientId, balance: 'fee' });
  expect(tillFor(desk.salon, TODAY).received).toBe(0);
  expect(reportFor(desk.salon, TODAY).income).toBe(100_000 - 15_000);
});

test('her portfolio goes with her', () => {
  const { desk, clientId } = salonWithRegular();
  desk.run(deleteClient, { clientId });
  expect(photoNamesIn(desk.salon)).toEqual(new Set());
});

test('photos that are kept belong to nobody, and are still not to be posted', () => {
  const { desk, clientId } = salonWithRegular();
  desk.run(deleteClient, { clientId, keepsPhotos: true });
  expect(desk.rows('portfolio')).toMatchObject([
    { afterUri: 'nails.jpg', caption: '', clientId: undefined, doNotPost: true },
  ]);
});

test('nobody else’s records change, and a second tap does nothing', () => {
  const { desk, clientId } = salonWithRegular();
  const other = desk.addClient();
  const booking = desk.addBooking(other, '2027-03-21T10:00', { note: 'Bring swatches' });
  const coupon = desk.run(createCoupon, { code: 'SPRING', kind: 'percent', value: 5 });
  desk.run(deleteClient, { clientId });

  expect(desk.attempt(deleteClient, { clientId }).refusal).toEqual({ code: 'missing' });
  expect(desk.rows('clients')).toEqual([other]);
  expect(desk.find('bookings', booking.id)).toBe(booking);
  expect(desk.rows('coupons')).toEqual([coupon]);
});
