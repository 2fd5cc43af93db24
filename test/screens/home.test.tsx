import { markNoShow } from '@/rules/booking/status';
import { takeDeposit } from '@/rules/ledger/deposit';

import { createLedgerFixture } from '../support/ledger';
import { renderApp, screen, tap } from '../support/renderApp';
import { createSalon } from '../support/salon';

test('the empty state opens the booking form', async () => {
  const { router } = await renderApp({ salon: createSalon().salon });
  expect(screen.getByText('No bookings today')).toBeOnTheScreen();
  await tap('Add booking');
  expect(router.getPathname()).toBe('/booking/new');
});

test('the income card separates completed from remaining bookings', async () => {
  const fixture = createLedgerFixture();
  fixture.completeVisit(50_000);
  fixture.book(30_000);
  await renderApp({ salon: fixture.salon });
  expect(screen.getByRole('button', { name: /^Today’s income/ })).toHaveTextContent(
    /₩50,000.*₩30,000 still to come.*1 of 2 done/,
  );
});

test('the next client card shows the birthday and the booking note', async () => {
  const fixture = createSalon();
  const client = fixture.addClient({ birthday: '03-10' });
  fixture.addBooking(client, '2027-03-10T09:30', { note: 'Bringing a reference photo' });
  await renderApp({ salon: fixture.salon });
  expect(screen.getByText('Birthday today')).toBeOnTheScreen();
  expect(screen.getByText('Bringing a reference photo')).toBeOnTheScreen();
});

test('the booking in progress is checked out in two taps', async () => {
  const fixture = createSalon();
  fixture.addBooking(fixture.addClient(), '2027-03-10T09:30');
  const { stored } = await renderApp({ salon: fixture.salon, now: '2027-03-10T10:00' });
  await tap('Check out');
  await tap('Take payment');
  expect((await stored()).bookings['2027-03']).toMatchObject([{ status: 'completed' }]);
});

test('"Needs checkout" shows older bookings on request', async () => {
  const fixture = createSalon();
  fixture.addBooking(fixture.addClient({ name: 'Oldest' }), '2027-03-01T10:00');
  fixture.addBooking(fixture.addClient(), '2027-03-02T10:00');
  fixture.addBooking(fixture.addClient(), '2027-03-03T10:00');
  await renderApp({ salon: fixture.salon });
  expect(screen.queryByText('Oldest')).toBeNull();
  await tap('Show more');
  expect(screen.getByText('Oldest')).toBeOnTheScreen();
});

test('a booking that runs over its end time can be checked out from its card', async () => {
  const fixture = createSalon();
  fixture.addBooking(fixture.addClient(), '2027-03-10T10:00');
  await renderApp({ salon: fixture.salon, now: '2027-03-10T11:10' });
  expect(screen.getByRole('button', { name: 'Check out' })).toBeOnTheScreen();
});

test('the undecided deposit of a no-show links to its booking', async () => {
  const fixture = createLedgerFixture();
  const bookingId = fixture.book(50_000, '2027-03-09').id;
  fixture.run(takeDeposit, { bookingId, amount: 20_000, method: 'cash' });
  fixture.run(markNoShow, { bookingId });
  await renderApp({ salon: fixture.salon });
  await tap(/A deposit of ₩20,000 is still held/);
  expect(screen.getByRole('button', { name: 'Decide now' })).toBeOnTheScreen();
});
