import { strToU8, zipSync } from 'fflate';

import { BACKUP_LIMITS, DATA_FILE } from '@/rules/backup/zipEntries';
import { photoPath } from '@/rules/photoFiles';
import { listCopies } from '@/store/backup/deviceCopies';
import { readPickedBackup } from '@/store/backup/readBackup';
import { restoreCandidate } from '@/store/backup/restore';

import { generateSalon } from '../../dev/samples/generateSalon';
import { createJob, createPhone, createSalonWithClients, getProblem } from '../support/backup';
import { NOW } from '../support/salon';
import { editChunks, editDataText, editEntries, setEntry } from '../support/zipEdits';

let source, zip, phone;
beforeEach(async () => {
  source = await createPhone(createSalonWithClients('ana', 'bo'));
  zip = await source.createZip();
  phone = await createPhone(createSalonWithClients('cleo'));
});

describe('a restore', () => {
  test('gives a fresh install every record and photo of the demo salon', async () => {
    source = await createPhone(await generateSalon({ name: 'demo', now: NOW, language: 'ko' }));
    phone = await createPhone();
    await phone.restoreZip(await source.createZip());
    await phone.restart();
    expect(await phone.getSnapshot()).toEqual(await source.getSnapshot());
  });

  test('sets lastBackupAt to the time of the backup', async () => {
    await phone.restart('2027-04-01T09:00');
    await phone.restoreZip(zip);
    expect(phone.getState().salon.settings.lastBackupAt).toBe(NOW);
  });

  test('accepts a backup that was extracted and zipped again on a Mac', async () => {
    const rezipped = editEntries(zip, (entries) => ({
      '내 백업': { ...entries, '.DS_Store': strToU8('Bud1') },
      __MACOSX: { '내 백업': { [`._${DATA_FILE}`]: strToU8('Mac OS X') } },
    }));
    await phone.restoreZip(rezipped);
    expect(await phone.getSnapshot()).toEqual(await source.getSnapshot());
  });

  test.each([
    ['Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['no final line feed', (text) => text.trimEnd()],
    ['an extra blank line', (text) => `${text}\n`],
    ['indentation', (text) => JSON.stringify(JSON.parse(text), null, 2)],
    ['no whitespace', (text) => JSON.stringify(JSON.parse(text))],
  ])('accepts a data file that was saved again with %s', async (_description, reformat) => {
    await phone.restoreZip(editDataText(zip, reformat));
    expect(await phone.getSnapshot()).toEqual(await source.getSnapshot());
  });

  test('accepts a checksum computed as documented', async () => {
    await phone.restoreZip(editChunks(zip, ([{ settings }]) => (settings.salonName = 'Edited')));
    expect(phone.getState().salon.settings.salonName).toBe('Edited');
  });

  test('keeps a copy of the replaced salon, with its photos', async () => {
    const before = await phone.getSnapshot();
    await phone.restoreZip(zip);
    await phone.restart();
    const [copy] = await listCopies(phone.files);
    await phone.restoreCandidate(await phone.readCopy(copy));
    expect(await phone.getSnapshot()).toEqual(before);
  });

  test('renames a photo whose name is taken by different content', async () => {
    await phone.files.write(photoPath('ana.jpg'), 'another Ana');
    await phone.restoreZip(zip);
    expect((await phone.getSnapshot()).photos).toEqual((await source.getSnapshot()).photos);
    expect(await phone.files.readText(photoPath('ana.jpg'))).toBe('another Ana');
  });

  test('changes nothing if cancelled just before the swap', async () => {
    const before = await phone.getSnapshot();
    const candidate = await phone.readZip(zip);
    const job = createJob();
    job.report.mockImplementation((_step, fraction) => fraction >= 0.9 && job.cancel());
    await expect(phone.dispatch(restoreCandidate(candidate, job))).rejects.toThrow('Cancelled');
    await phone.restart();
    expect(await phone.getSnapshot()).toEqual(before);
  });

  test('can be cancelled while the picker is still copying the file', async () => {
    phone.files.pick.mockReturnValue(new Promise(() => undefined));
    const job = createJob();
    const reading = phone.dispatch(readPickedBackup(job));
    job.cancel();
    expect(await reading).toBeUndefined();
  });
});

describe('a rejected file changes nothing and reports the cause', () => {
  async function expectRejection(bytes, code) {
    const storedValues = new Map(phone.storage.values);
    const paths = [...phone.files.blobs.keys()];
    expect(await getProblem(phone.restoreZip(bytes))).toMatchObject({ code });
    expect(phone.storage.values).toEqual(storedValues);
    expect([...phone.files.blobs.keys()]).toEqual(paths);
  }

  const replaceText = (pattern, text) => editDataText(zip, (data) => data.replace(pattern, text));
  const editFirstRow = (field, changes) =>
    editChunks(zip, (chunks) =>
      Object.assign(chunks.flatMap((chunk) => chunk[field] ?? [])[0], changes),
    );

  test.each([
    ['a photo', 'foreign', () => strToU8('\xFF\xD8 JFIF')],
    ['a spreadsheet', 'foreign', () => zipSync({ 'xl/workbook.xml': strToU8('<x/>') })],
    ['an empty file', 'truncated', () => new Uint8Array()],
    ['half a download', 'truncated', () => zip.slice(0, zip.length / 2)],
    ['unrelated JSON', 'altered', () => setEntry(zip, DATA_FILE, '{"clients":[]}')],
    ['a missing last line', 'altered', () => replaceText(/\{"sha256".*\n$/, '')],
    ['a missing chunk', 'altered', () => replaceText(/^\{"bookings".*\n/m, '')],
    ['appended text', 'altered', () => editDataText(zip, (data) => `${data}x`)],
    ['an edited amount', 'altered', () => replaceText('"price":', '"price":1')],
    ['a space added inside a value', 'altered', () => replaceText('"name":"ana"', '"name":"an a"')],
    ['a swapped photo', 'altered', () => setEntry(zip, 'photos/bo.jpg', 'document/photos/xx.jpg')],
    [
      'a missing photo',
      'altered',
      () => editEntries(zip, ({ 'photos/bo.jpg': _, ...rest }) => rest),
    ],
    ['an invalid record', 'altered', () => editFirstRow('clients', { balance: -1 })],
    [
      'a path as a photo name',
      'altered',
      () => editFirstRow('files', { name: '../photos/ana.jpg' }),
    ],
    ['a newer schema', 'newer', () => replaceText('"schemaVersion":1', '"schemaVersion":999')],
    ['a parent path', 'unsafePath', () => setEntry(zip, 'photos/../../x.jpg')],
    ['a Windows parent path', 'unsafePath', () => setEntry(zip, '..\\x.jpg')],
    ['an absolute path', 'unsafePath', () => setEntry(zip, '/x.jpg')],
    ['two backups', 'several', () => setEntry(zip, `older/${DATA_FILE}`)],
  ])('%s: %s', (_description, code, createBytes) => expectRejection(createBytes(), code));

  const dataEntry = { path: DATA_FILE, size: 10 };
  const manyEntries = Array(BACKUP_LIMITS.files).fill({ path: 'x', size: 0 });

  test.each([
    ['a password', 'locked', [{ ...dataEntry, isEncrypted: true }]],
    ['an oversized data file', 'tooLarge', [{ ...dataEntry, size: BACKUP_LIMITS.dataBytes + 1 }]],
    ['an oversized total', 'tooLarge', [dataEntry, { path: 'x', size: BACKUP_LIMITS.totalBytes }]],
    ['too many entries', 'tooManyFiles', [dataEntry, ...manyEntries]],
    ['more than the free space', 'noSpace', [dataEntry, { path: 'x', size: 1024 ** 3 }]],
  ])('%s: %s', (_description, code, entries) => {
    phone.files.freeSpace = async () => 1024 ** 3;
    phone.backup.zip.list = async () => entries;
    return expectRejection(zip, code);
  });
});
