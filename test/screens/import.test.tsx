import iconv from 'iconv-lite';

import { MAX_IMPORT_BYTES } from '@/constants/import';
import { importClients } from '@/rules/import/importClients';
import { allRows } from '@/rules/salon/queries';

import { renderApp, screen, tap, type } from '../support/renderApp';
import { createSalon } from '../support/salon';

const PICKED_PATH = 'cache/picked/list';

async function renderAt(url, fixture = createSalon()) {
  const app = await renderApp({ salon: fixture.salon, url });
  return { ...app, getStoredClients: async () => allRows((await app.stored()).clients) };
}

async function chooseFile({ services }, content, size = content.length) {
  await services.files.write(PICKED_PATH, content);
  services.files.pick.mockResolvedValueOnce({ name: 'clients.csv', size, path: PICKED_PATH });
  await tap(/Choose a file/);
}

async function renderPreview(content, fixture = undefined) {
  const app = await renderAt('/import', fixture);
  await chooseFile(app, content);
  await tap('Continue');
  return app;
}

describe('a file', () => {
  test('is stored only after the preview is confirmed', async () => {
    const app = await renderPreview('Name,Phone\nAnna Lee,2015550123');
    expect(await app.getStoredClients()).toEqual([]);
    await tap('Import 1 client');
    await screen.findByText('1 client imported');
    expect(await app.getStoredClients()).toMatchObject([{ name: 'Anna Lee', phone: '2015550123' }]);
  });

  test('has its cached copy removed after reading', async () => {
    const { services } = await renderPreview('Name\nAnna Lee');
    expect(await services.files.sizeOf(PICKED_PATH)).toBeUndefined();
  });

  test('over 50 MB is refused without being read', async () => {
    const app = await renderAt('/import');
    const readBytes = jest.spyOn(app.services.files, 'readBytes');
    await chooseFile(app, 'Name\nAnna Lee', MAX_IMPORT_BYTES + 1);
    expect(await screen.findByText(/This file is over 50 MB/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalledWith(PICKED_PATH);
  });

  test('with no name column cannot continue', async () => {
    await chooseFile(await renderAt('/import'), 'Phone,Birthday\n2015550123,3/14');
    expect(await screen.findByText(/No names found/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('can send a skipped column to the notes', async () => {
    const app = await renderAt('/import');
    await chooseFile(app, 'Name,Email\nAnna Lee,anna@example.com');
    await tap(/Email/);
    await tap('Notes', 'radio');
    await tap('Continue');
    await tap('Import 1 client');
    await screen.findByText('1 client imported');
    expect(await app.getStoredClients()).toMatchObject([{ notes: 'Email: anna@example.com' }]);
  });
});

describe('the preview', () => {
  test('states the date order and swaps it', async () => {
    await renderPreview('Name,Birthday\nAnna Lee,05/06');
    expect(screen.getByText('Birthday: month first')).toBeOnTheScreen();
    await tap('Swap day and month: Birthday');
    expect(await screen.findByText('Jun 5')).toBeOnTheScreen();
  });

  test('shows the names again in a chosen encoding', async () => {
    await renderPreview(Uint8Array.from(iconv.encode('Name,Phone\nสมหญิง,0812345678', 'cp874')));
    await tap(/Text encoding/);
    await tap(/windows-874/, 'radio');
    expect(await screen.findByText('สมหญิง')).toBeOnTheScreen();
  });

  test('gives each problem its row, value and cause', async () => {
    await renderPreview('Name,Phone\nAnna Lee,2015550123\nBee Ng,555');
    await tap('1 Problems', 'radio');
    expect(screen.getByText('Row 3')).toBeOnTheScreen();
    expect(screen.getByText('Phone: 555')).toBeOnTheScreen();
    expect(screen.getByText('Not a phone number of 7 to 15 digits.')).toBeOnTheScreen();
  });

  test('imports a duplicate that is marked Add anyway', async () => {
    const fixture = createSalon();
    fixture.addClient({ name: 'Anna Lee' });
    const app = await renderPreview('Name\nAnna Lee', fixture);
    await tap('1 Duplicates', 'radio');
    await tap('Add anyway: Anna Lee', 'checkbox');
    await tap('Import 1 client');
    await screen.findByText('1 client imported');
    expect(await app.getStoredClients()).toHaveLength(2);
  });
});

describe('pasted text', () => {
  async function renderPastedList() {
    await renderAt('/import');
    await tap(/Paste a list/);
    await type('Your list', 'Anna Lee 201 555 0123');
  }

  test('is still there after going back from the columns', async () => {
    await renderPastedList();
    await tap('Continue');
    await screen.findByText('Columns to import');
    await tap('Back');
    expect(screen.getByLabelText('Your list')).toHaveDisplayValue('Anna Lee 201 555 0123');
  });

  test('is not discarded without confirmation', async () => {
    await renderPastedList();
    await tap('Back');
    await tap('Keep editing');
    expect(screen.getByLabelText('Your list')).toHaveDisplayValue('Anna Lee 201 555 0123');
  });
});

describe('contacts', () => {
  test('Select all imports only the search results', async () => {
    const app = await renderAt('/import');
    await tap(/Phone contacts/);
    await type('Name or phone', 'dang');
    await tap('Select all');
    await tap('Continue');
    await tap('Import 1 client');
    await screen.findByText('1 client imported');
    expect(await app.getStoredClients()).toMatchObject([
      { name: 'Đặng Thị Hoa', phone: '+84 91 234 5678', birthday: '02-29' },
    ]);
  });

  test('a denied permission offers the system settings', async () => {
    const { services } = await renderAt('/import');
    services.contacts.readAddressBook.mockResolvedValue({ access: 'denied', cards: [] });
    await tap(/Phone contacts/);
    await tap('Open Settings');
    expect(services.device.openSettings).toHaveBeenCalled();
  });

  test('a picked contact fills the client form', async () => {
    const app = await renderAt('/client/new');
    await tap('Fill in from contacts');
    await tap('Save');
    expect(await app.getStoredClients()).toMatchObject([
      { name: 'Anna Lee', phone: '+1 201 555 0123', birthday: '03-14' },
    ]);
  });

  test('a cancelled picker leaves the client form as typed', async () => {
    const { services } = await renderAt('/client/new');
    services.contacts.pickContact.mockResolvedValue({ status: 'cancelled' });
    await type('Name', 'Bee');
    await tap('Fill in from contacts');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bee');
  });
});

test('a refused undo names the client and what to cancel first', async () => {
  const fixture = createSalon();
  fixture.run(importClients, { clients: [{ details: { name: 'Anna Lee' } }] });
  fixture.addBooking(fixture.rows('clients')[0], '2027-03-11T10:00');
  await renderAt('/import', fixture);
  await tap('Undo');
  expect(screen.getByText('Anna Lee has a booking now. Cancel it first.')).toBeOnTheScreen();
});

test('merging can keep the other client’s name', async () => {
  const fixture = createSalon();
  const { id } = fixture.addClient({ name: 'Annie' });
  fixture.addClient({ name: 'Anna Lee' });
  const app = await renderAt(`/client/${id}`, fixture);
  await tap(/Merge with another client/);
  await tap(/Anna Lee/);
  await tap(/Anna Lee/, 'radio');
  await tap('Merge clients');
  expect(await app.getStoredClients()).toMatchObject([{ id, name: 'Anna Lee' }]);
});

test('exporting with no clients explains why nothing is shared', async () => {
  const { services } = await renderAt('/settings');
  await tap(/Export clients/);
  expect(screen.getByText('There are no clients to export yet.')).toBeOnTheScreen();
  expect(services.sharing.shareFile).not.toHaveBeenCalled();
});
