import { deleteClient } from '@/rules/client/deleteClient';
import { importClients } from '@/rules/import/importClients';
import { undoImport } from '@/rules/import/latestImport';
import { settleDebt } from '@/rules/ledger/debts';
import { addTip, undoReceipts } from '@/rules/ledger/receipts';
import { refund } from '@/rules/ledger/refund';
import { checkOut, quickSale } from '@/rules/ledger/sale';
import { undoBalanceEntry } from '@/rules/ledger/undoBalanceEntry';
import { undoCheckout } from '@/rules/ledger/undoCheckout';

import { createDiscountScenario, createLedgerFixture, createLine } from '../../support/ledger';
import { createSalon } from '../../support/salon';

const getUndoRefusal = (fixture, payment) =>
  fixture.getRefusal(undoCheckout, { paymentId: payment.id });

describe('undoing a checkout', () => {
  test('reverses all of acceptance check 6', () => {
    const { fixture, coupon, booking, input } = createDiscountScenario();
    const payment = fixture.run(checkOut, input);
    expect(fixture.getTill()).toMatchObject({ income: 45_000, received: 45_000 });

    fixture.run(undoCheckout, { paymentId: payment.id });
    expect(fixture.getTill()).toMatchObject({ income: 0, received: 20_000 });
    expect(fixture.getBalance()).toBe(20_000);
    expect(fixture.find('coupons', coupon.id).usedAt).toBeUndefined();
    expect(fixture.getStampCount()).toBe(0);
    expect(fixture.find('bookings', booking.id).status).toBe('booked');
  });

  test('reverses acceptance check 7: nine stamps and no reward', () => {
    const fixture = createLedgerFixture();
    fixture.addStampCard(9);
    fixture.run(undoCheckout, { paymentId: fixture.completeVisit(50_000).id });
    expect(fixture.rows('stampCards')).toMatchObject([{ stamps: 9, rewardsEarned: 0 }]);
    expect(fixture.rows('coupons')).toEqual([]);
  });

  test('keeps the payment as voided', () => {
    const fixture = createLedgerFixture();
    const payment = fixture.completeVisit(50_000);
    fixture.run(undoCheckout, { paymentId: payment.id });
    expect(fixture.rows('payments')).toEqual([{ ...payment, voidedAt: fixture.now }]);
  });

  test('restores the services and price that were booked', () => {
    const fixture = createLedgerFixture();
    const booking = fixture.book(50_000);
    const payment = fixture.checkOutBooking(booking, { services: [createLine('art', 70_000)] });
    fixture.run(undoCheckout, { paymentId: payment.id });
    expect(fixture.find('bookings', booking.id)).toEqual(booking);
  });

  test('removes a tip that was added afterwards', () => {
    const fixture = createLedgerFixture();
    const paymentId = fixture.completeVisit(50_000).id;
    fixture.run(addTip, { paymentId, amount: 5_000, method: 'cash' });
    fixture.run(undoCheckout, { paymentId });
    expect(fixture.getTill()).toMatchObject({ received: 0, tips: 0 });
  });

  test('passes its unspent reward to the client’s next payment', () => {
    const fixture = createLedgerFixture();
    fixture.addStampCard(9);
    const [tenth, eleventh] = [fixture.completeVisit(50_000), fixture.completeVisit(50_000)];
    fixture.run(undoCheckout, { paymentId: tenth.id });
    const [reward] = fixture.rows('coupons');
    expect(fixture.find('payments', eleventh.id).stamp.rewardCouponId).toBe(reward.id);
    expect(fixture.getStampCount()).toBe(0);
  });

  test('is allowed for a deleted client when no balance or debt is involved', () => {
    const fixture = createLedgerFixture();
    const booking = fixture.book(50_000, '2027-03-09');
    fixture.run(deleteClient, { clientId: fixture.client.id });
    fixture.run(undoCheckout, { paymentId: fixture.checkOutBooking(booking).id });
    expect(fixture.getTill()).toMatchObject({ income: 0, received: 0 });
  });
});

