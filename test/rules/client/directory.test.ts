import fc from 'fast-check';

import { filterClients, NO_FILTER, sortedClients } from '@/rules/client/directory';
import { clientsByName } from '@/rules/client/nameOrder';
import { checkOut } from '@/rules/ledger/sale';
import { undoCheckout } from '@/rules/ledger/undoCheckout';
import { removeRow, updateRow } from '@/rules/salon/changes';
import { pastBookingsOf } from '@/rules/visits';

import { createSalon } from '../../support/salon';

const namesOf = (clients) => clients.map(({ name }) => name);

function visit(desk, client, day, price = 50_000) {
  const booking = desk.addBooking(client, `${day}T10:00`, { price });
  return desk.run(checkOut, { bookingId: booking.id, method: 'cash' });
}

test.each([
  ['pt', ['Álvaro', 'ana', 'Bia 2', 'Bia 10', 'Érica', 'Zoe']],
  ['vi', ['An', 'Ân', 'Dung', 'Đào', 'Em']],
  ['ko', ['강하늘', '김민지', '박서연', 'Amy']],
  ['th', ['กมล', 'เกด', 'ขวัญ', 'แพร']],
])('names are in the order of %s', (language, names) => {
  const desk = createSalon();
  for (const name of [...names].reverse()) desk.addClient({ name });
  expect(namesOf(sortedClients(desk.salon, 'name', language))).toEqual(names);
});

test('Japanese names are in the order of their readings', () => {
  const desk = createSalon();
  const readings = { 山田: 'ヤマダ', 佐藤: 'さとう', 青木: 'アオキ' };
  for (const [name, reading] of Object.entries(readings)) desk.addClient({ name, reading });
  expect(namesOf(sortedClients(desk.salon, 'name', 'ja'))).toEqual(['青木', '佐藤', '山田']);
});

test('the mended order is always that of a fresh sort', () => {
  const names = fc.stringMatching(/^[a-d]{1,3}$/);
  const step = fc.tuple(
    fc.constantFrom('add', 'add', 'rename', 'remove', 'import'),
    names,
    fc.nat(),
  );
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const desk = createSalon();
      for (const [kind, name, pick] of steps) {
        const client = desk.rows('clients')[pick % desk.rows('clients').length];
        if (kind === 'import')
          fc.sample(names, { seed: pick, numRuns: 201 }).forEach((name) =>
            desk.addClient({ name }),
          );
        else if (kind === 'add' || !client) desk.addClient({ name });
        else if (kind === 'rename') desk.apply(updateRow('clients', client, { name }));
        else desk.apply(removeRow('clients', client));
        expect(namesOf(clientsByName(desk.salon.clients, 'en'))).toEqual(
          namesOf(desk.rows('clients')).sort(),
        );
      }
    }),
    { seed: 3, numRuns: 30 },
  );
});

test('one change among a thousand clients takes a handful of comparisons', () => {
  const desk = createSalon();
  const [client] = Array.from({ length: 1000 }, (_, at) =>
    desk.addClient({ name: `Client ${at}` }),
  );
  clientsByName(desk.salon.clients, 'en');
  const compare = jest.spyOn(Intl.Collator.prototype, 'compare', 'get');
  desk.apply(updateRow('clients', client, { name: 'Zoe' }));

  expect(clientsByName(desk.salon.clients, 'en').at(-1).name).toBe('Zoe');
  expect(compare).toHaveBeenCalledTimes(9);
  compare.mockRestore();
});

test('the latest visit or the largest spend comes first, and an undone checkout counts for neither', () => {
  const desk = createSalon();
  const [ana, bia, cris] = ['Ana', 'Bia', 'Cris', 'Dani'].map((name) => desk.addClient({ name }));
  visit(desk, bia, '2027-01-05', 90_000);
  visit(desk, cris, '2027-03-01', 30_000);
  desk.run(undoCheckout, { paymentId: visit(desk, ana, '2027-03-09', 200_000).id });

  expect(namesOf(sortedClients(desk.salon, 'lastVisit', 'en'))).toEqual([
    'Cris',
    'Bia',
    'Ana',
    'Dani',
  ]);
  expect(namesOf(sortedClients(desk.salon, 'spend', 'en'))).toEqual(['Bia', 'Cris', 'Ana', 'Dani']);
});

test('filters combine', () => {
  const desk = createSalon();
  const ana = desk.addClient({ name: 'Ana', isVip: true, styleTags: ['French'] });
  const bia = desk.addClient({ name: 'Bia', noShowCount: 1 });
  desk.addClient({ name: 'Cris', isVip: true, styleTags: ['french'], cautionTags: ['Thin nails'] });
  for (const client of [ana, bia]) visit(desk, client, '2027-02-01');
  const left = (filter) =>
    namesOf(
      filterClients(
        sortedClients(desk.salon, 'name', 'en'),
        { ...NO_FILTER, ...filter },
        { salon: desk.salon, today: '2027-03-10' },
      ),
    );

  expect(left({ flags: ['vip'] })).toEqual(['Ana', 'Cris']);
  expect(left({ flags: ['overdue'] })).toEqual(['Ana', 'Bia']);
  expect(left({ flags: ['overdue', 'noShow'] })).toEqual(['Bia']);
  expect(left({ flags: ['overdue'], tags: ['French'] })).toEqual(['Ana']);
  expect(left({ tags: ['French', 'Thin nails'] })).toEqual(['Cris']);
  expect(left({ flags: ['vip', 'noShow'] })).toEqual([]);
});

test('her history has every booking but the future ones, the latest first', () => {
  const desk = createSalon();
  const client = desk.addClient();
  const statuses = {
    '02-01': 'noShow',
    '03-09': 'booked',
    '01-01': 'completed',
    '03-10': 'booked',
  };
  for (const [day, status] of Object.entries(statuses))
    desk.addBooking(client, `2027-${day}T10:00`, { status });
  const history = pastBookingsOf(desk.salon, client.id, '2027-03-10');
  expect(history.map(({ start }) => start.slice(5, 10))).toEqual(['03-09', '02-01', '01-01']);
});
