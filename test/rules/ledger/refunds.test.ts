import { deleteClient } from '@/rules/client/deleteClient';
import { refund, writeOff } from '@/rules/ledger/refund';
import { checkOut } from '@/rules/ledger/sale';
import { undoCheckout } from '@/rules/ledger/undoCheckout';

import {
  createDayRange,
  createDiscountScenario,
  createLedgerFixture,
  createLine,
} from '../../support/ledger';

test('a refund is negative income on its own day', () => {
  const fixture = createLedgerFixture({ currency: 'USD', now: '2027-03-30T12:00' });
  const payment = fixture.completeVisit(6500);
  fixture.now = '2027-04-02T12:00';
  fixture.run(refund, { paymentId: payment.id, amount: 2000 });
  expect(fixture.getReport({ from: '2027-03-01', to: '2027-03-31' }).income).toBe(6500);
  expect(fixture.getReport({ from: '2027-04-01', to: '2027-04-30' }).income).toBe(-2000);
});

test('30,000 of acceptance check 6 is 25,000 paid back and 5,000 to the balance', () => {
  const { fixture, input } = createDiscountScenario();
  fixture.run(refund, { paymentId: fixture.run(checkOut, input).id, amount: 30_000 });
  expect(fixture.rows('receipts').at(-1)).toMatchObject({ method: 'card', amount: -25_000 });
  expect(fixture.getBalance()).toBe(5_000);
});

test('a refund cancels the debt before it returns money', () => {
  const fixture = createLedgerFixture({ currency: 'USD' });
  const payment = fixture.completeVisit(6000, { later: 4000 });
  fixture.run(refund, { paymentId: payment.id, amount: 4500 });
  expect(fixture.getTill()).toMatchObject({ income: 1500, received: 1500, owed: 0 });
});

test('a full refund leaves the tip, the stamp and the used coupon', () => {
  const { fixture, coupon, input } = createDiscountScenario();
  const payment = fixture.run(checkOut, { ...input, tip: 3_000 });
  fixture.run(refund, { paymentId: payment.id, amount: 45_000 });
  expect(fixture.getTill()).toMatchObject({ income: 0, tips: 3_000 });
  expect(fixture.getStampCount()).toBe(1);
  expect(fixture.find('coupons', coupon.id).usedAt).toBe(fixture.now);
});

test('refunds are capped in total at the payment’s income', () => {
  const { fixture, input } = createDiscountScenario();
  const paymentId = fixture.run(checkOut, input).id;
  fixture.run(refund, { paymentId, amount: 30_000 });
  const refusal = fixture.getRefusal(refund, { paymentId, amount: 15_001 });
  expect(refusal).toEqual({ code: 'tooMuch', limit: 15_000 });
});

test('a voided payment cannot be refunded', () => {
  const fixture = createLedgerFixture();
  const paymentId = fixture.completeVisit(50_000).id;
  fixture.run(undoCheckout, { paymentId });
  const refusal = fixture.getRefusal(refund, { paymentId, amount: 1 });
  expect(refusal).toEqual({ code: 'tooMuch', limit: 0 });
});

test('a refund is shared among the payment’s categories', () => {
  const fixture = createLedgerFixture();
  const services = [createLine('gel', 60_000), createLine('art', 20_000)];
  fixture.run(refund, { paymentId: fixture.completeVisit(0, { services }).id, amount: 8_000 });
  expect(fixture.getReport().incomeByCategory).toMatchObject({ gel: 54_000, art: 18_000 });
});

test('partial refunds that add up to the income leave no rounding residue in any category', () => {
  const fixture = createLedgerFixture();
  const services = [createLine('gel', 1), createLine('art', 1), createLine('care', 1)];
  const paymentId = fixture.completeVisit(0, { services }).id;
  for (const amount of [1, 1, 1]) fixture.run(refund, { paymentId, amount });
  expect(fixture.getReport().incomeByCategory).toMatchObject({ gel: 0, art: 0, care: 0 });
});

test('a deleted client is refunded entirely in money', () => {
  const { fixture, input } = createDiscountScenario();
  const paymentId = fixture.run(checkOut, input).id;
  fixture.run(deleteClient, { clientId: fixture.client.id });
  fixture.run(refund, { paymentId, amount: 45_000 });
  expect(fixture.getTill()).toMatchObject({ income: 0, received: 0, credit: 0 });
});

test('a write-off lowers the income of its own day and moves no money', () => {
  const fixture = createLedgerFixture({ currency: 'USD' });
  fixture.completeVisit(6000, { later: 4000 });
  fixture.now = '2027-04-02T12:00';
  fixture.run(writeOff, { clientId: fixture.client.id });
  const till = fixture.getTill(createDayRange('2027-04-02'));
  expect(till).toMatchObject({ income: -4000, received: 0, owed: 0 });
});
