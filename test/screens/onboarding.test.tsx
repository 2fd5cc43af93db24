import { allRows } from '@/rules/salon/queries';

import { pickDateTime, renderApp, screen, tap } from '../support/renderApp';

test('a Vietnamese speaker in California gets Vietnamese presets priced in dollars', async () => {
  const { stored } = await renderApp({ device: { languages: ['vi'], region: 'US' } });
  await tap('Tiếp tục');
  await tap('Mở tiệm của tôi');

  expect(await screen.findByRole('tab', { name: 'Trang chủ' })).toBeOnTheScreen();
  const salon = await stored();
  expect(salon.settings.currency).toBe('USD');
  expect(allRows(salon.presets)).toHaveLength(6);
  expect(allRows(salon.presets)[0]).toMatchObject({ name: 'Sơn gel', price: 4500 });
});

test('hours are clamped with a word, and refused when they run backwards', async () => {
  const { stored } = await renderApp();
  await tap('Continue');
  await pickDateTime('Monday, Closes', '22:00');
  expect(screen.getByText('Saved as 21:00')).toBeOnTheScreen();

  await pickDateTime('Tuesday, Opens', '21:00');
  await tap('Open my salon');
  expect(screen.getByText('Tuesday: Opening must be before closing.')).toBeOnTheScreen();
  expect(await stored()).toBeUndefined();
});
