import { takeDeposit } from '@/rules/ledger/deposit';
import { documentOf } from '@/rules/salon/document';

import { createDiscountScenario, createLedgerFixture } from '../support/ledger';
import { pickDateTime, screen, tap, type } from '../support/renderApp';
import { expectAmountRow, renderFixture } from '../support/renderLedger';

const openCheckout = (fixture, booking = fixture.book(50_000)) =>
  renderFixture(fixture, `/booking/${booking.id}?checkout=1`);

async function openExtras() {
  const app = await openCheckout(createLedgerFixture());
  await tap('Tip, split or pay later');
  return app;
}

test('the booking shows the payment after a checkout with a coupon and a balance', async () => {
  const { fixture, booking } = createDiscountScenario();
  await openCheckout(fixture, booking);
  await tap(/^10% off/, 'checkbox');
  expectAmountRow('To pay now ₩25,000');
  await tap('Take payment');
  expectAmountRow('Paid ₩25,000');
});

test('closing the sheet changes nothing', async () => {
  const { fixture, booking } = createDiscountScenario();
  const { readDocument } = await openCheckout(fixture, booking);
  await tap(/^10% off/, 'checkbox');
  await tap('Change services or price');
  await tap(/^Removal/, 'checkbox');
  await tap('Close');
  await tap('Discard');
  expect(screen.queryByText('Take payment')).toBeNull();
  expect(await readDocument()).toEqual(documentOf(fixture.salon));
});

test('the client’s last method is preselected', async () => {
  const fixture = createLedgerFixture();
  fixture.checkOutBooking(fixture.book(50_000, '2027-02-17'), { method: 'transfer' });
  await openCheckout(fixture);
  expect(screen.getByRole('radio', { name: 'Transfer' })).toBeChecked();
});

test('a fixed coupon above the price shows the amount lost', async () => {
  const fixture = createLedgerFixture();
  fixture.addCoupon('fixed', 10_000);
  await openCheckout(fixture, fixture.book(8_000));
  await tap(/^₩10,000 off/, 'checkbox');
  expect(screen.getByText(/₩2,000 of it is lost/)).toBeOnTheScreen();
});

test('selecting a second coupon replaces the first', async () => {
  const fixture = createLedgerFixture();
  fixture.addCoupon('percent', 10);
  fixture.addCoupon('percent', 20);
  await openCheckout(fixture);
  await tap(/^10% off/, 'checkbox');
  await tap(/^20% off/, 'checkbox');
  expectAmountRow('To pay now ₩40,000');
});

test('coupons after the third are behind Show all', async () => {
  const fixture = createLedgerFixture();
  for (const value of [5, 10, 15, 20, 25]) fixture.addCoupon('percent', value);
  await openCheckout(fixture);
  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  await tap('Show all');
  expect(screen.getAllByRole('checkbox')).toHaveLength(5);
});

test('only the typed part of the balance is deducted', async () => {
  const { fixture, booking } = createDiscountScenario();
  const { readDocument } = await openCheckout(fixture, booking);
  await type('Amount to deduct', '5,000');
  await tap('Take payment');
  expect((await readDocument()).payments).toMatchObject([{ balanceUsed: 5_000, paid: 45_000 }]);
});

test('a deduction above the balance gets a field error', async () => {
  const { fixture, booking } = createDiscountScenario();
  await openCheckout(fixture, booking);
  await type('Amount to deduct', '20001');
  await tap('Take payment');
  expect(screen.getByText('Enter ₩20,000 or less.')).toBeOnTheScreen();
});

test('a deposit above the price shows the excess', async () => {
  const fixture = createLedgerFixture();
  const booking = fixture.book(50_000);
  fixture.run(takeDeposit, { bookingId: booking.id, amount: 60_000, method: 'cash' });
  await openCheckout(fixture, booking);
  expect(screen.getByText(/^₩10,000 of the deposit is left over/)).toBeOnTheScreen();
});

test('a product is added on top of an edited price', async () => {
  const { readDocument } = await openCheckout(createLedgerFixture());
  await tap('Change services or price');
  await type('Price of services', '45000');
  await tap('Add a product');
  await type('Amount', '12000');
  await tap('Take payment');
  expect((await readDocument()).payments).toMatchObject([{ gross: 57_000 }]);
});

test('a split, a debt and a tip are saved as separate amounts', async () => {
  const { readDocument } = await openExtras();
  await type('Part by card', '10000');
  await type('Pay later', '15000');
  await type('Tip', '3000');
  await tap('Tip, Transfer', 'radio');
  await tap('Take payment');
  expect((await readDocument()).receipts).toMatchObject([
    { kind: 'payment', method: 'cash', amount: 25_000 },
    { kind: 'payment', method: 'card', amount: 10_000 },
    { kind: 'tip', method: 'transfer', amount: 3_000 },
  ]);
});

test('the tiles of a split payment show the amount per method, tip included', async () => {
  await openExtras();
  await type('Part by card', '10000');
  await type('Tip', '3000');
  expect(screen.getByRole('radio', { name: /^₩43,000/ })).toHaveTextContent(/Cash$/);
  expect(screen.getByRole('radio', { name: /^₩10,000/ })).toHaveTextContent(/Card$/);
});

test('a tip stays visible when its field is collapsed', async () => {
  await openExtras();
  await type('Tip', '3000');
  await tap('Tip, split or pay later');
  expectAmountRow('Tip ₩3,000');
});

test('selecting a method clears the amount that was split off to it', async () => {
  await openExtras();
  await type('Part by card', '10000');
  await tap('Card', 'radio');
  await tap('Cash', 'radio');
  expect(screen.getByLabelText('Part by card')).toHaveDisplayValue('');
});

test.each([
  ['Part by card', '50001', 'The parts come to more than ₩50,000.'],
  ['Tip', '-5', /^Enter an amount like/],
])('a collapsed %s of %s reopens with its error', async (label, text, expectedError) => {
  const { readDocument } = await openExtras();
  await type(label, text);
  await tap('Tip, split or pay later');
  await tap('Take payment');
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect((await readDocument()).payments).toEqual([]);
});

test('the hidden date of a cleared split part does not block the checkout', async () => {
  await openExtras();
  await type('Part by card', '10000');
  await pickDateTime('Card date', '2027-03-11');
  await type('Part by card', '');
  await tap('Take payment');
  expectAmountRow('Paid ₩50,000');
});

test('a late checkout names the day that its income counts for', async () => {
  const fixture = createLedgerFixture();
  await openCheckout(fixture, fixture.book(50_000, '2027-03-09'));
  expect(screen.getByText(/income for Tue, Mar 9/)).toBeOnTheScreen();
});

describe('a debt from an earlier visit', () => {
  async function openCheckoutWithDebt(day = '2027-03-10') {
    const fixture = createLedgerFixture();
    fixture.checkOutBooking(fixture.book(50_000, '2027-02-17'), { later: 15_000 });
    await openCheckout(fixture, fixture.book(50_000, day));
  }

  test('is shown at checkout without changing the total', async () => {
    await openCheckoutWithDebt();
    expect(screen.getByText('Owes ₩15,000')).toBeOnTheScreen();
    expectAmountRow('To pay now ₩50,000');
  });

  test.each(['2027-03-10', '2027-03-09'])(
    'can be settled after checking out a booking on %s',
    async (day) => {
      await openCheckoutWithDebt(day);
      await tap('Take payment');
      await tap('Settle');
      await tap('Record payment');
      expect(screen.getByText('₩15,000 received')).toBeOnTheScreen();
    },
  );
});
