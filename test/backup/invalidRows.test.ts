import { getAffectedClientNames } from '@/rules/backup/summary';
import { topUp } from '@/rules/ledger/topUp';
import { updateRow, updateSettings } from '@/rules/salon/changes';
import { documentOf } from '@/rules/salon/document';
import { ensureDailyCopy } from '@/store/backup/dailyCopy';
import { listCopies } from '@/store/backup/deviceCopies';
import { packBackup } from '@/store/backup/packBackup';

import { createJob, createPhone } from '../support/backup';
import { createSalon } from '../support/salon';

let fixture, client;
beforeEach(() => {
  fixture = createSalon();
  client = fixture.addClient({ name: 'Ana', phone: '010-2000-0001' });
  fixture.addBooking(client, '2027-03-11T10:00');
  fixture.run(topUp, { clientId: client.id, amount: 30_000, method: 'cash' });
});

const updateFirstRow = (table, patch) =>
  fixture.apply(updateRow(table, fixture.rows(table)[0], patch));

const addInvalidBooking = () => fixture.addBooking(client, '2027-03-12T10:00', { price: 0.5 });

async function restoreOnNewPhone() {
  const [oldPhone, newPhone] = [await createPhone(fixture.salon), await createPhone()];
  await newPhone.restoreZip(await oldPhone.createZip());
  return documentOf(newPhone.getState().salon);
}

test('an invalid row does not prevent the other rows from being restored', async () => {
  const expected = { ...documentOf(fixture.salon), settings: expect.anything() };
  addInvalidBooking();
  expect(await restoreOnNewPhone()).toEqual(expected);
});

test('packBackup reports an invalid row and its client', async () => {
  addInvalidBooking();
  const phone = await createPhone(fixture.salon);
  const { salon, invalidRows } = await phone.dispatch(packBackup(createJob()));
  expect(getAffectedClientNames(salon, invalidRows)).toEqual(['Ana']);
});

test('the backup file holds the original of an invalid row', async () => {
  const row = addInvalidBooking();
  const phone = await createPhone(fixture.salon);
  const candidate = await phone.readZip(await phone.createZip());
  expect(candidate.invalidRows).toEqual([{ table: 'bookings', row }]);
});

test('an invalid optional field is removed and its row is kept', async () => {
  const expectedClients = fixture.rows('clients');
  updateFirstRow('clients', { birthday: '02-30' });
  expect((await restoreOnNewPhone()).clients).toEqual(expectedClients);
});

test('an invalid balance is recomputed from its transactions', async () => {
  updateFirstRow('clients', { balance: -1 });
  expect((await restoreOnNewPhone()).clients).toMatchObject([{ name: 'Ana', balance: 30_000 }]);
});

test('an invalid transaction is replaced by an opening balance', async () => {
  updateFirstRow('balanceTxs', { amount: null });
  expect((await restoreOnNewPhone()).balanceTxs).toMatchObject([
    { kind: 'opening', amount: 30_000 },
  ]);
});

test('an invalid setting is reset and the others are kept', async () => {
  fixture.apply(updateSettings({ reminderTime: '25:00', salonName: 'Luna' }));
  expect((await restoreOnNewPhone()).settings).toMatchObject({
    reminderTime: '10:00',
    salonName: 'Luna',
    currency: 'KRW',
  });
});

test('a daily copy with an invalid row is readable', async () => {
  const expectedSalon = fixture.salon;
  addInvalidBooking();
  const phone = await createPhone(fixture.salon);
  await phone.dispatch(ensureDailyCopy());
  const [copy] = await listCopies(phone.files);
  expect((await phone.readCopy(copy)).salon).toEqual(expectedSalon);
});
