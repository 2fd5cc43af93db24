import { test as base, expect } from '@playwright/test';

import { readSalon } from '@/store/persistence/readSalon';

import { storeSalon } from '../../../dev/samples/storeSalon';
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { NOW } from '../../support/salon';

/** Reads the database that AsyncStorage keeps in a browser, after writing any entries given. */
const exchangeStoredValues = (page, entries = []) =>
  page.evaluate(
    (entries) =>
      new Promise((resolve, reject) => {
        const opening = indexedDB.open('topcoat-salon', 1);
        opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
        opening.onerror = () => reject(opening.error);
        opening.onsuccess = () => {
          const transaction = opening.result.transaction('entries', 'readwrite');
          const store = transaction.objectStore('entries');
          for (const [key, value] of entries) store.put(value, key);
          const [keys, values] = [store.getAllKeys(), store.getAll()];
          transaction.oncomplete = () => {
            opening.result.close();
            resolve(keys.result.map((key, at) => [key, values.result[at]]));
          };
        };
      }),
    entries,
  );

/** Drives the app on one page. Only its own files, and any origins allowed here, can be reached. */
export async function driveApp(page, baseURL) {
  const allowedOrigins = new Set([new URL(baseURL).origin]);
  const problems = [];
  page.on('pageerror', (error) => problems.push(String(error.stack)));
  page.on('console', (line) => {
    const isOurs = !line.text().startsWith('Failed to load resource');
    if (line.type() === 'error' && isOurs) problems.push(line.text());
  });
  await page.route(
    (url) => !allowedOrigins.has(url.origin),
    (route) => {
      problems.push(`Tried to reach ${route.request().url()}`);
      return route.abort();
    },
  );
  // An empty page on the app's origin, from which its storage can be written before launch.
  const blankUrl = `${baseURL}/blank`;
  await page.route(blankUrl, (route) => route.fulfill({ contentType: 'text/html', body: '' }));

  const app = {
    problems,
    allowOrigin: (address) => allowedOrigins.add(new URL(address).origin),
    /** Launches at a route, with the clock running on from `now`. With no salon it is fresh. */
    async open({ salon = undefined, url = '/', now = NOW } = {}) {
      await page.goto(blankUrl);
      await page.clock.setSystemTime(await page.evaluate((time) => Date.parse(time), now));
      if (salon) {
        const storage = createMemoryStorage();
        await storeSalon(storage, salon);
        await app.writeStoredValues([...storage.values]);
      }
      await page.goto(baseURL + url);
      await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 90_000 });
    },
    writeStoredValues: (entries) => exchangeStoredValues(page, entries),
    /** The salon as a restart would find it. */
    stored: async () =>
      (await readSalon(createMemoryStorage(new Map(await exchangeStoredValues(page))))).salon,
    /** Taps the last control of that name, which is the one on top. */
    tap: (name, role = 'button') => page.getByRole(role, { name, exact: true }).last().click(),
    openTab: (name) => app.tap(name, 'tab'),
    field: (label) =>
      page
        .getByLabel(label, { exact: true })
        .and(page.locator('input:visible, textarea:visible'))
        .last(),
    /** Text on the screen in front; screens behind it stay in the page. */
    text: (text) =>
      page.getByText(text).and(page.locator(':visible:not([aria-hidden=true] *)')).first(),
    /** What the browser's stand-ins say that a phone would have done. */
    phonePanel: page.getByRole('complementary', { name: 'On a phone' }),
  };
  return app;
}

export const test = base.extend({
  // British English, so that times read 19:30.
  locale: 'en-GB',
  app: async ({ page, baseURL }, use) => {
    const app = await driveApp(page, baseURL);
    await use(app);
    expect(app.problems).toEqual([]);
  },
});

export { expect };
