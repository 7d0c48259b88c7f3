import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findChromium } from '../testing/chromium.js';
import { inspect } from './support/inspect';
import { expect, test } from './support/test';

const FIELDS = {
  'Full name': /^Jordan Lee Sample$/i,
  'Date of birth': '03/07/1985',
  'License state': 'IL',
  'License number': 'S12345678901',
};
const READING_MS = 60_000;

// Chromium plays this file as its camera. One JPEG is a film of one frame.
const CAMERA_FILM = join(tmpdir(), `license-camera-${process.pid}.mjpeg`);

test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${CAMERA_FILM}`,
    ],
  },
});

/** A plainly fake license as a camera sees it: on a desk, a little crooked. */
const photographCard = async (browser, tiltDegrees) => {
  const page = await browser.newPage({
    viewport: { width: 1280, height: 960 },
    isMobile: false,
  });
  await page.setContent(`
    <style>
      body { margin: 0; height: 960px; display: grid; place-items: center; background: #6b5b4b; }
      article { width: 1000px; height: 630px; padding: 24px 40px; box-sizing: border-box; border-radius: 36px;
        font: bold 32px/48px sans-serif; color: #111; background: linear-gradient(120deg, #e4eefa, #f7f0dd);
        rotate: ${tiltDegrees}deg; }
      h1 { margin: 0 0 24px; font-size: 52px; line-height: 80px; color: #173f8a; word-spacing: 8px; }
      figure { float: left; width: 250px; height: 330px; margin: 8px 40px 160px 0; background: #b9c4d2; }
      p { margin: 0; display: flex; justify-content: space-between; }
      i { font: 22px sans-serif; margin-right: 6px; color: #173f8a; }
    </style>
    <article>
      <h1>ILLINOIS DRIVER LICENSE</h1>
      <figure></figure>
      <p><span><i>4d DLN</i> S123-4567-8901</span><span><i>9 CLASS</i> A</span></p>
      <p><span><i>3 DOB</i> 03/07/1985</span><span><i>4b EXP</i> 03/07/2030</span></p>
      <p><span><i>1</i> SAMPLE</span></p>
      <p><span><i>2</i> JORDAN LEE</span></p>
      <p><span><i>8</i> 100 MAIN ST</span></p>
      <p>CHICAGO, IL 60601</p>
      <p><span><i>15 SEX</i> M</span><span><i>4a ISS</i> 02/11/2026</span></p>
    </article>`);
  const photo = await page.screenshot({ type: 'jpeg', quality: 80 });
  await page.close();
  return photo;
};

test.beforeAll(async ({ browser }) =>
  writeFileSync(CAMERA_FILM, await photographCard(browser, 3)),
);
test.afterAll(() => rmSync(CAMERA_FILM));

const openScanner = async (app, user, permissions) => {
  await app.context.grantPermissions(permissions);
  await app.launchAs(user);
  await app.reachDriverStep();
  await app.press('Scan license');
};

const choosePhoto = async (app, buffer) => {
  const choosing = app.page.waitForEvent('filechooser');
  await app.press('Choose a photo');
  const chooser = await choosing;
  await chooser.setFiles({ name: 'card.jpg', mimeType: 'image/jpeg', buffer });
};

const expectPrefilled = async app => {
  await expect(app.text('Check fields.')).toBeVisible({ timeout: READING_MS });
  for (const [label, value] of Object.entries(FIELDS)) {
    await expect(app.field(label)).toHaveValue(value);
  }
};

/** Resolves with a function that tells whether the camera is still on. */
const watchCamera = async page => {
  await expect(
    page.getByRole('button', { name: 'Take the photo' }),
  ).toBeEnabled();
  const stream = await page
    .locator('video')
    .evaluateHandle(video => video.srcObject);
  return () => stream.evaluate(({ active }) => active);
};

test('check 5: a scan fills the four fields, and the photo is neither kept nor sent', async ({
  app,
  context,
  page,
  product,
  user,
}) => {
  await openScanner(app, user, ['camera']);
  const isCameraOn = await watchCamera(page);
  await inspect(page, 'license-scan');
  const requests = [];
  context.on('request', request => requests.push(request));

  await app.press('Take the photo');
  await expectPrefilled(app);

  await expect.poll(isCameraOn).toBe(false);
  await expect.poll(() => page.workers()).toEqual([]);
  await expect(page.locator('video, canvas')).toHaveCount(0);
  // The app's own cache is small text; a photo would be a blob, bytes or a data URL.
  const stored = await app.stored();
  expect(stored).not.toMatch(/data:image|^\{\}$/m);
  expect(stored.length).toBeLessThan(20_000);
  expect(await page.evaluate(() => caches.keys())).toEqual([]);

  const calls = requests.map(each => `${each.method()} ${each.url()}`);
  expect(calls).toContain(`GET ${product.url}/app/ocr/eng.traineddata.gz`);
  expect(calls.filter(call => !call.startsWith(`GET ${product.url}/`))).toEqual(
    [],
  );
});

test('leaving the scanner turns the camera off', async ({
  app,
  page,
  user,
}) => {
  await openScanner(app, user, ['camera']);
  const isCameraOn = await watchCamera(page);
  expect(await isCameraOn()).toBe(true);
  await app.press('Enter details manually');
  await expect.poll(isCameraOn).toBe(false);
  await expect(app.field('Full name')).toHaveValue('');
});

test('with the camera denied, a chosen photo is read after a file that is no image', async ({
  app,
  browser,
  page,
  user,
}) => {
  await openScanner(app, user, []);
  await app.sees('Camera access is off');
  await expect(app.button('Enter details manually')).toBeEnabled();
  await inspect(page, 'license-scan-denied');

  await choosePhoto(app, Buffer.from('not an image'));
  await app.sees(/^The scan didn't work/);
  await choosePhoto(app, await photographCard(browser, -6));
  await expectPrefilled(app);
});

test('a photo of something else asks for another', async ({
  app,
  page,
  user,
}) => {
  await openScanner(app, user, ['camera']);
  await watchCamera(page);
  await choosePhoto(
    app,
    await page
      .getByRole('heading', { name: 'Scan license' })
      .screenshot({ type: 'jpeg' }),
  );
  await expect(app.text(/^We couldn't read a license/)).toBeVisible({
    timeout: READING_MS,
  });
  await expect(app.button('Take another photo')).toBeEnabled();
  await inspect(page, 'license-scan-unreadable');
});
