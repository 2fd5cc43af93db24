import fc from 'fast-check';

import { addRow, applyChanges, removeRow, updateRow } from '@/rules/salon/changes';
import { rowsOfClient } from '@/rules/salon/clientRows';
import { documentOf, salonOf } from '@/rules/salon/document';
import { upgradeDocument } from '@/rules/salon/migrations';
import { rowsBetween } from '@/rules/salon/queries';
import { addDays } from '@/utils/days';

import { createSalon } from '../support/salon';

const byId = (rows) => [...rows].sort((a, b) => a.id.localeCompare(b.id));

test('pages and indexes agree with a plain list through any run of changes', () => {
  const step = fc.record({
    id: fc.nat(7),
    offset: fc.nat(100),
    client: fc.nat(2),
    removes: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 30, size: 'max' }), (steps) => {
      const [desk, plain] = [createSalon(), new Map()];
      for (const { id, offset, client, removes } of steps) {
        const row = {
          id: `p${id}`,
          date: addDays('2026-12-01', offset),
          clientId: `c${client}`,
          caption: '',
        };
        const old = desk.find('portfolio', row.id);
        if (!old) desk.apply(addRow('portfolio', row));
        else desk.apply(removes ? removeRow('portfolio', old) : updateRow('portfolio', old, row));
        if (old && removes) plain.delete(row.id);
        else plain.set(row.id, row);

        const rows = byId(plain.values());
        const range = { from: '2026-12-20', to: '2027-02-10' };
        expect(byId(rowsOfClient(desk.salon, 'portfolio', 'c1'))).toEqual(
          rows.filter(({ clientId }) => clientId === 'c1'),
        );
        expect(byId(rowsBetween(desk.salon, 'portfolio', range))).toEqual(
          rows.filter(({ date }) => date >= range.from && date <= range.to),
        );
      }
      expect(salonOf(documentOf(desk.salon))).toEqual(desk.salon);
    }),
    { seed: 2, numRuns: 40 },
  );
});

test('patches in one event add up, across a move to another month, and leave other pages alone', () => {
  const desk = createSalon();
  const [moved] = ['2027-03-10T10:00', '2027-01-10T10:00'].map((start) =>
    desk.addBooking(desk.addClient(), start),
  );
  const after = applyChanges(desk.salon, [
    updateRow('bookings', moved, { start: '2027-04-01T10:00' }),
    updateRow('bookings', moved, { note: 'Moved' }),
  ]);
  expect(after.bookings['2027-04']).toEqual([
    { ...moved, start: '2027-04-01T10:00', note: 'Moved' },
  ]);
  expect(after.bookings['2027-03']).toBeUndefined();
  expect(after.bookings['2027-01']).toBe(desk.salon.bookings['2027-01']);
});

test('a document passes through each migration in turn, and is then checked', () => {
  const document = documentOf(createSalon().salon);
  const append = (suffix) => (old) => ({
    ...old,
    settings: { ...old.settings, salonName: old.settings.salonName + suffix },
  });
  const upgraded = upgradeDocument(document, {
    version: 3,
    migrations: { 1: append('a'), 2: append('b') },
  });
  expect(upgraded.document).toMatchObject({ schemaVersion: 3, settings: { salonName: 'ab' } });
  expect(upgradeDocument({ ...document, schemaVersion: 99 }).refusal).toEqual({ code: 'newer' });
  expect(
    upgradeDocument({ ...document, presets: [{ ...document.presets[0], price: 1.5 }] }).refusal,
  ).toEqual({ code: 'invalid', where: 'presets.0.price' });
});
