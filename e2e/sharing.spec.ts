import { readFile } from 'node:fs/promises';
import { EMPLOYER, newEmail, openLink } from '../testing/client.js';
import { linkIn } from '../testing/mailbox.js';
import { expect, test as base } from './support/test';

const WEEK_SECONDS = 7 * 24 * 3600;
const SHARES = /\/shares$/;

const test = base.extend({
  /** Someone with no account, in a browser of their own with JavaScript off. */
  recipient: async ({ browser }, provide) => {
    const context = await browser.newContext({ javaScriptEnabled: false });
    await provide(await context.newPage());
    await context.close();
  },
});

const startSharing = async (app, user, details) => {
  const order = await user.orderWithResult(details);
  await app.launchAs(user);
  await app.openShare();
  return order;
};

const latestShare = app => app.items('Shared with').first();

const shareAndDownload = async ({ app, product, user, recipient }) => {
  const order = await startSharing(app, user);
  const address = newEmail('hr');
  const note = '<b>For my file</b> & thanks, Zoë';
  await app.fill({ 'Note (optional)': note });
  await app.share(address);
  await expect(latestShare(app)).toContainText('Email sent');
  await expect(latestShare(app)).toContainText('6 days 23 hours left');
  await expect(latestShare(app)).toContainText(note);
  await app.sees('19 shares left today');
  await expect(app.field("Recipient's email")).toHaveValue('');

  const link = linkIn(await product.mail.next(address));
  await recipient.goto(link);
  await expect(recipient.getByText(note)).toBeVisible();
  await expect(latestShare(app)).toContainText('Not opened');
  const downloading = recipient.waitForEvent('download');
  await recipient.getByRole('button', { name: 'Download' }).click();
  const download = await downloading;
  expect(await readFile(await download.path())).toEqual(order.pdf);
  await expect(latestShare(app)).toContainText('Opened once');
  return { address, link, pdfUrl: download.url() };
};

const expectExpiryPage = async (recipient, link) => {
  expect((await recipient.goto(link)).status()).toBe(410);
  await expect(recipient.getByRole('heading')).toHaveText(
    'This link has expired.',
  );
};

test('check 11: the link opens the document, and fails after 7 days', async ({
  app,
  product,
  user,
  recipient,
}) => {
  const { address, link } = await shareAndDownload({
    app,
    product,
    user,
    recipient,
  });
  await product.advanceClock(WEEK_SECONDS - 30 * 60);
  await expect(latestShare(app)).toContainText(/2\d minutes left/);
  expect((await recipient.goto(link)).status()).toBe(200);

  await product.advanceClock(30 * 60);
  await expectExpiryPage(recipient, link);
  await expect(latestShare(app)).toContainText('Expired');

  await app.press(`Send again to ${address}`);
  await app.confirm('Send');
  const fresh = linkIn(await product.mail.next(address));
  expect((await recipient.goto(fresh)).status()).toBe(200);
  await expectExpiryPage(recipient, link);
});

