import { act } from 'expo-router/testing-library';

import { createDiscountScenario, createLedgerFixture } from '../support/ledger';
import { pickDateTime, screen, tap, type } from '../support/renderApp';
import { expectAmountRow, renderFixture } from '../support/renderLedger';

async function openSaleForClient() {
  const app = await renderFixture(createDiscountScenario().fixture, '/sale');
  await type('Amount', '30000');
  await tap(/^Walk-in/);
  await tap(/Minji Kim/);
  return app;
}

test('an empty sale says what to enter', async () => {
  await renderFixture(createLedgerFixture(), '/sale');
  await tap('Take payment');
  expect(screen.getByText('Choose a service or enter a product’s amount.')).toBeOnTheScreen();
});

test('the footer names the balance that the sale deducts', async () => {
  await openSaleForClient();
  expectAmountRow(/^Prepaid balance .₩20,000$/);
});

test('the total does not change while the sale is being stored', async () => {
  const { services } = await openSaleForClient();
  const setMany = jest.spyOn(services.storage, 'setMany').mockReturnValue(new Promise(() => {}));
  await tap('Take payment');
  expect(setMany).toHaveBeenCalled();
  expectAmountRow('To pay now ₩10,000');
});

test('switching to a walk-in drops the client’s coupon, balance and debt', async () => {
  await openSaleForClient();
  await tap(/^10% off/, 'checkbox');
  await tap('Tip, split or pay later');
  await tap('All of it');
  await tap('Sell to a walk-in');
  expectAmountRow('To pay now ₩30,000');
});

test('a backdated sale dates its split part the same', async () => {
  const { readDocument } = await renderFixture(createLedgerFixture(), '/sale');
  await type('Amount', '12000');
  await tap('Tip, split or another day');
  await type('Part by card', '2000');
  await pickDateTime('Received on', '2027-03-08');
  await tap('Take payment');
  const { payments, receipts } = await readDocument();
  expect([...payments, ...receipts].map(({ date }) => date)).toEqual(Array(3).fill('2027-03-08'));
});

test('a form left open overnight saves the sale on the new day', async () => {
  const { services, readDocument } = await renderFixture(createLedgerFixture(), '/sale');
  services.clock.set('2027-03-11T09:00');
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await type('Amount', '12000');
  await tap('Take payment');
  expect((await readDocument()).payments).toMatchObject([{ date: '2027-03-11' }]);
});
