import { expect, test } from './support/app';
import {
  findHorizontalOverflow,
  findSeriousAxeViolations,
  findUnresolvedText,
} from './support/audit';
import { resolveRoute, ROUTE_PATTERNS } from './support/routes';

const LOCALES = ['en-US', 'ko-KR', 'ja-JP', 'vi-VN', 'th-TH', 'pt-BR'];

const getHeadingColor = (page) =>
  page
    .getByRole('heading')
    .first()
    .evaluate((heading) => getComputedStyle(heading).getPropertyValue('--color-main'));

async function auditTheme(page, label) {
  expect.soft(await findUnresolvedText(page), label).toEqual([]);
  expect.soft(await findHorizontalOverflow(page), label).toEqual([]);
  expect.soft(await findSeriousAxeViolations(page), label).toEqual([]);
}

/** Retries, because Chromium drops the change event if the page reads the media query first. */
const switchToDarkTheme = (page, lightColor) =>
  expect(async () => {
    await page.emulateMedia({ colorScheme: 'light' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect.poll(() => getHeadingColor(page), { timeout: 3000 }).not.toBe(lightColor);
  }).toPass({ timeout: 60_000 });

async function auditBothThemes(page, route) {
  const lightColor = await getHeadingColor(page);
  await auditTheme(page, `${route}, light`);
  await switchToDarkTheme(page, lightColor);
  await auditTheme(page, `${route}, dark`);
  await page.emulateMedia({ colorScheme: 'light' });
}

for (const locale of LOCALES) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 360, height: 640 } });

    test('every route of a full salon passes the audit', async ({ app, page }) => {
      test.setTimeout(900_000);
      await app.open({ url: '/?sample=demo' });
      const salon = await app.stored();
      expect(salon.settings.language).toBe(locale.slice(0, 2));
      const { missing } = require(
        `../../src/i18n/locales/${salon.settings.language}/common`,
      ).default;
      for (const pattern of ROUTE_PATTERNS) {
        await page.goto(resolveRoute(pattern, salon));
        await auditBothThemes(page, pattern);
        const isNotFound = await page.getByText(missing.title).isVisible();
        expect.soft(isNotFound, pattern).toBe(pattern === '/+not-found');
      }
    });

    test('onboarding passes the audit', async ({ app, page }) => {
      await app.open();
      await expect(page).toHaveURL('/welcome');
      await auditBothThemes(page, '/welcome');
    });

    test('the recovery screen passes the audit', async ({ app, page }) => {
      await app.open();
      await app.writeStoredValues([['index', '{"truncated']]);
      await page.reload();
      await expect(page).toHaveURL('/recovery');
      await auditBothThemes(page, '/recovery');
    });
  });
}

test('the app is a centred column in a wide window', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.open({ url: '/?sample=demo' });
  const { x, width } = await page.getByRole('tablist').boundingBox();
  expect(width).toBeLessThanOrEqual(640);
  expect(x + width / 2).toBeCloseTo(640, 0);
});
