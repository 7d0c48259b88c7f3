import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM_PATH, or a browser on PATH. Undefined leaves Playwright to use its own. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  NAMES.flatMap(name =>
    process.env.PATH.split(delimiter).map(folder => join(folder, name)),
  ).find(existsSync);
