import { execFile } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { chromium } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';
import { findChromium } from '../../testing/chromium.js';
import { openLink, request } from '../../testing/client.js';
import { codeIn } from '../../testing/mailbox.js';
import { startProduct } from '../../testing/product.js';
import { ROOT } from '../../testing/serverProcess.js';

// Without the variables that `npm run` and Vitest set, which would point npm back at the checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^(npm_(package|lifecycle|config_local_prefix)|NODE_ENV)/.test(name),
  ),
);
const npm = async (cwd, ...args) =>
  (
    await promisify(execFile)('npm', args, { cwd, env, maxBuffer: Infinity })
  ).stdout.trim();

const SOURCES = {
  'the tarball': async folder =>
    join(
      folder,
      (await npm(ROOT, 'pack', '--silent', '--pack-destination', folder))
        .split('\n')
        .at(-1),
    ),
  // This installs the last commit, not the work tree.
  'a git URL': async () => `git+${pathToFileURL(ROOT)}`,
};

test.each(Object.keys(SOURCES))(
  'installed from %s, the sandbox does the whole job',
  { timeout: 1_200_000 },
  async source => {
    const folder = mkdtempSync(join(tmpdir(), 'drug-test-ordering-install-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    writeFileSync(join(folder, 'package.json'), '{}');
    await npm(folder, 'install', await SOURCES[source](folder));
    expect(
      ['react-native', '@react-native', 'metro', 'vite'].filter(name =>
        existsSync(join(folder, 'node_modules', name)),
      ),
    ).toEqual([]);

    const product = await startProduct({
      cli: realpathSync(join(folder, 'node_modules/.bin/drug-test-ordering')),
      cwd: folder,
    });
    onTestFinished(product.stop);
    const user = await product.signIn();
    const order = await user.order();
    await product.advance(order, 'result_ready');
    expect((await openLink((await user.share(order)).link)).text).toMatch(
      /^%PDF-/,
    );
    expect(
      (await request('GET', `${product.url}/sandbox/console.js`)).status,
    ).toBe(200);

    const browser = await chromium.launch({ executablePath: findChromium() });
    onTestFinished(() => browser.close());
    const page = await browser.newPage();
    await product.advanceClock(60);
    await page.goto(product.url);
    await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
    await page.getByRole('button', { name: 'Send code' }).click();
    await page
      .getByRole('textbox', { name: /code/i })
      .fill(codeIn(await product.mail.next(user.email, /code/)));
    await page.getByText(order.driver.fullName).waitFor();
  },
);
