import { saveClient } from '@/rules/client/saveClient';
import { perform, saveSalon } from '@/store/salonThunks';

import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createSalon } from '../support/salon';
import { createTestServices, launchStore, storeSalon } from '../support/services';

async function storedValues() {
  const [desk, disk] = [createSalon(), createMemoryStorage()];
  desk.addBooking(desk.addClient(), '2027-03-10T10:00');
  await storeSalon(disk, desk.salon);
  return disk.values;
}

async function failureOf(storage) {
  const before = new Map(storage.values);
  const store = await launchStore(createTestServices({ storage }));
  await expect(store.dispatch(perform(saveClient, { name: 'Ana' }))).rejects.toThrow(
    'Writing is off',
  );
  await store.dispatch(saveSalon());
  expect(storage.values).toEqual(before);
  return store.getState().storage.loadFailure;
}

test.each([
  ['missing', () => undefined],
  ['empty', () => ''],
  ['cut short', (text) => text.slice(0, -5)],
  ['an empty list', () => '[]'],
  ['null', () => 'null'],
  ['overwritten with zeros', (text) => '\0'.repeat(text.length)],
])(
  'any one value %s is damage, never an empty salon, and nothing is written over it',
  async (_, damage) => {
    const whole = await storedValues();
    expect(whole.size).toBe(5);
    for (const [key, text] of whole) {
      const values = new Map(whole).set(key, damage(text));
      if (values.get(key) === undefined) values.delete(key);
      expect(await failureOf(createMemoryStorage(values))).toBe('damaged');
    }
  },
);

test('a store that will not answer, or that a later release wrote, is left alone', async () => {
  const values = await storedValues();
  const getMany = () => Promise.reject(new Error('The database is locked'));
  expect(await failureOf({ ...createMemoryStorage(values), getMany })).toBe('unreadable');
  expect(await failureOf(createMemoryStorage(values.set('index', '{"schemaVersion":999}')))).toBe(
    'newer',
  );
});
