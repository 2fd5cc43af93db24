import { photoPath } from '@/rules/photoFiles';
import { updateRow } from '@/rules/salon/changes';
import { allRows } from '@/rules/salon/queries';
import { accept } from '@/rules/salon/rule';
import { ensureDailyCopy } from '@/store/backup/dailyCopy';
import { listCopies } from '@/store/backup/deviceCopies';
import { listStoredPhotoNames } from '@/store/backup/photoSweep';
import { perform } from '@/store/salonThunks';

import { createPhone, createSalonWithClients, getProblem } from '../support/backup';
import { createSalon } from '../support/salon';

const removePhoto = (salon) =>
  accept('clientSaved', [updateRow('clients', allRows(salon.clients)[0], { photoUri: undefined })]);

let phone;
beforeEach(async () => {
  phone = await createPhone(createSalonWithClients('ana'));
});

/** Each day is a month and a day of 2027, such as `03-10`. */
async function launchOnDays(...days) {
  for (const day of days) {
    await phone.restart(`2027-${day}T08:00`);
    await phone.dispatch(ensureDailyCopy());
  }
}

const listCopyDays = async () =>
  (await listCopies(phone.files)).map(({ takenAt }) => takenAt.slice(5, 10));
const listPhotos = () => listStoredPhotoNames(phone.files);

describe('the daily copy', () => {
  test('is taken once a day', async () => {
    await launchOnDays('03-10', '03-11', '03-11');
    expect(await listCopyDays()).toEqual(['03-11', '03-10']);
  });

  test('is removed once there are seven later ones', async () => {
    const laterDays = ['03-11', '03-12', '03-13', '03-14', '03-20', '03-28', '06-30'];
    await launchOnDays('03-10', ...laterDays);
    expect((await listCopyDays()).reverse()).toEqual(laterDays);
  });

  test('is retained after a week with the clock set ahead', async () => {
    await launchOnDays('12-01', '12-02', '12-03', '12-04', '12-05', '12-06', '12-07', '03-10');
    expect((await listCopyDays())[0]).toBe('03-10');
  });

  test('is not taken of an empty salon', async () => {
    phone = await createPhone(createSalon().salon);
    await launchOnDays('03-10');
    expect(await listCopyDays()).toEqual([]);
  });

  test('preserves a page that spans several chunks', async () => {
    const fixture = createSalon();
    const client = fixture.addClient();
    for (let index = 0; index < 600; index++) fixture.addBooking(client, '2027-03-12T10:00');
    phone = await createPhone(fixture.salon);
    await launchOnDays('03-10');
    const [copy] = await listCopies(phone.files);
    expect((await phone.readCopy(copy)).salon).toEqual(fixture.salon);
  });

  test('is discarded if it leaves too little space for saving', async () => {
    await launchOnDays('03-10');
    phone.files.freeSpace = async () => 1024;
    expect(await getProblem(launchOnDays('03-11'))).toMatchObject({ code: 'noSpace' });
    expect(await phone.files.list('document/copies')).toEqual(['1']);
  });
});

describe('the photo sweep', () => {
  test('deletes a photo only when no copy references it', async () => {
    await launchOnDays('03-10');
    await phone.dispatch(perform(removePhoto));
    await launchOnDays('03-11', '03-12', '03-13', '03-14', '03-15', '03-16');
    expect(await listPhotos()).toEqual(['ana.jpg']);
    await launchOnDays('03-17');
    expect(await listPhotos()).toEqual([]);
  });

  test('keeps the photos of a replaced salon for 30 days', async () => {
    await phone.restoreCandidate({ salon: createSalonWithClients('bo') });
    await launchOnDays('04-09');
    expect(await listPhotos()).toEqual(['ana.jpg']);
    await launchOnDays('04-10');
    expect(await listPhotos()).toEqual([]);
  });

  test('keeps the photo of a form that stays open for days', async () => {
    await launchOnDays('03-10');
    await phone.files.write(photoPath('2027-03-10-form.jpg'), 'photo');
    phone.clock.set('2027-03-15T08:00');
    await phone.dispatch(ensureDailyCopy());
    expect(await listPhotos()).toContain('2027-03-10-form.jpg');
  });

  test('keeps an unreferenced photo until the second day after it was stored', async () => {
    await phone.files.write(photoPath('2027-03-10-camera.jpg'), 'photo');
    await launchOnDays('03-11');
    expect(await listPhotos()).toContain('2027-03-10-camera.jpg');
    await launchOnDays('03-12');
    expect(await listPhotos()).toEqual(['ana.jpg']);
  });

  test.each([
    ['failed to load', (values) => values.set('index', '{')],
    ['is absent', (values) => values.clear()],
  ])('does not run if the salon %s', async (_description, damageStorage) => {
    damageStorage(phone.storage.values);
    await launchOnDays('03-20');
    expect(await listPhotos()).toEqual(['ana.jpg']);
  });

  test('does not run while a change is unsaved', async () => {
    phone.storage.setMany = () => Promise.reject(new Error('No space'));
    await phone.dispatch(perform(removePhoto));
    await phone.dispatch(ensureDailyCopy());
    expect(await listPhotos()).toEqual(['ana.jpg']);
  });

  test('waits for a restore that is importing photos', async () => {
    const source = await createPhone(createSalonWithClients('bo', 'cleo'));
    const candidate = await phone.readZip(await source.createZip());
    const { move } = phone.files;
    const sweeps = [];
    phone.files.move = async (from, to) => {
      await move(from, to);
      sweeps.push(phone.dispatch(ensureDailyCopy()));
      await new Promise((resolve) => setTimeout(resolve, 5));
    };
    await phone.restoreCandidate(candidate);
    await Promise.all(sweeps);
    expect(await phone.getSnapshot()).toEqual(await source.getSnapshot());
  });
});
