// Renders every icon from mobile/assets/mark.svg. Run `npm run icons` after changing it.
import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { lightColors } from '../mobile/src/theme/colors.ts';
import { chromiumPath } from './chromium.ts';

const square = `background: ${lightColors.accent}`;
const tile = `${square}; border-radius: 25%`;

/** `scale` keeps the mark inside the part of the picture that a launcher's mask leaves. */
const icons = [
  { file: 'assets/icon.png', size: 1024, ground: square, scale: 1 },
  { file: 'assets/adaptive-icon.png', size: 1024, ground: '', scale: 0.64 },
  { file: 'assets/notification-icon.png', size: 96, ground: '', scale: 1.2 },
  { file: 'assets/splash.png', size: 512, ground: tile, scale: 1 },
  { file: 'public/favicon.png', size: 64, ground: tile, scale: 1.1 },
  { file: 'public/icon-192.png', size: 192, ground: tile, scale: 1 },
  { file: 'public/icon-512.png', size: 512, ground: square, scale: 0.86 },
];

const mark = await readFile('mobile/assets/mark.svg', 'utf8');
const browser = await chromium.launch({ executablePath: chromiumPath });
const page = await browser.newPage();

for (const { file, size, ground, scale } of icons) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<style>div { position: fixed; inset: 0; ${ground} } svg { scale: ${scale} }</style>
     <div>${mark}</div>`,
  );
  await page.screenshot({ path: `mobile/${file}`, omitBackground: true });
}
await browser.close();
