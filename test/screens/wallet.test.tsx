import { cancelBooking } from '@/rules/booking/status';
import { takeDeposit } from '@/rules/ledger/deposit';

import { createLedgerFixture } from '../support/ledger';
import { screen, tap, type } from '../support/renderApp';
import { expectAmountRow, renderFixture } from '../support/renderLedger';

const openWallet = (fixture) => renderFixture(fixture, `/wallet/${fixture.client.id}`);

async function openPartlySpentTopUp() {
  const fixture = createLedgerFixture();
  fixture.addTopUp(300_000, { bonus: 30_000 });
  fixture.completeVisit(100_000, { balance: 100_000 });
  await openWallet(fixture);
  await tap(/^Top-up/);
}

describe('balance', () => {
  test('a new top-up can be undone from the snackbar', async () => {
    await openWallet(createLedgerFixture());
    await tap('Top up balance');
    await type('Amount paid', '100000');
    await tap('Add to balance');
    expectAmountRow('Prepaid balance ₩100,000');
    await tap('Undo');
    expectAmountRow('Prepaid balance ₩0');
  });

  test('a return defaults to the unspent money and cancels the bonus', async () => {
    await openPartlySpentTopUp();
    await tap('Return what is left');
    expectAmountRow('Bonus that lapses ₩30,000');
    await tap('Return money');
    expect(screen.getByText('₩200,000 returned')).toBeOnTheScreen();
  });

  test('undoing a partly spent top-up says what to undo first', async () => {
    await openPartlySpentTopUp();
    await tap('Undo this entry');
    expect(screen.getByText(/^Some of this credit has been used/)).toBeOnTheScreen();
  });

  test('the client’s page asks about a cancelled booking’s deposit until it is decided', async () => {
    const fixture = createLedgerFixture();
    const bookingId = fixture.book(70_000).id;
    fixture.run(takeDeposit, { bookingId, amount: 20_000, method: 'cash' });
    fixture.run(cancelBooking, { bookingId });
    await renderFixture(fixture, `/client/${fixture.client.id}`);
    await tap('Decide now');
    await tap(/^Leave it as credit/, 'radio');
    await tap('Leave it as credit');
    expect(screen.queryByText(/held/)).toBeNull();
    expectAmountRow('Prepaid balance ₩20,000');
  });
});

describe('coupons and stamps', () => {
  test('a percent above 100 gets a field error', async () => {
    await renderFixture(createLedgerFixture(), '/coupons');
    await tap('New coupon');
    await type('Percent off', '101');
    await tap('Create coupon');
    expect(screen.getByText('Enter a whole number from 1 to 100.')).toBeOnTheScreen();
  });

  test('a coupon created on a client’s page belongs to that client', async () => {
    const fixture = createLedgerFixture();
    const { readDocument } = await renderFixture(fixture, `/client/${fixture.client.id}`);
    await tap('Give her a coupon');
    await type('Percent off', '15');
    await tap('Create coupon');
    expect((await readDocument()).coupons).toMatchObject([{ clientId: fixture.client.id }]);
  });

  test('an unused coupon is deleted after confirmation', async () => {
    const fixture = createLedgerFixture();
    fixture.addCoupon('percent', 10, { code: 'SPRING' });
    await renderFixture(fixture, '/coupons');
    await tap('Delete coupon SPRING');
    await tap('Delete');
    expect(screen.getByText('No active coupons')).toBeOnTheScreen();
  });

  test('lowering the stamp target explains the effect on fuller cards', async () => {
    await renderFixture(createLedgerFixture(), '/stamp-rule');
    await type('Stamps to fill a card', '5');
    expect(screen.getByText(/already has 5 stamps or more gets one coupon/)).toBeOnTheScreen();
  });
});
