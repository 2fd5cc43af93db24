import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { test } from 'node:test';

import { chromium, expect } from '@playwright/test';

import { chromiumLaunchOptions } from '../../dev/tools/chromium';

const PORT = '8091';
const BUNDLE_TIMEOUT_MS = 600_000;

// The browser tests use an export, which Metro builds differently and which omits React's warnings.
test('the development server opens the demo salon with no console error', async (context) => {
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/start.ts', '--port', PORT], {
    stdio: 'ignore',
    env: { ...process.env, DATABASE_URL: '' },
  });
  context.after(() => server.kill());
  const browser = await chromium.launch(chromiumLaunchOptions());
  context.after(() => browser.close());
  const page = await browser.newPage();
  page.setDefaultTimeout(120_000);
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  await expect(() => fetch(`http://localhost:${PORT}/status`)).toPass({ timeout: 120_000 });
  await page.goto(`http://localhost:${PORT}/?sample=demo`, { timeout: BUNDLE_TIMEOUT_MS });
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByText('84 clients', { exact: true }).waitFor();

  assert.deepEqual(errors, []);
});
