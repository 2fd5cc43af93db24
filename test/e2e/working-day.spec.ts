import { checkOut } from '@/rules/ledger/sale';
import { createCoupon } from '@/rules/loyalty/coupons';
import { sumBy } from '@/utils/sum';

import { createSalon } from '../support/salon';
import { expect, test } from './support/app';
import { getAmountRow, getRow, submitSheet } from './support/ledger';

/** Each event's effect on the day's figures, in dollars. An undone sale has no row. */
const EXPECTED_ENTRIES = [
  { event: 'Eve’s deposit', transfer: 20, credit: 20 },
  { event: 'Ana’s gel', income: 45, cash: 45 },
  { event: 'Ana’s tip, added afterwards', transfer: 5, tips: 5 },
  { event: 'Ana’s deposit for the next visit', cash: 10, credit: 10 },
  { event: 'Bea’s art, 65.00 less 10%, and tip', income: 58.5, card: 70.5, tips: 12 },
  { event: 'Bea’s partial refund', income: -20, card: -20 },
  { event: 'Cora’s top-up, with a 30.00 bonus', transfer: 300, credit: 330 },
  { event: 'Cora’s extension, from the balance', income: 85, credit: -85 },
  { event: 'Cora’s unspent 215.00 returned', transfer: -215, credit: -245 },
  { event: 'Dana’s deposit', cash: 5, credit: 5 },
  { event: 'Dana’s pedicure', income: 55, cash: 15, card: 10, owed: 25, credit: -5 },
  { event: 'Dana’s partial settlement', transfer: 18, owed: -18 },
  { event: 'Cuticle oil for a walk-in', income: 12.5, cash: 12.5 },
  { event: 'Eve’s deposit kept as a fee', income: 20, credit: -20 },
];

function formatExpectedTotal(...columns) {
  const total = sumBy(columns, (column) => sumBy(EXPECTED_ENTRIES, (entry) => entry[column] ?? 0));
  return `US$${total.toFixed(2)}`;
}

function createMorningSalon() {
  const fixture = createSalon({ currency: 'USD' });
  const addBookedClient = (name, start, stockKey) => {
    const client = fixture.addClient({ name, phone: '555-0100' });
    fixture.addBooking(client, start, { services: [fixture.service(stockKey)] });
    return client;
  };
  const ana = addBookedClient('Ana Lima', '2027-03-10T09:00', 'basicGel');
  const bea = addBookedClient('Bea Cruz', '2027-03-10T10:00', 'gelArt');
  addBookedClient('Cora Park', '2027-03-10T13:00', 'extension');
  addBookedClient('Dana Tran', '2027-03-10T15:00', 'pedicure');
  addBookedClient('Eve Sato', '2027-03-10T17:00', 'basicGel');
  addBookedClient('Fay Wong', '2027-03-11T11:00', 'basicGel');

  const previousVisit = fixture.addBooking(ana, '2027-02-17T09:00');
  fixture.run(checkOut, { bookingId: previousVisit.id, method: 'card' });
  fixture.run(createCoupon, { clientId: bea.id, kind: 'percent', value: 10 });
  return fixture.salon;
}

