import { saveClient } from '@/rules/client/saveClient';
import { changePreferences } from '@/rules/settings/preferences';
import { hasNewWork, recordBackup, watchForNewWork } from '@/store/backup/newWork';
import { perform } from '@/store/salonThunks';

import { createPhone, createSalonWithClients } from '../support/backup';
import { NOW } from '../support/salon';

let phone;
beforeEach(async () => {
  phone = await createPhone(createSalonWithClients('ana'));
  phone.dispatch(watchForNewWork());
  await phone.dispatch(recordBackup(NOW));
});

test('a record saved after a backup is new work, also after a restart', async () => {
  await phone.dispatch(perform(saveClient, { name: 'Bo' }));
  await phone.restart();
  expect(await phone.dispatch(hasNewWork())).toBe(true);
});

test('a changed setting is not new work', async () => {
  await phone.dispatch(perform(changePreferences, { theme: 'dark' }));
  expect(await phone.dispatch(hasNewWork())).toBe(false);
});

test('a restored backup is not new work', async () => {
  const newPhone = await createPhone();
  await newPhone.restoreZip(await phone.createZip());
  expect(await newPhone.dispatch(hasNewWork())).toBe(false);
});
