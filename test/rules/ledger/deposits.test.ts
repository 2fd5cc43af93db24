import { cancelBooking, markNoShow } from '@/rules/booking/status';
import { freeCreditOf } from '@/rules/ledger/balance';
import { releaseDeposit, takeDeposit } from '@/rules/ledger/deposit';
import { undoBalanceEntry } from '@/rules/ledger/undoBalanceEntry';
import { undoCheckout } from '@/rules/ledger/undoCheckout';
import { visitsOf } from '@/rules/visits';

import { createLedgerFixture } from '../../support/ledger';

/** A booking priced 70,000 with a deposit of `amount`, paid by transfer. */
function createDepositScenario(amount = 20_000) {
  const fixture = createLedgerFixture();
  const booking = fixture.book(70_000);
  const entry = fixture.run(takeDeposit, { bookingId: booking.id, amount, method: 'transfer' });
  return {
    fixture,
    booking,
    entry,
    getHeldAmount: () => fixture.find('bookings', booking.id).deposit,
    getFreeCredit: () => freeCreditOf(fixture.salon, fixture.client.id),
  };
}

test('a deposit is money received and credit, but no income', () => {
  const { fixture } = createDepositScenario();
  expect(fixture.getTill()).toMatchObject({ income: 0, received: 20_000, credit: 20_000 });
});

test('70,000 with 20,000 down is balanceUsed 20,000 and paid 50,000', () => {
  const { fixture, booking } = createDepositScenario();
  expect(fixture.checkOutBooking(booking)).toMatchObject({ balanceUsed: 20_000, paid: 50_000 });
});

test('another checkout cannot spend the deposit', () => {
  const { fixture } = createDepositScenario();
  expect(fixture.completeVisit(50_000, { balance: 20_000 }).balanceUsed).toBe(0);
});

test('undoing the checkout restores the hold', () => {
  const { fixture, booking, getHeldAmount } = createDepositScenario();
  fixture.run(undoCheckout, { paymentId: fixture.checkOutBooking(booking).id });
  expect(getHeldAmount()).toBe(20_000);
});

test('a deposit above the price leaves the excess as credit', () => {
  const { fixture, booking, getFreeCredit } = createDepositScenario(80_000);
  fixture.checkOutBooking(booking);
  expect(getFreeCredit()).toBe(10_000);
});

test('undoing the checkout does not hold excess that has been spent since', () => {
  const { fixture, booking, getHeldAmount } = createDepositScenario(80_000);
  const payment = fixture.checkOutBooking(booking);
  fixture.completeVisit(4_000, { balance: 4_000 });
  fixture.run(undoCheckout, { paymentId: payment.id });
  expect(getHeldAmount()).toBe(76_000);
});

test('a deposit used at checkout cannot be undone', () => {
  const { fixture, booking, entry } = createDepositScenario();
  fixture.checkOutBooking(booking);
  expect(fixture.getRefusal(undoBalanceEntry, { entryId: entry.id }).code).toBe('depositReleased');
});

test('the deposit of an open booking cannot be kept as a fee', () => {
  const { fixture, booking } = createDepositScenario();
  const refusal = fixture.getRefusal(releaseDeposit, { bookingId: booking.id, fate: 'fee' });
  expect(refusal).toEqual({ code: 'stillBooked' });
});

describe.each([
  ['a cancellation', cancelBooking],
  ['a no-show', markNoShow],
])('after %s', (_title, statusRule) => {
  function createReleaseScenario(fate) {
    const scenario = createDepositScenario();
    const bookingId = scenario.booking.id;
    scenario.fixture.run(statusRule, { bookingId });
    return { ...scenario, entry: scenario.fixture.run(releaseDeposit, { bookingId, fate }) };
  }

  test('a returned deposit goes back by its original method', () => {
    const { fixture } = createReleaseScenario('return');
    expect(fixture.getTill()).toMatchObject({ credit: 0, byMethod: { cash: 0, transfer: 0 } });
  });

  test('a deposit left as credit is free to spend', () => {
    expect(createReleaseScenario('credit').getFreeCredit()).toBe(20_000);
  });

  test('a deposit kept as a fee is income in category other', () => {
    const { fixture } = createReleaseScenario('fee');
    expect(fixture.getReport().incomeByCategory.other).toBe(20_000);
    expect(fixture.getBalance()).toBe(0);
  });

  test('a fee is no visit and earns no stamp', () => {
    const { fixture } = createReleaseScenario('fee');
    expect(visitsOf(fixture.salon, fixture.client.id)).toEqual([]);
    expect(fixture.getStampCount()).toBe(0);
  });

  test.each(['return', 'credit', 'fee'])('undoing the %s restores the hold', (fate) => {
    const { fixture, entry, getHeldAmount } = createReleaseScenario(fate);
    fixture.run(undoBalanceEntry, { entryId: entry.id });
    expect(getHeldAmount()).toBe(20_000);
    expect(fixture.getTill()).toMatchObject({ income: 0, received: 20_000, credit: 20_000 });
  });
});
