import { act, waitFor } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import { signIn } from '@/store/backup/cloudAccount';
import { uploadBackup } from '@/store/backup/cloudCopies';

import { createJob, createPhone, createSalonWithClients, createWork } from '../support/backup';
import { renderApp, screen, tap } from '../support/renderApp';
import { createSalon, NOW } from '../support/salon';

const salon = createSalonWithClients('ana', 'bo');
const withSettings = (changes) => ({ ...salon, settings: { ...salon.settings, ...changes } });
const renderBackupScreen = (overrides = {}) => renderApp({ salon, url: '/backup', ...overrides });

describe('a file backup', () => {
  test.each([
    ['Yes, saved', NOW],
    ['Not yet', undefined],
  ])('answered with "%s" sets lastBackupAt to %s', async (answer, expected) => {
    const { stored } = await renderBackupScreen();
    await tap(/Local file/);
    await tap(answer);
    expect((await stored()).settings.lastBackupAt).toBe(expected);
  });

  test('to a target that confirms the save asks no question', async () => {
    await renderBackupScreen();
    await tap(/Google Drive/);
    expect(await screen.findByText('Backup saved')).toBeOnTheScreen();
  });

  test('warns about an invalid row and names its client', async () => {
    const fixture = createSalon();
    fixture.addClient({ name: 'Ana', birthday: '02-30' });
    await renderBackupScreen({ salon: fixture.salon });
    await tap(/Google Drive/);
    expect(await screen.findByText(/Clients to check: Ana$/)).toBeOnTheScreen();
  });

  test('to Drive shows the offline message without a connection', async () => {
    await renderBackupScreen({ device: { isOnline: async () => false } });
    await tap(/Google Drive/);
    expect(await screen.findByText('Offline — try later')).toBeOnTheScreen();
  });
});

describe('a slow backup', () => {
  let services;
  beforeEach(async () => {
    ({ services } = await renderBackupScreen());
    services.backup.zip.pack = (_directory, _zip, { onProgress, signal }) => {
      onProgress(0.4);
      return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    };
    await tap(/Local file/);
    await screen.findByText('Packing the backup');
  });

  test('shows its progress', () => {
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  });

  if (Platform.OS === 'android') {
    test('is cancelled by the back button', async () => {
      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
      await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
    });
  }

  test('can be cancelled without sharing anything', async () => {
    await tap('Cancel');
    await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });
});

describe('a cloud backup', () => {
  let cloud;
  beforeEach(async () => {
    ({ cloud } = (await renderBackupScreen()).services);
    await tap('Login with Kakao');
    await screen.findByText('No backups in this account yet');
  });

  test('is shown with its date and size', async () => {
    await tap(/Back up to the cloud/);
    expect(await screen.findByText(/^Latest: .* · [\d.]+\sKB$/)).toBeOnTheScreen();
  });

  test('waits for confirmation if another phone uploaded the latest copy', async () => {
    const otherPhone = await createPhone(salon, { cloudServer: cloud.server });
    await otherPhone.dispatch(signIn());
    const { copy } = await otherPhone.dispatch(uploadBackup(createJob()));
    await tap(/Back up to the cloud/);
    expect(await screen.findByText('The cloud has a different backup')).toBeOnTheScreen();
    expect(await cloud.backend.listCopies(createWork())).toEqual([copy]);
  });

  test('asks for a new sign-in after a 401', async () => {
    cloud.server.sessions.clear();
    await tap(/Back up to the cloud/);
    expect(await screen.findByRole('button', { name: 'Login with Kakao' })).toBeOnTheScreen();
    expect(screen.getByText('Please sign in with Kakao again.')).toBeOnTheScreen();
  });

  test("shows the server's message for any other refusal", async () => {
    cloud.server.behaviour = 'refuse';
    await tap(/Back up to the cloud/);
    expect(await screen.findAllByText(/The test server is set to refuse/)).not.toEqual([]);
  });

  test('shows the offline message after 15 seconds without progress', async () => {
    cloud.server.behaviour = 'timeout';
    await tap(/Back up to the cloud/);
    await act(() => jest.advanceTimersByTimeAsync(15_000));
    expect(screen.getByText('Offline — try later')).toBeOnTheScreen();
  });

  test.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('account deletion answered with "%s" leaves %i accounts', async (answer, expectedCount) => {
    await tap('Delete my cloud account');
    await tap(answer);
    expect(cloud.server.accounts.size).toBe(expectedCount);
  });
});

test('a build without a server says that cloud backup is not set up', async () => {
  await renderBackupScreen({ cloud: undefined });
  expect(screen.getByText(/Cloud backup is not set up/)).toBeOnTheScreen();
});

test.each([
  ['2027-02-24T20:00', 1],
  ['2027-02-25T08:00', 0],
])(
  'with the last backup at %s, Home shows %i backup reminders',
  async (lastBackupAt, expectedCount) => {
    await renderApp({ salon: withSettings({ lastBackupAt }) });
    await act(() => jest.advanceTimersByTimeAsync(0));
    expect(screen.queryAllByText('Time for a backup')).toHaveLength(expectedCount);
  },
);

test('a screen view reports the route pattern and not the id', async () => {
  const [[client]] = Object.values(salon.clients);
  const send = jest.fn(async () => undefined);
  await renderApp({
    salon: withSettings({ analyticsOptIn: true }),
    url: `/client/${client.id}`,
    analytics: { send },
  });
  expect(send).toHaveBeenLastCalledWith({ name: 'screen_view', route: '/client/[id]' });
});
