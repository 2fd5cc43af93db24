import { Image } from 'expo-image';
import { act, fireEvent } from 'expo-router/testing-library';

import { ZoomPager } from '@/components/portfolio/viewer/ZoomPager';
import { photoPath } from '@/rules/photoFiles';
import { allRows } from '@/rules/salon/queries';

import { addPortfolioItem } from '../support/nails';
import { renderApp, screen, tap, type } from '../support/renderApp';
import { createSalon } from '../support/salon';

let fixture, client;

beforeEach(() => {
  fixture = createSalon();
  client = fixture.addClient();
});

async function openRoute(url) {
  const app = await renderApp({ salon: fixture.salon, url });
  return { ...app, getStoredItems: async () => allRows((await app.stored()).portfolio) };
}

describe('form', () => {
  test('saves a photo for the client in the route, dated today', async () => {
    const { getStoredItems } = await openRoute(`/portfolio/new?clientId=${client.id}`);
    await tap('After: Add a photo');
    await tap('Take a photo');
    await type('Caption', 'French');
    await tap('Save');
    expect(await getStoredItems()).toMatchObject([
      { clientId: client.id, date: '2027-03-10', caption: 'French', afterUri: expect.any(String) },
    ]);
  });

  test('shows an error when saved with no photo', async () => {
    await openRoute('/portfolio/new');
    await tap('Save');
    expect(screen.getByText('Add a before or an after photo first.')).toBeOnTheScreen();
  });

  test('links to the system settings when the camera is denied', async () => {
    const { services } = await openRoute('/portfolio/new');
    services.photos.pick.mockResolvedValueOnce({ status: 'denied' });
    await tap('Before: Add a photo');
    await tap('Take a photo');
    await tap('Open Settings');
    expect(services.device.openSettings).toHaveBeenCalledTimes(1);
  });

  test('swaps the before and after photos', async () => {
    const item = addPortfolioItem(fixture, { beforeUri: 'a.jpg', afterUri: 'b.jpg' });
    const { getStoredItems } = await openRoute(`/portfolio/${item.id}/edit`);
    await tap('Swap before and after');
    await tap('Save');
    expect(await getStoredItems()).toMatchObject([{ beforeUri: 'b.jpg', afterUri: 'a.jpg' }]);
  });

  test('asks before discarding an unsaved photo', async () => {
    await openRoute('/portfolio');
    await tap('Add photos');
    await tap('After: Add a photo');
    await tap('Choose from library');
    await tap('Back');
    await tap('Keep editing');
    expect(screen.getByRole('button', { name: 'After: Replace photo' })).toBeOnTheScreen();
  });

  test('a booking adds the after photo to the item that has the before photo', async () => {
    const bookingId = fixture.addBooking(client, '2027-03-10T10:00').id;
    const fields = { clientId: client.id, bookingId, beforeUri: 'a.jpg' };
    addPortfolioItem(fixture, { ...fields, afterUri: undefined });
    const { getStoredItems } = await openRoute(`/booking/${bookingId}`);
    await tap('Add the after photo');
    await tap('Take a photo');
    await tap('Save');
    expect(await getStoredItems()).toMatchObject([{ ...fields, afterUri: expect.any(String) }]);
  });
});

describe('viewer', () => {
  async function openViewer(fields = {}) {
    const item = addPortfolioItem(fixture, { beforeUri: 'before.jpg', ...fields });
    const app = await openRoute(`/portfolio/${item.id}`);
    for (const name of ['before.jpg', 'after.jpg'])
      await app.services.files.write(photoPath(name), name);
    return app;
  }

  test('shares the photo that is shown', async () => {
    const { services } = await openViewer();
    await tap('Before', 'radio');
    await tap('Share');
    const [[path, mimeType]] = services.sharing.shareFile.mock.calls;
    expect([await services.files.readText(path), mimeType]).toEqual(['before.jpg', 'image/jpeg']);
  });

  test('does not share when the do-not-post warning is cancelled', async () => {
    const { services } = await openViewer({ clientId: fixture.addClient({ doNotPost: true }).id });
    await tap('Share');
    await tap('Cancel');
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });

  test('reports a missing file instead of sharing it', async () => {
    await openViewer({ afterUri: 'missing.jpg' });
    await tap('Share');
    expect(screen.getByText('That photo’s file is no longer on this phone.')).toBeOnTheScreen();
  });

  test('shows a message in place of a photo that fails to load', async () => {
    await openViewer({ beforeUri: undefined });
    const [pager] = screen.UNSAFE_getByType(ZoomPager).children;
    const nativeEvent = { layout: { width: 390, height: 520 } };
    await act(async () => fireEvent(pager, 'layout', { nativeEvent }));
    await act(async () => screen.UNSAFE_getAllByType(Image)[0].props.onError());
    expect(screen.getByText('That photo’s file is no longer on this phone.')).toBeOnTheScreen();
  });

  test('undoes a deletion', async () => {
    const { getStoredItems } = await openViewer();
    await tap('Delete');
    await tap('Delete');
    expect(await getStoredItems()).toEqual([]);
    await tap('Undo');
    expect(await getStoredItems()).toEqual(fixture.rows('portfolio'));
  });
});

test.each(['/portfolio/gone', '/portfolio/gone/edit', '/poster/gone', '/nail-chart/gone'])(
  '%s shows the screen for a deleted record',
  async (url) => {
    await openRoute(url);
    expect(screen.getByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
  },
);
