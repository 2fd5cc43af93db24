import { mergeChunks } from '@/rules/backup/chunks';
import { topUp } from '@/rules/ledger/topUp';
import { bucketOf } from '@/rules/salon/layout';
import { allRows, countRows } from '@/rules/salon/queries';
import { ensureDailyCopy } from '@/store/backup/dailyCopy';
import { listCopies, readCopy } from '@/store/backup/deviceCopies';
import { listStoredPhotoNames } from '@/store/backup/photoSweep';
import { salvageStorage } from '@/store/backup/salvage';
import { perform } from '@/store/salonThunks';

import {
  createJob,
  createPhone,
  createSalonWithClients,
  createWork,
  getProblem,
} from '../support/backup';
import { createSalon, NOW } from '../support/salon';

const JANUARY_KEY = 'bookings/2027-01/0';
const original = createSalonWithClients('ana', 'bo');
const [client] = allRows(original.clients);

let phone, values;
beforeEach(async () => {
  phone = await createPhone(original);
  values = phone.storage.values;
});

const truncateJanuary = () => values.set(JANUARY_KEY, '[{"id":"row');
const addCredit = (amount) =>
  phone.dispatch(perform(topUp, { clientId: client.id, amount, method: 'cash' }));

async function restartAndSalvage() {
  await phone.restart();
  expect(phone.getState().storage.phase).toBe('failed');
  return phone.dispatch(salvageStorage(createJob()));
}

describe('without a daily copy, a salvage', () => {
  test('loses only the damaged page, and reports the loss', async () => {
    truncateJanuary();
    const { salon, lost } = await restartAndSalvage();
    expect(salon).toEqual({ ...original, bookings: { '2027-02': original.bookings['2027-02'] } });
    expect(lost).toEqual({ records: true, settings: false });
  });

  test.each([
    ['missing', () => values.delete('index')],
    ['empty', () => values.set('index', '{"schemaVersion":1,"pages":{}}')],
  ])('finds every record if the index is %s', async (_description, damageIndex) => {
    damageIndex();
    expect((await restartAndSalvage()).salon).toEqual(original);
  });

  test('replaces lost transactions with an opening balance', async () => {
    await addCredit(300_000);
    values.delete('balanceTxs/2027-03/0');
    const { salon } = await restartAndSalvage();
    expect(allRows(salon.clients)[0].balance).toBe(300_000);
    expect(allRows(salon.balanceTxs)).toMatchObject([{ kind: 'opening', amount: 300_000 }]);
  });

  test('fails if nothing is readable', async () => {
    for (const key of values.keys()) values.set(key, '\0');
    expect(await getProblem(restartAndSalvage())).toEqual({ code: 'nothingReadable' });
  });

  test('refuses storage of a newer schema', async () => {
    values.set('index', '{"schemaVersion":999}');
    expect(await getProblem(restartAndSalvage())).toEqual({ code: 'newer' });
  });
});

describe('with a daily copy, a salvage', () => {
  beforeEach(() => phone.dispatch(ensureDailyCopy()));

  test('takes the damaged page from the copy and keeps later changes to other pages', async () => {
    await addCredit(300_000);
    const expected = phone.getState().salon;
    truncateJanuary();
    const { salon, lost } = await restartAndSalvage();
    expect(salon).toEqual(expected);
    expect(lost.fallbackTakenAt).toBe(NOW);
  });

  test('recomputes the balance of a client taken from the copy', async () => {
    await addCredit(300_000);
    values.delete(`clients/${bucketOf(client.id)}/0`);
    const { salon } = await restartAndSalvage();
    expect(allRows(salon.clients)[0]).toMatchObject({ id: client.id, balance: 300_000 });
    expect(countRows(salon.balanceTxs)).toBe(1);
  });

  test('takes lost settings from the copy, so that the currency is unchanged', async () => {
    values.delete('settings/all/0');
    expect(await restartAndSalvage()).toMatchObject({
      salon: { settings: { currency: 'KRW' } },
      lost: { settings: true },
    });
  });

  test('uses an older copy if the latest is damaged too', async () => {
    await phone.restart('2027-03-11T08:00');
    await phone.dispatch(ensureDailyCopy());
    await phone.files.write('document/copies/2/data.json', '');
    truncateJanuary();
    expect(await restartAndSalvage()).toMatchObject({
      salon: original,
      lost: { fallbackTakenAt: NOW },
    });
  });

  test('ignores a copy of a different salon', async () => {
    const settings = { ...original.settings, onboardedAt: '2025-01-01T09:00' };
    await phone.restoreCandidate({ salon: { ...createSalonWithClients('cleo'), settings } });
    truncateJanuary();
    expect((await restartAndSalvage()).salon.bookings).toEqual({});
  });
});

describe('two years after starting over, storage that failed to load', () => {
  let damagedValues, copy;
  beforeEach(async () => {
    truncateJanuary();
    damagedValues = Object.fromEntries(values);
    await phone.restart();
    await phone.restoreCandidate({ salon: createSalon().salon });
    await phone.restart('2029-03-10T08:00');
    await phone.dispatch(ensureDailyCopy());
    [copy] = await listCopies(phone.files);
  });

  test('is still kept verbatim', async () => {
    expect(mergeChunks(await readCopy(copy, createWork(), phone))).toEqual(damagedValues);
  });

  test('still has its photos', async () => {
    expect((await listStoredPhotoNames(phone.files)).sort()).toEqual(['ana.jpg', 'bo.jpg']);
  });

  test('can still be salvaged', async () => {
    expect((await phone.readCopy(copy)).salon.clients).toEqual(original.clients);
  });
});

describe('storage with a value that cannot be copied', () => {
  let candidate;
  beforeEach(async () => {
    const { getMany } = phone.storage;
    phone.storage.getMany = (keys) =>
      keys.includes(JANUARY_KEY) ? Promise.reject(new Error('I/O error')) : getMany(keys);
    candidate = await restartAndSalvage();
  });

  test('is not replaced by default', async () => {
    const before = new Map(values);
    expect(await getProblem(phone.restoreCandidate(candidate))).toEqual({ code: 'notSetAside' });
    expect(values).toEqual(before);
  });

  test('is replaced with mayLoseUnreadable', async () => {
    await phone.restoreCandidate(candidate, { mayLoseUnreadable: true });
    await phone.restart();
    expect(phone.getState().salon).toEqual(candidate.salon);
  });
});
