import { refund } from '@/rules/ledger/refund';
import { checkOut } from '@/rules/ledger/sale';

import { createDiscountScenario, createLedgerFixture } from '../support/ledger';
import { pickDateTime, screen, tap, type } from '../support/renderApp';
import { expectAmountRow, renderFixture } from '../support/renderLedger';

function openPayment(terms = {}, refundAmount = 0) {
  const { fixture, input } = createDiscountScenario();
  const paymentId = fixture.run(checkOut, { ...input, ...terms }).id;
  if (refundAmount > 0) fixture.run(refund, { paymentId, amount: refundAmount });
  return renderFixture(fixture, `/payment/${paymentId}`);
}

test('the refund sheet previews where the amount goes', async () => {
  await openPayment();
  await tap('Refund');
  await type('Amount', '30000');
  expectAmountRow('Paid back ₩25,000');
  expectAmountRow('Back to her balance ₩5,000');
});

test('a refund above the income gets a field error', async () => {
  await openPayment();
  await tap('Refund');
  await type('Amount', '45001');
  await tap('Give refund');
  expect(screen.getByText('Enter ₩45,000 or less.')).toBeOnTheScreen();
});

test('an undone payment stays visible as voided, with no actions', async () => {
  await openPayment();
  await tap('Undo this payment');
  await tap('Undo');
  expectAmountRow('Voided ₩25,000');
  expect(screen.queryByRole('button', { name: /Refund|Add tip|Undo/ })).toBeNull();
});

test('undoing a refunded payment links to the refund instead of asking', async () => {
  await openPayment({}, 5_000);
  await tap('Undo this payment');
  expect(screen.getByText(/^Undo the refund of .* first/)).toBeOnTheScreen();
  await tap('Open');
  expect(screen.getByText('Undo this refund')).toBeOnTheScreen();
});

test('the summary separates cancelled debt from what is still unpaid', async () => {
  await openPayment({ later: 20_000 }, 5_000);
  expectAmountRow(/^Debt cancelled .₩5,000$/);
  expectAmountRow(/^Left unpaid .₩15,000$/);
});

test('a partial settlement lowers the debt shown', async () => {
  await openPayment({ later: 20_000 });
  await tap('Settle');
  await type('Amount', '8000');
  await tap('Record payment');
  expect(screen.getByText('Owes ₩12,000')).toBeOnTheScreen();
});

test('a confirmed write-off is listed under the payment', async () => {
  await openPayment({ later: 20_000 });
  await tap('Write off');
  await tap('Write off');
  expect(screen.getByRole('button', { name: /^Written off/ })).toHaveTextContent(/₩20,000/);
});

test('a tip cannot be dated in the future', async () => {
  await openPayment();
  await tap('Add tip');
  await type('Amount', '3000');
  await pickDateTime('Received on', '2027-03-11');
  await tap('Save tip');
  expect(screen.getByText('Choose today or an earlier day.')).toBeOnTheScreen();
});

test('a tip can be removed without its payment', async () => {
  const { readDocument } = await openPayment({ tip: 3_000 });
  await tap(/^Tip/);
  await tap('Undo this entry');
  await tap('Undo');
  expect((await readDocument()).receipts).toMatchObject([{ kind: 'credit' }, { kind: 'payment' }]);
});

test('the method of a receipt can be corrected', async () => {
  const { readDocument } = await openPayment();
  await tap(/^Payment/);
  await tap('Transfer', 'radio');
  await tap('Save');
  expect((await readDocument()).payments).toMatchObject([{ method: 'transfer' }]);
});

test.each(['/payment/unknown', '/wallet/unknown'])('%s shows the not-found screen', async (url) => {
  await renderFixture(createLedgerFixture(), url);
  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});
