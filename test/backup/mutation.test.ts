import fc from 'fast-check';

import { documentOf } from '@/rules/salon/document';
import { salonDocumentSchema } from '@/types/salon';

import { createPhone, createSalonWithClients, getProblem } from '../support/backup';
import { editChunks, editEntries } from '../support/zipEdits';

const OPTIONS = { seed: 20270310, numRuns: 200 };
const anyIndex = fc.noBias(fc.nat());
const invalidValue = fc.constantFrom(
  undefined,
  null,
  -1,
  0.5,
  1e300,
  '',
  '2027-02-30',
  '../x',
  [],
  {},
);

let zip, sourceSnapshot;
beforeAll(async () => {
  const source = await createPhone(createSalonWithClients('ana', 'bo'));
  zip = await source.createZip();
  sourceSnapshot = await source.getSnapshot();
});

function flipBit(bytes, bitIndex) {
  const mutated = bytes.slice();
  mutated[Math.floor(bitIndex / 8) % bytes.length] ^= 1 << (bitIndex % 8);
  return mutated;
}

const flipBitInEntry = (index) =>
  editEntries(zip, (entries) => {
    const paths = Object.keys(entries);
    const path = paths[index % paths.length];
    return { ...entries, [path]: flipBit(entries[path], index) };
  });

/** Every property at any depth, as a pair of its parent and its key. */
const listProperties = (parent) =>
  Object.entries(parent).flatMap(([key, value]) => [
    [parent, key],
    ...(value && typeof value === 'object' ? listProperties(value) : []),
  ]);

const replaceValue = (index, value) =>
  editChunks(zip, (chunks) => {
    const properties = listProperties(chunks);
    const [parent, key] = properties[index % properties.length];
    parent[key] = value;
  });

/** Rejects if the restore fails with anything but a BackupError. */
async function attemptRestore(bytes) {
  const phone = await createPhone(createSalonWithClients('cleo'));
  phone.files.freeSpace = async () => 100 * 1024 ** 2;
  const oldSnapshot = await phone.getSnapshot();
  const problem = await getProblem(phone.restoreZip(bytes));
  await phone.restart();
  return { phone, oldSnapshot, problem };
}

test.each([
  ['a flipped bit in the zip', (index) => flipBit(zip, index)],
  ['a flipped bit in an entry', flipBitInEntry],
  ['its end cut off', (index) => zip.slice(0, index % zip.length)],
])('a backup with %s changes nothing or restores exactly', (_description, mutate) =>
  fc.assert(
    fc.asyncProperty(anyIndex, async (index) => {
      const { phone, oldSnapshot, problem } = await attemptRestore(mutate(index));
      expect(await phone.getSnapshot()).toEqual(problem ? oldSnapshot : sourceSnapshot);
    }),
    OPTIONS,
  ),
);

test('a replaced value with a matching checksum changes nothing or restores a valid salon', () =>
  fc.assert(
    fc.asyncProperty(anyIndex, invalidValue, async (index, value) => {
      const { phone, oldSnapshot, problem } = await attemptRestore(replaceValue(index, value));
      const { salon, storage } = phone.getState();
      expect(storage.phase).toBe('open');
      if (problem) expect(await phone.getSnapshot()).toEqual(oldSnapshot);
      else expect(salonDocumentSchema.safeParse(documentOf(salon)).error).toBeUndefined();
    }),
    OPTIONS,
  ));
