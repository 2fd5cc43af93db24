import { ensureDailyCopy } from '@/store/backup/dailyCopy';
import { listCopies } from '@/store/backup/deviceCopies';

import { createPhone, createSalonWithClients } from '../support/backup';

const STORAGE_METHODS = ['setMany', 'removeMany', 'getMany', 'getAllKeys'];
const METHODS_BY_SERVICE = {
  files: [
    'write',
    'writeIncrementally',
    'copy',
    'move',
    'remove',
    'list',
    'sizeOf',
    'readBytes',
    'readRange',
    'readText',
  ],
  storage: STORAGE_METHODS,
  deviceNotes: STORAGE_METHODS,
};

/** Fails the I/O call at `faultIndex`. A kill fails every later call too. */
function injectFault(phone, faultIndex, mode) {
  const fault = { isEnabled: true, callCount: 0 };
  for (const [service, methods] of Object.entries(METHODS_BY_SERVICE)) {
    for (const method of methods) {
      const original = phone[service][method];
      phone[service][method] = async (...args) => {
        const callIndex = fault.callCount++;
        const isFaulty = mode === 'a kill' ? callIndex >= faultIndex : callIndex === faultIndex;
        if (!fault.isEnabled || !isFaulty) return original(...args);
        if (mode === 'an error after the effect') await original(...args);
        throw new Error('Injected fault');
      };
    }
  }
  return fault;
}

/** Restores `zip` once per I/O call with a fault at that call, then restarts and runs the sweep. */
async function restoreWithEachFault(zip, mode) {
  const runs = [];
  for (let faultIndex = 0; ; faultIndex++) {
    const phone = await createPhone(createSalonWithClients('shared', 'cleo'));
    const oldSnapshot = await phone.getSnapshot();
    const fault = injectFault(phone, faultIndex, mode);
    const [{ status }] = await Promise.allSettled([phone.restoreZip(zip)]);
    await new Promise(setImmediate);
    if (fault.callCount <= faultIndex) return runs;

    fault.isEnabled = false;
    await phone.restart('2027-03-20T08:00');
    await phone.dispatch(ensureDailyCopy());
    runs.push({ phone, oldSnapshot, hasSucceeded: status === 'fulfilled' });
  }
}

describe.each(['a kill', 'an error', 'an error after the effect'])(
  'with %s at any step',
  (mode) => {
    let newSnapshot, failedRuns, successfulRuns;
    beforeAll(async () => {
      const source = await createPhone(createSalonWithClients('ana', 'bo', 'shared'));
      newSnapshot = await source.getSnapshot();
      const runs = await restoreWithEachFault(await source.createZip(), mode);
      failedRuns = runs.filter(({ hasSucceeded }) => !hasSucceeded);
      successfulRuns = runs.filter(({ hasSucceeded }) => hasSucceeded);
    });

    test('a failed restore leaves exactly the old salon', async () => {
      expect(failedRuns.length).toBeGreaterThan(40);
      for (const { phone, oldSnapshot } of failedRuns) {
        expect(await phone.getSnapshot()).toEqual(oldSnapshot);
      }
    });

    test('a successful restore leaves exactly the new salon', async () => {
      expect(successfulRuns).not.toEqual([]);
      for (const { phone } of successfulRuns)
        expect(await phone.getSnapshot()).toEqual(newSnapshot);
    });

    test('a successful restore can be reverted', async () => {
      for (const { phone, oldSnapshot } of successfulRuns) {
        const copy = (await listCopies(phone.files)).find(({ kind }) => kind === 'replaced');
        await phone.restoreCandidate(await phone.readCopy(copy));
        expect(await phone.getSnapshot()).toEqual(oldSnapshot);
      }
    });
  },
);