test('check 11: the link opens the document, and fails after a revoke', async ({
  app,
  product,
  user,
  recipient,
}) => {
  const { address, link, pdfUrl } = await shareAndDownload({
    app,
    product,
    user,
    recipient,
  });
  await app.back();
  await app.press(/1 live link$/);
  await app.press(`Revoke the link for ${address}`);
  await app.sees(/already downloaded can't be recalled/);
  await app.confirm('Revoke link');
  await expect(latestShare(app)).toContainText('Revoked');

  await expectExpiryPage(recipient, link);
  expect((await recipient.request.get(pdfUrl)).status()).toBe(410);
  await app.back();
  await app.sees('No live links');
});

test('a likely typo is pointed out, and only the corrected address is mailed', async ({
  app,
  product,
  user,
}) => {
  await startSharing(app, user);
  await app.fill({ "Recipient's email": 'a@example.com, b@example.com' });
  await app.press('Send link');
  await app.sees('Enter one email address only.');

  const meant = newEmail('hr');
  const typed = meant.replace('.com', '.cmo');
  await app.fill({ "Recipient's email": typed });
  await app.sees('Did you mean @example.com?');
  await app.press('Send link');
  await expect(app.sheet().getByRole('heading', { name: typed })).toBeVisible();
  await app.confirm('Fix the address');
  await expect(app.sheet().getByRole('heading', { name: meant })).toBeVisible();
  await app.confirm('Send');
  await product.mail.next(meant);
  expect(product.mail.attemptsTo(typed)).toBe(0);

  await app.press(meant);
  await expect(app.field("Recipient's email")).toHaveValue(meant);
  await app.press('Send link');
  await app.sees(/already has a live link/);
});

test("an employee's result asks who the recipient is, and keeps the answer", async ({
  app,
  user,
}) => {
  const order = await startSharing(app, user, {
    subject: 'employee',
    employer: EMPLOYER,
  });
  await app.fill({ "Recipient's email": newEmail('insurer') });
  await app.press('Send link');
  await app.option(/^Someone else/).click();
  await app.press('Send link');
  await app.sees('Enter the date of the signed consent.');
  await app.fill({ 'Date the consent was signed': '1/2/2025' });
  await app.press('Send link');
  await app.sees(/you confirm that you hold the employee's signed consent/);
  await app.confirm('Send');

  await expect(latestShare(app)).toContainText(
    'Signed consent dated 01/02/2025',
  );
  expect((await user.shares(order)).shares).toMatchObject([
    { release: { basis: 'written_consent', consentDate: '2025-01-02' } },
  ]);
  await expect(app.button('Who is the recipient? Choose one')).toBeVisible();
});

test('sending again after a lost reply is one share and one mail', async ({
  app,
  product,
  user,
}) => {
  const order = await startSharing(app, user);
  const address = newEmail('hr');
  const reconnect = await app.loseReplies('POST', SHARES);
  await app.share(address);
  await app.sees(/^We couldn't confirm that it went out/);
  await reconnect();
  await app.confirm('Go back');
  await app.press('Send link');
  await app.confirm('Send');

  await expect(app.sheet()).toHaveCount(0);
  await expect(app.items('Shared with')).toHaveText([/Email sent/]);
  expect((await user.shares(order)).shares).toHaveLength(1);
  expect(product.mail.to(address)).toHaveLength(1);
});

test('a refused mail shows as failed and can be sent again', async ({
  app,
  product,
  user,
}) => {
  await startSharing(app, user);
  const address = newEmail('hr');
  product.mail.misbehave(address, 550);
  await app.share(address);
  await expect(latestShare(app)).toContainText('Email failed');
  await app.press(`Send again to ${address}`);
  await app.confirm('Send');
  await expect(app.items('Shared with')).toHaveText([
    /Email sent/,
    /Email failed/,
  ]);
});

test('a revoke that does not get through says that the link may be live', async ({
  app,
  user,
}) => {
  const order = await startSharing(app, user);
  const { link } = await user.share(order);
  const reconnect = await app.intercept('DELETE', /^\/shares\//, route =>
    route.abort(),
  );
  await app.press(/^Revoke the link/);
  await app.confirm('Revoke link');
  await app.sees(/^The link may still be live/);
  expect((await openLink(link)).status).toBe(200);

  await reconnect();
  await app.confirm('Revoke link');
  await app.sees('Link revoked.');
  expect((await openLink(link)).status).toBe(410);
});

test('the daily limit says when sharing is possible again, and loses nothing', async ({
  app,
  product,
  user,
}) => {
  const order = await startSharing(app, user);
  await app.fill({ "Recipient's email": 'late@example.com' });
  await app.press('Send link');
  await Promise.all(Array.from({ length: 20 }, () => user.share(order)));
  await app.confirm('Send');
  await expect(app.sheet()).toContainText(
    /You can share again on \w+\s\d+,\s\d{4}/,
  );
  await app.confirm('Go back');
  await app.sees('No shares left today');
  await expect(app.button('Send link')).toBeDisabled();
  await expect(app.field("Recipient's email")).toHaveValue('late@example.com');

  await product.advanceClock(24 * 3600);
  await app.sees('20 shares left today');
  await expect(app.button('Send link')).toBeEnabled();
});

test('offline, shares are listed but cannot be sent or revoked', async ({
  app,
  context,
  user,
}) => {
  const order = await startSharing(app, user);
  const { recipientEmail } = await user.share(order);
  await expect.poll(app.stored).toContain(recipientEmail);
  await context.setOffline(true);
  await app.coldStart();
  await app.openShare();
  await app.sees(/^You're offline/);
  await expect(app.button('Send link')).toBeDisabled();
  await expect(app.button(/^Revoke the link/)).toBeDisabled();
});

test('on a small phone, a finger can scroll a long confirmation to its buttons', async ({
  app,
  context,
  page,
  user,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await startSharing(app, user);
  await app.fill({
    "Recipient's email": 'hr@example.com',
    'Note (optional)': 'A long note.\n'.repeat(20),
  });
  await app.press('Send link');
  await expect(app.button('Send')).toBeEnabled();
  await expect(app.button('Send')).not.toBeInViewport();

  const screen = await context.newCDPSession(page);
  const touch = (type, ...heights) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: heights.map(y => ({ x: 160, y })),
    });
  await expect(async () => {
    await touch('touchStart', 500);
    for (let y = 480; y > 150; y -= 30) {
      await touch('touchMove', y);
    }
    await touch('touchEnd');
    await expect(app.button('Send')).toBeInViewport({
      ratio: 1,
      timeout: 1000,
    });
  }).toPass({ timeout: 15_000 });
});
