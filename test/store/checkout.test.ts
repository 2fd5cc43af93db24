import { settleDebt } from '@/rules/ledger/debts';
import { takeDeposit } from '@/rules/ledger/deposit';
import { addTip } from '@/rules/ledger/receipts';
import { refund } from '@/rules/ledger/refund';
import { checkOut, quickSale } from '@/rules/ledger/sale';
import { returnCredit, topUp } from '@/rules/ledger/topUp';
import { undoCheckout } from '@/rules/ledger/undoCheckout';
import { createCoupon } from '@/rules/loyalty/coupons';
import { documentOf } from '@/rules/salon/document';
import { perform } from '@/store/salonThunks';

import { createDiscountScenario, createLedgerFixture, createLine } from '../support/ledger';
import { createTestServices, launchStore } from '../support/services';

async function launchWithSalon(salon) {
  const services = createTestServices();
  const store = await launchStore(services, salon);
  return {
    storage: services.storage,
    performRule: (rule, input) => store.dispatch(perform(rule, input)),
    reloadDocument: async () => documentOf((await launchStore(services)).getState().salon),
  };
}

test('acceptance check 6: the checkout survives a restart', async () => {
  const { fixture, input } = createDiscountScenario();
  const { performRule, reloadDocument } = await launchWithSalon(fixture.salon);
  await performRule(checkOut, input);
  expect(await reloadDocument()).toMatchObject({
    payments: [{ discount: 5_000, balanceUsed: 20_000, paid: 25_000 }],
    coupons: [{ usedAt: fixture.now }],
    clients: [{ balance: 0 }],
    bookings: [{ status: 'completed' }],
  });
});

test('acceptance check 7: the reset card and its reward survive a restart', async () => {
  const fixture = createLedgerFixture();
  fixture.addStampCard(9);
  const booking = fixture.book(50_000);
  const { performRule, reloadDocument } = await launchWithSalon(fixture.salon);
  await performRule(checkOut, { bookingId: booking.id, method: 'cash' });
  expect(await reloadDocument()).toMatchObject({
    stampCards: [{ stamps: 0, rewardsEarned: 1 }],
    coupons: [{ isReward: true }],
  });
});

test('a checkout is stored in a single write', async () => {
  const { fixture, input } = createDiscountScenario();
  const { performRule, storage } = await launchWithSalon(fixture.salon);
  const setMany = jest.spyOn(storage, 'setMany');
  await performRule(checkOut, input);
  expect(setMany).toHaveBeenCalledTimes(1);
});

test('a refused checkout stores nothing', async () => {
  const { fixture, input } = createDiscountScenario();
  const { performRule, reloadDocument } = await launchWithSalon(fixture.salon);
  await performRule(checkOut, { ...input, later: 25_001 });
  expect(await reloadDocument()).toEqual(documentOf(fixture.salon));
});

test('two taps pay once', async () => {
  const { fixture, input } = createDiscountScenario();
  const { performRule, reloadDocument } = await launchWithSalon(fixture.salon);
  await Promise.all([performRule(checkOut, input), performRule(checkOut, input)]);
  expect(await reloadDocument()).toMatchObject({
    payments: [{ paid: 25_000 }],
    stampCards: [{ stamps: 1 }],
  });
});

describe('the second of two identical submissions is refused', () => {
  const fixture = createLedgerFixture();
  const clientId = fixture.client.id;
  const paymentId = fixture.completeVisit(50_000, { later: 20_000 }).id;
  const entryId = fixture.addTopUp(20_000).id;
  const bookingId = fixture.book(50_000, '2027-03-11').id;
  const entry = { id: 'form-1', amount: 1_000, method: 'cash' };

  test.each([
    ['quickSale', quickSale, { ...entry, services: [createLine('other', 1_000)] }],
    ['topUp', topUp, { ...entry, clientId }],
    ['returnCredit', returnCredit, { ...entry, entryId }],
    ['takeDeposit', takeDeposit, { ...entry, bookingId }],
    ['addTip', addTip, { ...entry, paymentId }],
    ['refund', refund, { ...entry, paymentId }],
    ['settleDebt', settleDebt, { ...entry, clientId }],
    ['createCoupon', createCoupon, { id: entry.id, kind: 'fixed', value: 1_000 }],
    ['undoCheckout', undoCheckout, { paymentId }],
  ])('%s', async (_name, rule, input) => {
    const { performRule } = await launchWithSalon(fixture.salon);
    const outcomes = await Promise.all([performRule(rule, input), performRule(rule, input)]);
    expect(outcomes).toMatchObject([{ ok: true }, { refusal: { code: 'alreadyDone' } }]);
  });
});
