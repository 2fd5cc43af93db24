import { setTimeout } from 'node:timers/promises';

import { type Browser, chromium, type Page } from '@playwright/test';

import { palettes } from '@/theme/palette';

import { chromiumLaunchOptions } from '../chromium';
import { serveWebExport } from '../webExport';
import { PICTURES, type Scene } from './scenes';

const SETTLE_MS = 900;

async function openApp(browser: Browser, baseURL: string, query = '') {
  const page = await browser.newPage({
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
  });
  await page.clock.setSystemTime('2027-03-10T12:10Z');
  await page.goto(`/${query}`);
  await page.getByRole('heading').first().waitFor();
  return page;
}

async function captureScene(page: Page, [route, ...taps]: Scene, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.goto(route);
  for (const name of taps) {
    const findByRole = (role: 'button' | 'radio' | 'checkbox') =>
      page.getByRole(role, { name, exact: true });
    await findByRole('button').or(findByRole('radio')).or(findByRole('checkbox')).first().click();
    await setTimeout(SETTLE_MS);
  }
  await page.getByRole('heading').first().waitFor();
  await setTimeout(SETTLE_MS);
  return page.screenshot();
}

async function writePicture(page: Page, name: string, screenshots: Buffer[]) {
  const images = screenshots.map(
    (png) =>
      `<img style="border-radius:24px" src="data:image/png;base64,${png.toString('base64')}">`,
  );
  const style = `display:flex;gap:20px;padding:20px;width:max-content;background:${palettes.light.navy}`;
  await page.setContent(`<main style="${style}">${images.join('')}</main>`);
  await page.locator('main').screenshot({ path: `docs/pictures/${name}.jpg`, quality: 80 });
}

async function writeAllPictures() {
  const server = await serveWebExport();
  const browser = await chromium.launch(chromiumLaunchOptions());
  const freshInstall = await openApp(browser, server.url);
  const demoSalon = await openApp(browser, server.url, '?sample=demo');
  const outputPage = await browser.newPage();
  for (const [name, scenes] of Object.entries(PICTURES)) {
    const screenshots: Buffer[] = [];
    for (const scene of scenes) {
      const page = scene[0] === '/welcome' ? freshInstall : demoSalon;
      screenshots.push(await captureScene(page, scene, scene === scenes.at(-1) ? 'dark' : 'light'));
    }
    await writePicture(outputPage, name, screenshots);
  }
  await browser.close();
  server.stop();
}

void writeAllPictures();
