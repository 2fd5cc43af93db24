import { createBooking, moveBooking } from '@/rules/booking/book';
import { saveClient } from '@/rules/client/saveClient';
import { saveExpense } from '@/rules/expense/expenses';
import { checkOut } from '@/rules/ledger/sale';
import { topUp } from '@/rules/ledger/topUp';
import { undoCheckout } from '@/rules/ledger/undoCheckout';
import { allRows } from '@/rules/salon/queries';
import { readSalon } from '@/store/persistence/readSalon';
import { perform, replaceSalon, saveSalon } from '@/store/salonThunks';

import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createSalon } from '../support/salon';
import { createTestServices, launchStore, storeSalon } from '../support/services';

const ROUNDS = 8;
const ACTIONS_PER_ROUND = 7;

/** Adds, changes and empties pages. */
function* longRun(salon) {
  const presetIds = [allRows(salon.presets)[0].id];
  for (let round = 1; round <= ROUNDS; round++) {
    const { id: clientId } = yield perform(saveClient, { name: `김민지 ${round}` });
    const { id: bookingId } = yield perform(createBooking, {
      clientId,
      presetIds,
      start: `2028-0${round}-05T10:00`,
    });
    yield perform(moveBooking, { bookingId, start: `2026-0${round}-05T10:00` });
    yield perform(topUp, { clientId, amount: 20_000, method: 'cash' });
    const payment = yield perform(checkOut, { bookingId, method: 'card', balance: 20_000 });
    yield perform(saveExpense, { date: '2027-03-01', category: 'rent', amount: round, note: '' });
    yield perform(undoCheckout, { paymentId: payment.id });
  }
}

/** Runs until the chosen write has gone wrong. A killed app writes nothing more. */
async function runUntilFault({ faultAt, lands, kills }) {
  const disk = createMemoryStorage();
  await storeSalon(disk, createSalon().salon);
  let writes = 0;
  const faulty = (write) => async (argument) => {
    const number = ++writes;
    const fails = number === faultAt || (kills && number > faultAt);
    if (!fails || (lands && number === faultAt)) await write(argument);
    if (fails) throw new Error('The write failed');
  };
  const storage = { ...disk, setMany: faulty(disk.setMany), removeMany: faulty(disk.removeMany) };
  const store = await launchStore(createTestServices({ storage }));

  let acknowledged = store.getState().salon;
  const run = longRun(acknowledged);
  for (let step = run.next(); !step.done;) {
    const outcome = await store.dispatch(step.value);
    expect(outcome.ok).toBe(true);
    if (!store.getState().storage.hasUnsavedWork) acknowledged = store.getState().salon;
    else if (kills) break;
    step = run.next(outcome.value);
  }
  return { disk, store, acknowledged, wasFaulted: writes >= faultAt };
}

async function sweep(fault, check) {
  let faultAt = 1;
  for (; ; faultAt++) {
    const result = await runUntilFault({ ...fault, faultAt });
    if (!result.wasFaulted) break;
    await check(result);
  }
  expect(faultAt).toBeGreaterThan(ROUNDS * ACTIONS_PER_ROUND);
}

describe.each([
  ['before it lands', false],
  ['after it lands', true],
])('each write in turn going wrong %s', (_, lands) => {
  test('a kill reopens to the last acknowledged salon or the one in flight', () =>
    sweep({ lands, kills: true }, async ({ disk, store, acknowledged }) => {
      const allowed = lands ? [acknowledged, store.getState().salon] : [acknowledged];
      expect(allowed).toContainEqual((await readSalon(disk)).salon);
    }));

  test('a failure is made good by the next save', () =>
    sweep({ lands, kills: false }, async ({ disk, store }) => {
      await store.dispatch(saveSalon());
      expect(store.getState().storage.hasUnsavedWork).toBe(false);
      expect((await readSalon(disk)).salon).toEqual(store.getState().salon);
    }));
});

test('actions that overlap are written one at a time, and none is lost', async () => {
  const disk = createMemoryStorage();
  let [writing, mostAtOnce] = [0, 0];
  async function setMany(entries) {
    mostAtOnce = Math.max(mostAtOnce, ++writing);
    await new Promise(setImmediate);
    await disk.setMany(entries);
    writing--;
  }
  const store = await launchStore(
    createTestServices({ storage: { ...disk, setMany } }),
    createSalon().salon,
  );
  await Promise.all([...'ABCDE'].map((name) => store.dispatch(perform(saveClient, { name }))));
  expect(mostAtOnce).toBe(1);
  expect(allRows((await readSalon(disk)).salon.clients)).toHaveLength(5);
});

test('a swap that reports failure after landing is put back', async () => {
  const [services, { salon }, other] = [
    createTestServices(),
    createSalon(),
    createSalon({ currency: 'USD' }),
  ];
  other.addClient();
  const store = await launchStore(services, salon);
  const { setMany } = services.storage;
  jest.spyOn(services.storage, 'setMany').mockImplementationOnce(async (entries) => {
    await setMany(entries);
    throw new Error('The write failed');
  });
  await expect(store.dispatch(replaceSalon(other.salon))).rejects.toThrow();
  expect((await readSalon(services.storage)).salon).toEqual(salon);
});
