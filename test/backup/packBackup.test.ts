import { unzipSync } from 'fflate';

import { photoPath } from '@/rules/photoFiles';
import { packBackup } from '@/store/backup/packBackup';

import { createJob, createPhone, createSalonWithClients, getProblem } from '../support/backup';
import { getDataText } from '../support/zipEdits';

const RESERVED_BYTES = 20 * 1024 ** 2;

let phone;
beforeEach(async () => {
  phone = await createPhone(createSalonWithClients('ana', 'bo'));
});

const listZipEntries = async () => Object.keys(unzipSync(await phone.createZip())).sort();

test('a backup holds one data file and only the referenced photos', async () => {
  await phone.files.write(photoPath('deleted.jpg'), 'unreferenced');
  expect(await listZipEntries()).toEqual([
    'photos/ana.jpg',
    'photos/bo.jpg',
    'thumbnails/ana.jpg',
    'thumbnails/bo.jpg',
    'topcoat-backup.json',
  ]);
});

test('the data file is valid JSON', async () => {
  expect(JSON.parse(getDataText(await phone.createZip()))).toMatchObject({
    format: 'topcoat-backup',
    schemaVersion: 1,
  });
});

test('the file name holds the local date and time', async () => {
  const { zip } = await phone.dispatch(packBackup(createJob()));
  expect(zip).toMatch(/\/topcoat-2027-03-10-0800\.zip$/);
});

test('a missing photo file is skipped', async () => {
  await phone.files.remove(photoPath('ana.jpg'));
  expect((await phone.readZip(await phone.createZip())).unpacked).toHaveLength(3);
});

test('too little space for the photos reports the missing bytes', async () => {
  phone.files.freeSpace = async () => RESERVED_BYTES;
  expect(await getProblem(phone.createZip())).toEqual({ code: 'noSpace', bytes: 196 });
});

test('too little space for the data file is reported', async () => {
  phone.files.freeSpace = async () => RESERVED_BYTES + 200;
  expect(await getProblem(phone.createZip())).toMatchObject({ code: 'noSpace' });
});

test('cancelling leaves no temporary files', async () => {
  const job = createJob();
  job.report.mockImplementation((_step, fraction) => fraction > 0.5 && job.cancel());
  await expect(phone.dispatch(packBackup(job))).rejects.toThrow('Cancelled');
  expect(await phone.files.list('cache/backup')).toEqual([]);
});
