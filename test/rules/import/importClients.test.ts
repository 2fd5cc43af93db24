import { createBooking } from '@/rules/booking/book';
import { bookingsOn } from '@/rules/booking/diary';
import { cancelBooking } from '@/rules/booking/status';
import { importClients } from '@/rules/import/importClients';
import { undoImport } from '@/rules/import/latestImport';
import { quickSale } from '@/rules/ledger/sale';
import { undoCheckout } from '@/rules/ledger/undoCheckout';
import { reportFor } from '@/rules/report/report';
import { tillFor } from '@/rules/report/till';
import { isOverdue } from '@/rules/visits';

import { readList } from '../../support/clientLists';
import { createSalon } from '../../support/salon';

const LIST = `Name,Phone,Balance,Stamps,Last visit
김민지,010-2000-0001,30000,13,2027-02-01
박서연,,,,`;

const listed = (text) => readList(text, { region: 'KR', currency: 'KRW' }).clients;
const bringIn = (desk, text = LIST) =>
  desk.run(importClients, { clients: listed(text), region: 'KR' });
const named = (desk, name) => desk.rows('clients').find((client) => client.name === name);

test('an opening balance is no income, and a last visit counts without holding time', () => {
  const desk = createSalon();
  expect(bringIn(desk)).toBe(2);
  const year = { from: '2027-01-01', to: '2027-12-31' };
  expect(named(desk, '김민지').balance).toBe(30_000);
  expect(reportFor(desk.salon, year).income).toBe(0);
  expect(tillFor(desk.salon, year)).toMatchObject({ received: 0, unfundedCredit: 30_000 });
  expect(desk.rows('stampCards')).toMatchObject([{ stamps: 3, rewardsEarned: 1 }]);
  expect(bookingsOn(desk.salon, '2027-02-01')).toEqual([]);
  expect(isOverdue(desk.salon, named(desk, '김민지'), '2027-03-10')).toBe(true);
});

test('importing the same list twice adds nobody', () => {
  const desk = createSalon();
  bringIn(desk);
  const once = desk.salon;
  expect(bringIn(desk)).toBe(0);
  expect(desk.salon).toEqual(once);
});

test.each([
  ['her number with its country code', 'Minji Kim,+82 10 2000 0001,', 0],
  ['her names the other way round', 'KIM Minji,1020000001,', 0],
  ['a word added to her name', 'Minji Kim nails,010 2000 0001,', 0],
  ['no number', 'minji kim,,', 0],
  ['her daughter on the same number', 'Seoyeon Kim,010-2000-0001,', 1],
  ['a namesake with another number', 'Minji Kim,010-3000-0001,', 1],
  ['a namesake with another birthday', 'Minji Kim,,12-01', 1],
])('a row with %s', (_, row, added) => {
  const desk = createSalon();
  desk.addClient({ name: 'Minji Kim', phone: '010-2000-0001', birthday: '03-14' });
  expect(bringIn(desk, `Name,Phone,Birthday\n${row}`)).toBe(added);
});

test('she can add someone who only looks like a duplicate', () => {
  const desk = createSalon();
  desk.addClient({ name: 'Hoa' });
  const clients = listed('Name\nHoa');
  expect(desk.run(importClients, { clients, separate: new Set(clients) })).toBe(1);
});

test('a repeated row adds what it knows, and its balance counts once', () => {
  const desk = createSalon();
  bringIn(
    desk,
    `Name,Phone,Balance,Allergies,Last visit
    Ann,010-2000-0001,5000,,2027-02-01
    Ann,+82 10 2000 0001,5000,HEMA,2027-01-01`,
  );
  expect(desk.rows('clients')).toMatchObject([{ balance: 5000, cautionTags: ['HEMA'], notes: '' }]);
  expect(desk.rows('bookings')).toMatchObject([{ start: '2027-02-01T00:00' }]);
});

describe('undoing an import', () => {
  test('leaves the salon as it was, with earlier imports in place', () => {
    const desk = createSalon();
    bringIn(desk, 'Name,Balance\nAnn,1000');
    const before = desk.salon;
    bringIn(desk);
    expect(desk.run(undoImport, { importNumber: 2 })).toBe(2);
    expect(desk.salon).toEqual(before);
  });

  test('is refused once a balance is spent, until that sale is undone', () => {
    const desk = createSalon();
    bringIn(desk);
    const clientId = named(desk, '김민지').id;
    const services = [desk.service('basicGel')];
    const sale = desk.run(quickSale, { clientId, services, balance: 10_000, method: 'cash' });
    expect(desk.attempt(undoImport, { importNumber: 1 }).refusal).toMatchObject({
      code: 'payment',
      client: { name: '김민지' },
    });
    desk.run(undoCheckout, { paymentId: sale.id });
    expect(desk.run(undoImport, { importNumber: 1 })).toBe(2);
    expect(desk.rows('balanceTxs')).toEqual([]);
  });

  test('leaves no cancelled booking that names a removed client', () => {
    const fixture = createSalon();
    bringIn(fixture, 'Name\nZuleika');
    const details = { status: 'cancelled', note: 'Zuleika is ill' };
    fixture.addBooking(named(fixture, 'Zuleika'), '2027-03-11T10:00', details);
    fixture.run(undoImport, { importNumber: 1 });
    expect(JSON.stringify(fixture.salon)).not.toContain('Zuleika');
  });

  test('is refused while one of them is booked', () => {
    const desk = createSalon();
    bringIn(desk);
    const booking = desk.run(createBooking, {
      clientId: named(desk, '박서연').id,
      start: '2027-03-11T10:00',
      presetIds: [desk.service('basicGel').presetId],
    });
    expect(desk.attempt(undoImport, { importNumber: 1 }).refusal.code).toBe('booking');
    desk.run(cancelBooking, { bookingId: booking.id });
    expect(desk.run(undoImport, { importNumber: 1 })).toBe(2);
  });
});
