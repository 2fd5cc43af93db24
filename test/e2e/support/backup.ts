import { photoNamesIn, photoPath, thumbnailPath } from '@/rules/photoFiles';

import { test as base, driveApp, expect } from './app';

/** The SHA-256 of each file in the browser's stand-in file system. Rejects if one is missing. */
const hashStoredFiles = (page, paths) =>
  page.evaluate(async (paths) => {
    const awaitRequest = (request) =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
        // Only the app may create the database.
        request.onupgradeneeded = () => request.transaction.abort();
      });
    const database = await awaitRequest(indexedDB.open('topcoat-files'));
    const hashes = {};
    for (const path of paths) {
      const blob = await awaitRequest(database.transaction('files').objectStore('files').get(path));
      const digest = await crypto.subtle.digest('SHA-256', await blob.arrayBuffer());
      hashes[path] = new Uint8Array(digest).join();
    }
    return hashes;
  }, paths);

const createPhone = (app, page) => ({
  ...app,
  page,
  /** A row's accessible name is its title followed by its detail. */
  tapRow: (title) => page.getByRole('button', { name: title }).last().click(),
  /** Every stored record, setting and photo, except `lastBackupAt`, which a backup updates. */
  async getSnapshot() {
    const salon = await app.stored();
    const paths = [...photoNamesIn(salon)].flatMap((name) => [
      photoPath(name),
      thumbnailPath(name),
    ]);
    const settings = { ...salon.settings, lastBackupAt: undefined };
    return { ...salon, settings, photoHashes: await hashStoredFiles(page, paths) };
  },
  waitForDailyCopy: () =>
    expect(() => hashStoredFiles(page, ['document/copies/1/metadata.json'])).toPass(),
  /** Stops at the "Saved it?" dialog, and returns the download. */
  async shareBackup(target = 'Local file') {
    const [download] = await Promise.all([page.waitForEvent('download'), this.tapRow(target)]);
    return download;
  },
  async chooseBackupFile(file) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      this.tapRow('Choose a backup file'),
    ]);
    await chooser.setFiles(file);
  },
});

/** `newPhone` is a separate browser profile, which shares no storage with `phone`. */
export const test = base.extend({
  phone: ({ app, page }, use) => use(createPhone(app, page)),
  newPhone: async ({ browser, baseURL }, use) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    const app = await driveApp(page, baseURL);
    await use(createPhone(app, page));
    await context.close();
    expect(app.problems).toEqual([]);
  },
});

export { expect };