describe('undoing a checkout is refused', () => {
  test('after a refund, which it names', () => {
    const fixture = createLedgerFixture();
    const payment = fixture.completeVisit(50_000);
    const undoFirst = fixture.run(refund, { paymentId: payment.id, amount: 10_000 });
    expect(getUndoRefusal(fixture, payment)).toEqual({ code: 'refunded', undoFirst });
  });

  test('after a settlement, whose date it names', () => {
    const fixture = createLedgerFixture();
    const payment = fixture.completeVisit(50_000, { later: 50_000 });
    fixture.now = '2027-03-12T10:00';
    fixture.run(settleDebt, { clientId: fixture.client.id, amount: 1_000, method: 'cash' });
    expect(getUndoRefusal(fixture, payment)).toEqual({ code: 'settled', date: '2027-03-12' });
  });

  test('when its stamp went into a later reward', () => {
    const fixture = createLedgerFixture();
    fixture.addStampCard(8);
    const [ninth, tenth] = [fixture.completeVisit(50_000), fixture.completeVisit(50_000)];
    expect(getUndoRefusal(fixture, ninth)).toEqual({ code: 'rewardEarned', undoFirst: tenth });
  });

  test('when its own reward has been spent', () => {
    const fixture = createLedgerFixture();
    fixture.addStampCard(9);
    const payment = fixture.completeVisit(50_000);
    const undoFirst = fixture.completeVisit(50_000, { couponId: payment.stamp.rewardCouponId });
    expect(getUndoRefusal(fixture, payment)).toEqual({ code: 'rewardSpent', undoFirst });
  });

  test('when it would restore the balance of a deleted client', () => {
    const { fixture, input } = createDiscountScenario();
    const payment = fixture.run(checkOut, input);
    fixture.run(deleteClient, { clientId: fixture.client.id });
    expect(getUndoRefusal(fixture, payment)).toEqual({ code: 'clientDeleted' });
  });
});

describe('undoing other entries', () => {
  test('an undone refund restores every total', () => {
    const { fixture, input } = createDiscountScenario();
    const paymentId = fixture.run(checkOut, input).id;
    const expectedTill = fixture.getTill();
    fixture.run(undoCheckout, { paymentId: fixture.run(refund, { paymentId, amount: 30_000 }).id });
    expect(fixture.getTill()).toEqual(expectedTill);
  });

  test('a refund to the balance cannot be undone once that credit is spent', () => {
    const { fixture, input } = createDiscountScenario();
    const paymentId = fixture.run(checkOut, input).id;
    const refundPayment = fixture.run(refund, { paymentId, amount: 30_000 });
    fixture.completeVisit(50_000, { balance: 1_000 });
    expect(getUndoRefusal(fixture, refundPayment)).toEqual({ code: 'creditSpent' });
  });

  test('a settlement cannot be undone once its money has been refunded', () => {
    const fixture = createLedgerFixture();
    const { id: paymentId, clientId } = fixture.completeVisit(50_000, { later: 50_000 });
    const [receipt] = fixture.run(settleDebt, { clientId, amount: 50_000, method: 'cash' });
    fixture.run(refund, { paymentId, amount: 10_000 });
    expect(fixture.getRefusal(undoReceipts, { receiptIds: [receipt.id] }).code).toBe('refunded');
  });

  test('an unspent top-up is removed with its receipt', () => {
    const fixture = createLedgerFixture();
    fixture.run(undoBalanceEntry, { entryId: fixture.addTopUp(100_000, { bonus: 10_000 }).id });
    expect(fixture.getBalance()).toBe(0);
    expect(fixture.getTill()).toMatchObject({ received: 0, credit: 0 });
  });

  test('a partly spent top-up cannot be undone', () => {
    const fixture = createLedgerFixture();
    const entryId = fixture.addTopUp(100_000).id;
    fixture.completeVisit(50_000, { balance: 1 });
    expect(fixture.getRefusal(undoBalanceEntry, { entryId })).toEqual({ code: 'creditSpent' });
  });

  test('an import cannot be undone once its opening balance is spent', () => {
    const fixture = createSalon();
    fixture.run(importClients, { clients: [{ details: { name: 'Sora Han' }, balance: 30_000 }] });
    const [{ id: clientId, importNumber }] = fixture.rows('clients');
    const services = [createLine('other', 5_000)];
    fixture.run(quickSale, { clientId, services, balance: 5_000, method: 'cash' });
    expect(fixture.attempt(undoImport, { importNumber }).refusal.code).toBe('payment');
  });
});
