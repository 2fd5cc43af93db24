import { createSalon } from '../support/salon';
import { expect, test } from './support/app';

test('a row of the licence list opens its text', async ({ app, page }) => {
  await app.open({ salon: createSalon().salon, url: '/about' });
  await app.tap('Open-source licences');
  await app.tap(/^@callstack\/react-theme-provider/);
  await expect(page.getByRole('dialog')).toContainText('Permission is hereby granted');
});
