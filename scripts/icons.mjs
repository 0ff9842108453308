import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { launchOptions } from './lib/browser.mjs';
import { root } from './lib/shell.mjs';

const GOLD = '#F2C469';
const SKY = 'radial-gradient(circle at 62% 38%, #232C49, #0D1220 75%)';

// `share` is the mark's part of the width. Android crops an adaptive icon to its middle 61%.
const ICONS = [
  { name: 'icon', size: 1024, share: 0.74, color: GOLD, background: SKY },
  { name: 'favicon', size: 96, share: 0.88, color: GOLD, background: SKY, radius: '22%' },
  { name: 'adaptive-icon', size: 1024, share: 0.52, color: GOLD },
  { name: 'splash-light', size: 1024, share: 0.52, color: '#7A5200' },
  { name: 'notification-icon', size: 96, share: 1, color: '#FFFFFF' },
];

const mark = readFileSync(join(root, 'assets/mark.svg'), 'utf8');
const browser = await chromium.launch(launchOptions());
for (const { name, size, share, color, background = 'none', radius = 0 } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <style>
      body { margin: 0 }
      div { height: 100vh; display: grid; place-items: center; color: ${color};
            background: ${background}; border-radius: ${radius} }
      svg { width: ${share * 100}% }
    </style>
    <div>${mark}</div>`);
  await page.screenshot({ path: join(root, `assets/${name}.png`), omitBackground: true });
}
await browser.close();
