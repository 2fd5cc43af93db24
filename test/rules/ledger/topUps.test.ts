import { creditLeftOf } from '@/rules/ledger/balance';
import { takeDeposit } from '@/rules/ledger/deposit';
import { correctTopUp, returnCredit, suggestedReturn, topUp } from '@/rules/ledger/topUp';
import { undoBalanceEntry } from '@/rules/ledger/undoBalanceEntry';

import { createLedgerFixture } from '../../support/ledger';

/** The client pays 300,000 for 330,000 of credit and spends `spentAmount` of it. */
function createBonusScenario(spentAmount) {
  const fixture = createLedgerFixture();
  const entry = fixture.addTopUp(300_000, { bonus: 30_000 });
  fixture.completeVisit(spentAmount, { balance: spentAmount });
  return { fixture, entry, input: { entryId: entry.id, method: 'cash' } };
}

test('a top-up with a bonus is income 0, received 300,000 and balance 330,000', () => {
  const fixture = createLedgerFixture();
  fixture.addTopUp(300_000, { bonus: 30_000 });
  expect(fixture.getTill()).toMatchObject({ income: 0, received: 300_000 });
  expect(fixture.getBalance()).toBe(330_000);
});

test.each([{ amount: 0 }, { amount: -1 }, { amount: 1, bonus: -1 }])('%j is refused', (amounts) => {
  const fixture = createLedgerFixture();
  const input = { clientId: fixture.client.id, method: 'cash', ...amounts };
  expect(fixture.getRefusal(topUp, input)).toEqual({ code: 'badAmount' });
});

test('the oldest top-up is spent first', () => {
  const fixture = createLedgerFixture();
  const entries = [fixture.addTopUp(30_000), fixture.addTopUp(100_000)];
  fixture.completeVisit(50_000, { balance: 50_000 });
  expect(entries.map((entry) => creditLeftOf(fixture.salon, entry).credit)).toEqual([0, 80_000]);
});

test('the excess deposit of a late checkout is not mistaken for a spent top-up’s bonus', () => {
  const fixture = createLedgerFixture();
  const booking = fixture.book(70_000);
  fixture.run(takeDeposit, { bookingId: booking.id, amount: 80_000, method: 'cash' });
  fixture.now = '2027-03-11T09:00';
  const spentEntry = fixture.addTopUp(50_000, { bonus: 5_000 });
  fixture.completeVisit(55_000, { balance: 55_000 });

  fixture.checkOutBooking(booking);
  expect(creditLeftOf(fixture.salon, spentEntry)).toEqual({ credit: 0, bonus: 0 });
});

describe('returning a top-up', () => {
  test.each([
    [100_000, 200_000],
    [300_000, 0],
    [310_000, 0],
  ])('after %i is spent suggests %i', (spentAmount, expected) => {
    const { fixture, entry } = createBonusScenario(spentAmount);
    expect(suggestedReturn(creditLeftOf(fixture.salon, entry))).toBe(expected);
  });

  test('cancels the bonus', () => {
    const { fixture, input } = createBonusScenario(100_000);
    fixture.run(returnCredit, { ...input, amount: 200_000 });
    expect(fixture.getBalance()).toBe(0);
    expect(fixture.getTill()).toMatchObject({ income: 100_000, received: 100_000 });
  });

  test('in part leaves the paid remainder as credit', () => {
    const { fixture, input } = createBonusScenario(100_000);
    fixture.run(returnCredit, { ...input, amount: 150_000 });
    expect(fixture.getBalance()).toBe(50_000);
  });

  test('is refused above the unspent credit', () => {
    const { fixture, input } = createBonusScenario(100_000);
    const refusal = fixture.getRefusal(returnCredit, { ...input, amount: 230_001 });
    expect(refusal).toEqual({ code: 'tooMuch', limit: 230_000 });
  });

  test('can be undone, which restores the bonus', () => {
    const { fixture, entry, input } = createBonusScenario(100_000);
    const returnEntry = fixture.run(returnCredit, { ...input, amount: 200_000 });
    fixture.run(undoBalanceEntry, { entryId: returnEntry.id });
    expect(creditLeftOf(fixture.salon, entry)).toEqual({ credit: 230_000, bonus: 30_000 });
  });
});

describe('correcting a top-up', () => {
  test('changes the balance and the receipt on the original day', () => {
    const { fixture, input } = createBonusScenario(100_000);
    fixture.now = '2027-04-01T09:00';
    fixture.run(correctTopUp, { ...input, amount: 200_000, method: 'card' });
    expect(fixture.getBalance()).toBe(100_000);
    const expectedReceipt = { date: '2027-03-10', amount: 200_000, method: 'card' };
    expect(fixture.rows('receipts')).toMatchObject([expectedReceipt]);
  });

  test('is refused below the amount already spent', () => {
    const { fixture, input } = createBonusScenario(100_000);
    const refusal = fixture.getRefusal(correctTopUp, { ...input, amount: 99_999 });
    expect(refusal).toEqual({ code: 'belowSpent', limit: 100_000 });
  });
});