test('a working day ends with the income and till of the expected table', async ({ app, page }) => {
  const submit = (buttonName) => submitSheet(app, page, buttonName);
  const expectAmount = (name) => expect(getAmountRow(page, name)).toBeVisible();

  async function openBooking(clientName) {
    await page.goto('/calendar');
    await getRow(page, clientName).click();
  }

  async function submitAmount(amount, method, buttonName) {
    await app.field('Amount').fill(amount);
    await app.tap(method, 'radio');
    await submit(buttonName);
  }

  async function takeDeposit(amount, method) {
    await app.tap('Take a deposit');
    await submitAmount(amount, method, 'Save deposit');
  }

  await test.step('time off removes the lunch slot', async () => {
    await app.open({ salon: createMorningSalon(), url: '/calendar' });
    const lunchSlot = page.getByRole('button', { name: /^(Book )?12:00( – 13:00)?$/ });
    await expect(lunchSlot).toBeVisible();
    await getRow(page, /^Time off/).click();
    await app.tap('Add time off');
    await app.field('From').fill('12:00');
    await app.field('Until').fill('12:45');
    await submit('Save');
    await app.tap('Back');
    await expect(getRow(page, 'Cora Park')).toBeVisible();
    await expect(lunchSlot).toBeHidden();
  });

  await test.step('Eve pays a deposit', async () => {
    await openBooking('Eve Sato');
    await takeDeposit('20', 'Transfer');
    await expect(app.text('US$20.00 held')).toBeVisible();
  });

  await test.step('a plain checkout takes two taps from Home', async () => {
    await page.goto('/');
    await page.getByRole('button', { name: 'Complete', exact: true }).first().click();
    await submit('Take payment');
    await expectAmount('Paid US$45.00');
    await expect(app.text(/^Card$/)).toBeVisible();
  });

  await test.step('the checkout is undone at once and repeated in cash', async () => {
    await app.tap('Undo');
    await app.tap('Complete');
    await app.tap('Cash', 'radio');
    await submit('Take payment');
    await expect(getRow(page, 'Voided')).toBeVisible();
  });

  await test.step('a tip is added afterwards', async () => {
    await app.tap('Tip, refund or undo');
    await app.tap('Add tip');
    await submitAmount('5', 'Transfer', 'Save tip');
    await expectAmount('Paid US$50.00');
    await app.tap('Back');
  });

  await test.step('rebooking takes two taps and offers a confirmation', async () => {
    await app.tap('Rebook');
    await app.tap('Save');
    await app.tap('Send a confirmation');
    await submit('Send SMS');
    await expect(app.phonePanel).toContainText(/Basic Gel on Wednesday,? 31 March at 0?9:00/);
    await page.reload();
    await takeDeposit('10', 'Cash');
  });

  await test.step('the new booking is moved, and the move is undone', async () => {
    await app.tap('Move');
    await app.tap(/^14:00/, 'radio');
    await submit('Move here');
    await expect(app.text('14:00 – 15:00')).toBeVisible();
    await app.tap('Undo');
    await expect(app.text(/9:00 – 10:00/)).toBeVisible();
  });

  await test.step('it is repeated four times, and the last three are cancelled', async () => {
    await app.tap('Repeat');
    await submit('Add 4 bookings');
    await page.goto('/calendar');
    await app.field('Go to date').fill('2027-05-12');
    await getRow(page, 'Ana Lima').click();
    await app.tap('Cancel booking');
    await app.tap('Cancel this and the rest');
    await expect(app.text('3 bookings cancelled')).toBeVisible();
  });

  await test.step('Bea uses a coupon and tips', async () => {
    await openBooking('Bea Cruz');
    await app.tap('Complete');
    await app.tap(/^10% off/, 'checkbox');
    await app.tap('Card', 'radio');
    await app.tap('Tip, split or pay later');
    await app.field('Tip').fill('12');
    await expectAmount('To pay now US$70.50');
    await submit('Take payment');
  });

  await test.step('Bea gets a partial refund', async () => {
    await app.tap('Tip, refund or undo');
    await app.tap('Refund');
    await submitAmount('20', 'Card', 'Give refund');
  });

  await test.step('Cora tops up with a bonus, and the amount is corrected', async () => {
    await page.goto('/clients');
    await getRow(page, 'Cora Park').click();
    await app.tap('Top up');
    await app.field('Amount paid').fill('200');
    await app.field('Bonus').fill('30');
    await app.tap('Transfer', 'radio');
    await submit('Add to balance');
    await getRow(page, /^Top-up/).click();
    await app.tap('Correct this top-up');
    await app.field('Amount paid').fill('300');
    await submit('Save');
    await expectAmount('Prepaid balance US$330.00');
  });

  await test.step('Cora pays from the balance and is sent a thank-you', async () => {
    await openBooking('Cora Park');
    await app.tap('Complete');
    await submit('Finish checkout');
    await app.tap('Send a thank-you');
    await submit('Send SMS');
    await expect(app.phonePanel).toContainText(/Prepaid balance: US\$245\.00\s*Stamps: 1\/10/);
  });

  await test.step('the rest of Cora’s top-up is returned', async () => {
    await page.goto('/clients');
    await getRow(page, 'Cora Park').click();
    await getRow(page, /^Top-up/).click();
    await app.tap('Return what is left');
    await expect(app.field('Amount')).toHaveValue('215.00');
    await submit('Return money');
  });

  await test.step('Dana uses a deposit, splits the payment and owes the rest', async () => {
    await openBooking('Dana Tran');
    await takeDeposit('5', 'Cash');
    await app.tap('Complete');
    await app.tap('Tip, split or pay later');
    await app.field('Part by card').fill('10');
    await app.field('Pay later').fill('25');
    await expectAmount('To pay now US$25.00');
    await submit('Take payment');
  });

  await test.step('a product is sold to a walk-in from the speed dial', async () => {
    await page.goto('/');
    await app.tap('Quick add');
    await app.tap('Quick sale', 'menuitem');
    await app.field('Product').fill('Cuticle oil');
    await app.field('Amount').fill('12.50');
    await app.tap('Take payment');
    await expect(app.text('Sale of US$12.50 saved')).toBeVisible();
  });

  await test.step('a mistaken sale is undone later from its payment', async () => {
    await app.tap('Quick add');
    await app.tap('Quick sale', 'menuitem');
    await app.tap(/^Removal/, 'checkbox');
    await app.tap('Take payment');
    await expect(app.text('Sale of US$15.00 saved')).toBeVisible();
    await page.goto('/sale');
    await getRow(page, /^Walk-in Removal/).click();
    await app.tap('Undo this payment');
    await app.tap('Undo');
    await expect(app.text(/^Undone$/)).toBeVisible();
  });

  await test.step('Eve is a no-show and the deposit is kept', async () => {
    await openBooking('Eve Sato');
    await app.tap('No-show');
    await app.tap('Decide now');
    await submit('Keep it as a fee');
  });

  await test.step('Dana settles part of the debt in Follow-ups', async () => {
    await page.goto('/follow-ups');
    await app.tap('Settle with Dana Tran');
    await submitAmount('18', 'Transfer', 'Record payment');
    await expect(app.text('Owes US$7.00')).toBeVisible();
  });

  await test.step('tomorrow’s client is reminded in one tap', async () => {
    await app.tap('Remind Fay Wong');
    await expect(app.text('Reminded')).toBeVisible();
  });

  await test.step('after a restart, Reports equals the table', async () => {
    await page.goto('/reports');
    await app.tap('Day', 'radio');
    const expectedFigures = {
      Income: formatExpectedTotal('income'),
      'Money received': formatExpectedTotal('cash', 'card', 'transfer'),
      Cash: formatExpectedTotal('cash'),
      Card: formatExpectedTotal('card'),
      Transfer: formatExpectedTotal('transfer'),
      'Of which tips': formatExpectedTotal('tips'),
      'Owed to you': formatExpectedTotal('owed'),
      'Prepaid balance you owe': formatExpectedTotal('credit'),
    };
    for (const [label, amount] of Object.entries(expectedFigures))
      await expect(getRow(page, `${label} ${amount}`)).toBeVisible();
  });
});
