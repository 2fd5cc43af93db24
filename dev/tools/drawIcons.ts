import { writeFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { MARK } from '@/theme/mark';
import { palettes } from '@/theme/palette';

import { chromiumLaunchOptions } from './chromium';

const colors = palettes.light;

const mark = (scale: number) =>
  `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    ${MARK.map(({ path, color }) => `<path d="${path}" fill="${colors[color]}"/>`).join('')}
  </g>`;

const PICTURES = {
  icon: `<rect width="100" height="100" fill="${colors.navy}"/>${mark(1.05)}`,
  // Android may crop everything outside the middle two thirds.
  'adaptive-icon': mark(0.7),
  splash: `<circle cx="50" cy="50" r="50" fill="${colors.navy}"/>${mark(1)}`,
};

const NOTIFICATION_ICON = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="72" android:viewportHeight="72">
  <group android:translateX="-17" android:translateY="-14">
${MARK.map(({ path }) => `    <path android:fillColor="#FFFFFF" android:pathData="${path}" />`).join('\n')}
  </group>
</vector>
`;

async function drawIcons() {
  const browser = await chromium.launch(chromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const [name, shapes] of Object.entries(PICTURES)) {
    await page.setContent(
      `<svg style="position:fixed;inset:0" viewBox="0 0 100 100">${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
  await writeFile('assets/notification_icon.xml', NOTIFICATION_ICON);
}

void drawIcons();
