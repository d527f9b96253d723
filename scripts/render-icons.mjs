// Renders the app's icons and splash image from mobile/assets/mark.svg.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './chromium.mjs';
import { MOBILE_DIRECTORY } from './paths.mjs';

const ASSETS_DIRECTORY = path.join(MOBILE_DIRECTORY, 'assets');
const GRADIENT = 'linear-gradient(135deg, #7C3AED, #2563EB)';

/** `markScale` and `cornerRadius` are fractions of `size`. */
const IMAGES = [
  { name: 'icon', size: 1024, markScale: 0.58, background: GRADIENT },
  // A launcher's mask may crop all but a centred circle of 61% of the width.
  { name: 'adaptive-foreground', size: 1024, markScale: 0.42 },
  { name: 'adaptive-background', size: 512, markScale: 0, background: GRADIENT },
  // Android draws only the alpha channel of a notification icon.
  { name: 'notification-icon', size: 96, markScale: 0.88 },
  { name: 'splash', size: 512, markScale: 0.58, background: GRADIENT, cornerRadius: 0.28 },
];

const markSvg = readFileSync(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });

for (const { name, size, markScale, background = 'none', cornerRadius = 0 } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <style>
      div {
        position: fixed; inset: 0; display: grid; place-items: center;
        background: ${background}; border-radius: ${cornerRadius * size}px;
      }
      svg { width: ${markScale * size}px; }
    </style>
    <div>${markSvg}</div>`);
  await page.screenshot({ path: path.join(ASSETS_DIRECTORY, `${name}.png`), omitBackground: true });
}

await browser.close();
