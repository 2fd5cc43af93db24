import fc from 'fast-check';

import { getUnbookedClients } from '@/rules/followUp/overdue';
import { removeRow, updateRow } from '@/rules/salon/changes';
import { daysPastDue } from '@/rules/visits';
import { addDays } from '@/utils/days';

import { createSalon } from '../../support/salon';
import { addVisitor } from '../../support/visits';

const TODAY = '2027-03-10';

const mutations = {
  addClient: (fixture, _client, days) => addVisitor(fixture, {}, [days]),
  addVisit: (fixture, client, days) =>
    fixture.addBooking(client, `${addDays(TODAY, -days)}T10:00`, { status: 'completed' }),
  addFutureBooking: (fixture, client, days) =>
    fixture.addBooking(client, `${addDays(TODAY, days)}T10:00`),
  changeInterval: (fixture, client, days) =>
    fixture.apply(updateRow('clients', client, { revisitDays: days })),
  removeClient: (fixture, client) => fixture.apply(removeRow('clients', client)),
  removeLatestBooking: (fixture) =>
    fixture.apply(removeRow('bookings', fixture.rows('bookings').at(-1))),
};

const scanUnbookedClients = (fixture) =>
  fixture
    .rows('clients')
    .map((client) => ({ client, days: daysPastDue(fixture.salon, client, TODAY) }))
    .filter(({ days }) => days !== undefined)
    .sort((a, b) => a.days - b.days || (a.client.id < b.client.id ? -1 : 1));

test('the incremental index equals a full scan after every mutation', () => {
  const maxStepCount = 12;
  const step = fc.record({
    mutation: fc.constantFrom(...Object.keys(mutations)),
    clientIndex: fc.nat(),
    days: fc.integer({ min: 1, max: 60 }),
  });
  const property = fc.property(fc.array(step, { maxLength: maxStepCount }), (steps) => {
    const fixture = createSalon();
    for (let count = 0; count < maxStepCount; count++) addVisitor(fixture, {}, [30]);

    for (const { mutation, clientIndex, days } of steps) {
      const clients = fixture.rows('clients');
      mutations[mutation](fixture, clients[clientIndex % clients.length], days);
      expect(getUnbookedClients(fixture.salon, TODAY)).toEqual(scanUnbookedClients(fixture));
    }
  });
  fc.assert(property, { seed: 8, numRuns: 60 });
});

test('a change to one client reuses the entries of the others', () => {
  const fixture = createSalon();
  addVisitor(fixture, { name: 'Ana' }, [30]);
  const changedClient = addVisitor(fixture, { name: 'Bia' }, [40]);
  const [expectedEntry] = getUnbookedClients(fixture.salon, TODAY);

  fixture.addBooking(changedClient, '2027-03-20T10:00');

  expect(getUnbookedClients(fixture.salon, TODAY)[0]).toBe(expectedEntry);
});
