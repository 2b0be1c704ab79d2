import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { colours } from '@/shared/theme';

import { findChromium } from './browser/find-chromium';

const GRADIENT = `linear-gradient(160deg, ${colours.accent}, ${colours['accent-deep']})`;

const ICONS = [
  { name: 'icon', size: 1024, scale: 0.92, colour: colours.ground, background: GRADIENT },
  // Android may crop all but the middle three fifths.
  { name: 'adaptive-icon', size: 1024, scale: 0.62, colour: colours.ground, background: 'none' },
  { name: 'splash-icon', size: 512, scale: 0.9, colour: colours.accent, background: 'none' },
  { name: 'notification-icon', size: 96, scale: 1.3, colour: 'white', background: 'none' },
];

async function drawIcons(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, scale, colour, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>
      body { margin: 0; color: ${colour}; background: ${background} }
      svg { display: block; scale: ${scale} }
    </style>${mark}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
