import { defineConfig } from '@playwright/test';
import { findChromium } from '../testing/chromium.js';

// Drives the built product: run `node scripts/build.js` first.
export default defineConfig({
  outputDir: '../test-results',
  testIgnore: process.env.README_SCREENSHOTS ? [] : 'screenshots.spec.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
