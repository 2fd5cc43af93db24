import { waitFor } from 'expo-router/testing-library';

import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createPhone, createSalonWithClients } from '../support/backup';
import { renderApp, screen, tap } from '../support/renderApp';

const backedUpSalon = createSalonWithClients('ana', 'bo');
const currentSalon = createSalonWithClients('cleo');

let source, zip;
beforeAll(async () => {
  source = await createPhone(backedUpSalon);
  zip = await source.createZip();
});

async function chooseFile({ files }, content) {
  await files.write('cache/picked/file', content);
  files.pick.mockResolvedValue({
    name: 'topcoat.zip',
    size: content.length,
    path: 'cache/picked/file',
  });
  await tap(/Choose a backup file/);
}

test('onboarding restores a backup and opens Home', async () => {
  const { services, stored } = await renderApp();
  await tap('Restore a backup');
  await chooseFile(services, zip);
  await tap('Restore');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect((await stored()).clients).toEqual(backedUpSalon.clients);
});

describe('the restore screen', () => {
  let services, stored;
  beforeEach(async () => {
    ({ services, stored } = await renderApp({ salon: currentSalon, url: '/restore' }));
  });

  test('previews a backup without changing anything', async () => {
    await chooseFile(services, zip);
    expect(await screen.findByText('1 client now, 2 in this backup')).toBeOnTheScreen();
    expect(await stored()).toEqual(currentSalon);
  });

  test('offers Undo after a restore', async () => {
    await chooseFile(services, zip);
    await tap('Replace my data');
    await tap('Undo');
    await screen.findByText('Restore undone');
    expect(await stored()).toEqual(currentSalon);
  });

  test('says that another kind of file is not a backup', async () => {
    await chooseFile(services, 'name,phone');
    expect(await screen.findByText(/This file isn’t a Topcoat backup/)).toBeOnTheScreen();
  });

  test('says that the swap could not be saved', async () => {
    await chooseFile(services, zip);
    services.storage.setMany = () => Promise.reject(new Error('Disk full'));
    await tap('Replace my data');
    expect(await screen.findByText(/The phone wouldn’t save the restored data/)).toBeOnTheScreen();
  });

  test('closes the progress dialog if the picker is cancelled', async () => {
    await tap(/Choose a backup file/);
    expect(screen.queryByRole('progressbar')).toBeNull();
  });
});

describe('the recovery screen', () => {
  let storage;
  beforeEach(() => {
    storage = createMemoryStorage(new Map(source.storage.values));
  });

  test('warns that a rescue is incomplete', async () => {
    storage.values.delete('bookings/2027-01/0');
    await renderApp({ storage });
    await tap('Rescue what can be read');
    expect(await screen.findByText(/Part of the data couldn’t be read/)).toBeOnTheScreen();
  });

  test('opens the salon if a retry succeeds', async () => {
    jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('I/O error'));
    await renderApp({ storage });
    await tap('Try again');
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test.each([
    ['Cancel', true],
    ['Replace', false],
  ])('after "%s", a value that cannot be copied is kept: %s', async (answer, expected) => {
    const unreadableKey = 'bookings/2027-01/0';
    const { getMany } = storage;
    storage.getMany = (keys) =>
      keys.includes(unreadableKey) ? Promise.reject(new Error('I/O error')) : getMany(keys);
    await renderApp({ storage });
    await tap(/Rescue what can be read/);
    await tap('Restore');
    await screen.findByText('Replace it without a copy?');
    await tap(answer);
    await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
    expect(storage.values.has(unreadableKey)).toBe(expected);
  });

  test('asks for an update, and offers no rescue, for data from a newer version', async () => {
    storage.values.set('index', '{"schemaVersion":999}');
    await renderApp({ storage });
    expect(await screen.findByText(/Update the app/)).toBeOnTheScreen();
    expect(screen.queryByText('Rescue what can be read')).toBeNull();
  });
});
