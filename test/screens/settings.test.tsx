import { orderedPresets } from '@/rules/presets/menu';

import { pickDateTime, renderApp, screen, tap, type } from '../support/renderApp';
import { createSalon } from '../support/salon';

const getPresets = async (stored) => orderedPresets((await stored()).presets);

test('a new preset is stored with its price in minor units', async () => {
  const { salon } = createSalon({ currency: 'BRL' });
  const { stored } = await renderApp({ salon, url: '/presets' });
  await tap('Add a service');
  await type('Name', 'Chrome finish');
  await type('Price', '14,99');
  await type('Minutes', '15');
  await tap('Save');

  expect((await getPresets(stored)).at(-1)).toMatchObject({
    name: 'Chrome finish',
    price: 1499,
    durationMin: 15,
  });
});

test('an unreadable price shows a field error and keeps the typed name', async () => {
  const { stored } = await renderApp({ salon: createSalon().salon, url: '/presets' });
  await tap('Add a service');
  await type('Name', 'Chrome finish');
  await type('Price', 'ten');
  await tap('Save');

  expect(screen.getByText(/Enter an amount like/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Chrome finish')).toBeOnTheScreen();
  expect(await getPresets(stored)).toHaveLength(6);
});

test('presets can be reordered', async () => {
  const { stored } = await renderApp({ salon: createSalon().salon, url: '/presets' });
  await tap('Reorder');
  await tap('Move Gel Art up');

  const names = (await getPresets(stored)).map((preset) => preset.name);
  expect(names.slice(0, 2)).toEqual(['Gel Art', 'Basic Gel']);
});

test('deleting a booked preset deactivates it', async () => {
  const fixture = createSalon();
  fixture.addBooking(fixture.addClient(), '2027-03-11T10:00');
  const { stored } = await renderApp({ salon: fixture.salon, url: '/presets' });
  await tap(/Basic Gel/);
  await tap('Delete');
  await tap('Delete');

  expect((await getPresets(stored))[0]).toMatchObject({ name: 'Basic Gel', active: false });
});

test('shortening hours lists the bookings that are now outside them', async () => {
  const fixture = createSalon();
  fixture.addBooking(fixture.addClient({ name: 'Ana Lima' }), '2027-03-11T19:00');
  await renderApp({ salon: fixture.salon, url: '/hours' });
  await pickDateTime('Thursday, Closes', '18:00');
  await tap('Save');

  expect(
    screen.getByRole('heading', { name: '1 booking is outside your hours' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Ana Lima')).toBeOnTheScreen();
});

test('changing the currency previews it, then relabels without converting', async () => {
  const { salon } = createSalon({ currency: 'USD' });
  const { stored } = await renderApp({ salon, url: '/settings' });
  await tap(/Currency/);
  await tap(/EUR/, 'radio');
  expect(screen.getByText(/\$45\.00 becomes €45\.00/)).toBeOnTheScreen();
  await tap('Change');

  expect((await stored()).settings.currency).toBe('EUR');
  expect((await getPresets(stored))[0].price).toBe(4500);
});

test('a currency that would lose decimals is refused without a confirmation', async () => {
  const fixture = createSalon({ currency: 'USD' });
  fixture.addBooking(fixture.addClient(), '2027-03-10T10:00', { price: 4550 });
  await renderApp({ salon: fixture.salon, url: '/settings' });
  await tap(/Currency/);
  await tap(/KRW/, 'radio');

  expect(screen.getByText(/KRW has no decimals.*\$45\.50/)).toBeOnTheScreen();
});

test('the chosen theme is stored', async () => {
  const { stored } = await renderApp({ salon: createSalon().salon, url: '/settings' });
  await tap('Dark', 'radio');

  expect((await stored()).settings.theme).toBe('dark');
});

test('About shows the app version', async () => {
  await renderApp({ salon: createSalon().salon, url: '/about', device: { appVersion: '3.1.4' } });

  expect(screen.getByText('Version 3.1.4')).toBeOnTheScreen();
});
