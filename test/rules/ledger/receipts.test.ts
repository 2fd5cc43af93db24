import { debtorsIn, debtsOf, settleDebt } from '@/rules/ledger/debts';
import { addTip, correctReceipt, undoReceipts } from '@/rules/ledger/receipts';

import { createDayRange, createLedgerFixture } from '../../support/ledger';

const createDollarFixture = () => createLedgerFixture({ currency: 'USD' });

describe('tips', () => {
  test('65.00 with a 10% coupon and a 12.00 tip is income 58.50 and received 70.50', () => {
    const fixture = createDollarFixture();
    fixture.completeVisit(6500, { couponId: fixture.addCoupon('percent', 10).id, tip: 1200 });
    expect(fixture.getTill()).toMatchObject({ income: 5850, tips: 1200, received: 7050 });
  });

  test('a tip can have its own method', () => {
    const fixture = createDollarFixture();
    fixture.completeVisit(6500, { method: 'card', tip: 1200, tipMethod: 'cash' });
    expect(fixture.getTill().byMethod).toEqual({ cash: 1200, card: 6500, transfer: 0 });
  });

  test('a tip added afterwards counts on its own day', () => {
    const fixture = createDollarFixture();
    const paymentId = fixture.completeVisit(6500).id;
    fixture.now = '2027-03-11T09:00';
    fixture.run(addTip, { paymentId, amount: 1200, method: 'transfer' });
    const till = fixture.getTill(createDayRange('2027-03-11'));
    expect(till).toMatchObject({ income: 0, tips: 1200, received: 1200 });
  });
});

describe('split payments', () => {
  test('the selected method takes what the other parts leave', () => {
    const fixture = createDollarFixture();
    fixture.completeVisit(6000, { method: 'cash', split: [{ method: 'card', amount: 4500 }] });
    expect(fixture.getTill().byMethod).toEqual({ cash: 1500, card: 4500, transfer: 0 });
  });

  test('the payment’s method is that of the largest part', () => {
    const terms = { method: 'cash', split: [{ method: 'card', amount: 4500 }] };
    expect(createDollarFixture().completeVisit(6000, terms).method).toBe('card');
  });

  test('each part counts on its own day', () => {
    const fixture = createDollarFixture();
    const split = [{ method: 'transfer', amount: 4500, date: '2027-03-10' }];
    fixture.checkOutBooking(fixture.book(6000, '2027-03-09'), { split });
    expect(fixture.getTill(createDayRange('2027-03-09')).received).toBe(1500);
    expect(fixture.getTill(createDayRange('2027-03-10')).received).toBe(4500);
  });
});

describe('paying later', () => {
  function createDebtScenario() {
    const fixture = createDollarFixture();
    fixture.completeVisit(6000, { later: 4000 });
    return { fixture, settlement: { clientId: fixture.client.id, amount: 4000, method: 'card' } };
  }

  test('60.00 as 20.00 cash and 40.00 owed is income 60.00 and received 20.00', () => {
    const { fixture } = createDebtScenario();
    expect(fixture.getTill()).toMatchObject({ income: 6000, received: 2000, owed: 4000 });
  });

  test('the client is listed as a debtor', () => {
    const { fixture } = createDebtScenario();
    const expected = { clientId: fixture.client.id, amount: 4000, since: '2027-03-10' };
    expect(debtorsIn(fixture.salon)).toEqual([expected]);
  });

  test('settling adds 40.00 received on its own day and no income', () => {
    const { fixture, settlement } = createDebtScenario();
    fixture.now = '2027-03-15T12:00';
    fixture.run(settleDebt, settlement);
    const till = fixture.getTill(createDayRange('2027-03-15'));
    expect(till).toMatchObject({ income: 0, received: 4000, owed: 0 });
  });

  test('a settlement pays the oldest debt first', () => {
    const { fixture, settlement } = createDebtScenario();
    const newerPayment = fixture.completeVisit(3000, { later: 3000 });
    fixture.run(settleDebt, { ...settlement, amount: 5000 });
    expect(debtsOf(fixture.salon, settlement)).toEqual([{ payment: newerPayment, amount: 2000 }]);
  });

  test('a settlement above the debt is refused', () => {
    const { fixture, settlement } = createDebtScenario();
    const refusal = fixture.getRefusal(settleDebt, { ...settlement, amount: 4001 });
    expect(refusal).toEqual({ code: 'tooMuch', limit: 4000 });
  });

  test('undoing a settlement restores the debt', () => {
    const { fixture, settlement } = createDebtScenario();
    const [receipt] = fixture.run(settleDebt, settlement);
    fixture.run(undoReceipts, { receiptIds: [receipt.id] });
    expect(fixture.getTill()).toMatchObject({ received: 2000, owed: 4000 });
  });
});

describe('correcting a receipt', () => {
  function createCorrectedFixture() {
    const fixture = createDollarFixture();
    fixture.completeVisit(6000);
    fixture.now = '2027-04-01T12:00';
    const [receipt] = fixture.rows('receipts');
    fixture.run(correctReceipt, { receiptId: receipt.id, method: 'card', date: '2027-04-01' });
    return fixture;
  }

  test('moves the money received but not the income', () => {
    const till = createCorrectedFixture().getTill(createDayRange('2027-04-01'));
    expect(till).toMatchObject({ income: 0, byMethod: { card: 6000 } });
  });

  test('updates the payment’s method', () => {
    expect(createCorrectedFixture().rows('payments')).toMatchObject([{ method: 'card' }]);
  });
});
