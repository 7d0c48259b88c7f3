// Draws the app's icon, a highway shield with a tick, for every platform:
//   CHROMIUM_PATH=/usr/bin/chromium node drawIcons.mjs
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

// On Android's 108-unit adaptive canvas, of which the middle 72 are seen.
const SHIELD =
  'M54 31.5c5 3.4 10.5 3.6 15.5 1 2.8 4 4.5 9.5 4.5 16C74 62.5 65.5 72.5 54 77.5 42.5 72.5 34 62.5 34 48.5c0-6.5 1.7-12 4.5-16 5 2.6 10.5 2.4 15.5-1Z';
const MARK = `<mask id="cuts">
    <rect width="108" height="108" fill="#fff"/>
    <path d="M30 43h48" stroke="#000" stroke-width="2"/>
    <path d="m46 57.5 5.5 5.5 11-11" fill="none" stroke="#000" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <path d="${SHIELD}" fill="#fff" stroke="#fff" stroke-linejoin="round" mask="url(#cuts)"/>`;

const svg = (viewBox, content) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">\n  ${content}\n</svg>\n`;
const tile = radius =>
  svg(
    '18 18 72 72',
    `<linearGradient id="ground" x2="1" y2="1"><stop stop-color="#7A3FD8"/><stop offset="1" stop-color="#4DACFF"/></linearGradient>
  <rect x="18" y="18" width="72" height="72" rx="${radius}" fill="url(#ground)"/>
  ${MARK}`,
  );

const ROUNDED = tile(16);
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/DrugTestOrdering/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const pictures = [
  ...Object.entries(DENSITIES).flatMap(([density, scale]) => [
    [`${ANDROID}/mipmap-${density}/ic_launcher.png`, 48 * scale, ROUNDED],
    [
      `${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`,
      108 * scale,
      svg('0 0 108 108', MARK),
    ],
  ]),
  [`${IOS}/AppIcon.appiconset/icon.png`, 1024, tile(0)],
  [`${IOS}/LaunchIcon.imageset/icon.png`, 288, ROUNDED],
];

const here = path => fileURLToPath(new URL(path, import.meta.url));
const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH,
});
const page = await browser.newPage();
for (const [path, size, picture] of pictures) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<body style="margin: 0; display: grid">${picture}`);
  await page.screenshot({ path: here(path), omitBackground: true });
}
await browser.close();
await writeFile(here('web/icon.svg'), ROUNDED);
