import { expect, test } from 'vitest';
import {
  DAY,
  DRIVER,
  newEmail,
  ok,
  openLink,
  request,
} from '../../../testing/client.js';
import { dumpDatabase } from '../../../testing/database.js';
import { linkIn } from '../../../testing/mailbox.js';
import { useProduct } from '../../../testing/useProduct.js';

// Long enough that quoted-printable would have to fold the link.
const PUBLIC_URL =
  'https://results.a-rather-long-name-for-a-testing-company.example';
const product = useProduct(() => ({
  env: { PUBLIC_URL, MAIL_RETRY_SECONDS: '1' },
}));

const local = url => url.replace(PUBLIC_URL, product.url);
const pageStatus = async message =>
  (await request('GET', local(linkIn(message)))).status;

const startShare = async (...smtpSteps) => {
  const user = await product.signIn();
  const order = await user.orderWithResult();
  const recipientEmail = newEmail('recipient');
  product.mail.misbehave(recipientEmail, ...smtpSteps);
  const share = ok(
    await user.post(`/orders/${order.id}/shares`, { recipientEmail }),
  );
  return {
    user,
    order,
    share,
    recipientEmail,
    delivery: async () => (await user.shares(order)).shares[0].delivery,
    attempts: () => product.mail.attemptsTo(recipientEmail),
  };
};

test('the mail names the sender, quotes the note and keeps the link whole on its own line', async () => {
  const user = await product.signIn();
  const order = await user.orderWithResult({ outcome: 'positive' });
  const recipientEmail = newEmail('recipient');
  const note = 'Für <b>Zoë</b> 🚚\r\n.\r\nBcc: other@example.com';
  const reply = await user.post(
    `/orders/${order.id}/shares`,
    { recipientEmail, note },
    { 'x-forwarded-host': 'other.example', origin: 'https://other.example' },
  );
  const message = await product.mail.next(recipientEmail);
  const link = linkIn(message);

  expect(link).toMatch(new RegExp(`^${PUBLIC_URL}/s/[a-z0-9]{32}$`));
  expect(message.raw).toContain(`\r\n${link}\r\n`);
  expect(message.html).toContain(`href="${link}"`);
  expect(message.text).toContain(
    '> Für <b>Zoë</b> 🚚\n> .\n> Bcc: other@example.com',
  );
  expect(message.html).toContain('Für &#60;b&#62;Zoë');
  expect([
    message.recipients,
    message.replyTo.text,
    message.attachments,
  ]).toEqual([[recipientEmail], user.email, []]);
  for (const body of [message.text, message.html]) {
    expect(body).toContain(user.email);
    expect(body).toMatch(/until \w+, \w+ \d+, \d{4}, [\d:]+ [AP]M C[SD]T/);
    expect(body).not.toMatch(
      new RegExp(
        `positive|${DRIVER.fullName}|${DRIVER.licenseNumber}|1985`,
        'i',
      ),
    );
  }
  expect(reply.text + JSON.stringify(await user.shares(order))).not.toContain(
    link.slice(-32),
  );
});

test('the widest note stays whole and within SMTP line limits', async () => {
  const user = await product.signIn();
  const { message } = await user.share(await user.orderWithResult(), {
    note: '🚚'.repeat(500),
  });
  expect(message.text.match(/🚚/gu)).toHaveLength(500);
  expect(
    Math.max(...message.raw.split('\r\n').map(line => Buffer.byteLength(line))),
  ).toBeLessThanOrEqual(998);
});

test('a lost SMTP reply gives two live links, one revoke kills both, and neither is kept anywhere', async () => {
  const { user, share, recipientEmail, delivery } = await startShare('drop');
  const messages = [
    await product.mail.next(recipientEmail),
    await product.mail.next(recipientEmail),
  ];
  await expect.poll(delivery).toBe('sent');
  const tokens = messages.map(message => linkIn(message).slice(-32));
  expect(tokens[0]).not.toBe(tokens[1]);
  expect(await Promise.all(messages.map(pageStatus))).toEqual([200, 200]);

  const dump = await dumpDatabase(product);
  expect(
    dump['public.share_tokens']
      .split('\n')
      .filter(row => row.includes(share.id)),
  ).toHaveLength(2);
  ok(await user.delete(`/shares/${share.id}`));
  expect(await Promise.all(messages.map(pageStatus))).toEqual([410, 410]);
  expect(Object.values(dump).join() + product.logs()).not.toMatch(
    new RegExp(tokens.join('|')),
  );
});

test.concurrent.for([
  ['a permanent refusal fails at once', [550], 'failed', 1],
  ['a temporary refusal is retried', [451, 421], 'sent', 3],
  ['three failed retries are a failure', [451, 451, 451, 451], 'failed', 4],
  [
    'a lost reply followed by a refusal is unconfirmed',
    ['drop', 550],
    'unconfirmed',
    2,
  ],
  [
    'replies that are always lost are unconfirmed',
    ['drop', 'drop', 'drop', 'drop'],
    'unconfirmed',
    4,
  ],
])('%s', async ([, steps, outcome, tries], context) => {
  const { share, delivery, attempts } = await startShare(...steps);
  context.expect(share.delivery).toBe('sending');
  await context.expect.poll(delivery, { timeout: 60_000 }).toBe(outcome);
  context.expect(attempts()).toBe(tries);
});

test('an SMTP server that cannot be reached is a failure, not unconfirmed', async () => {
  const { user, order, recipientEmail, delivery } = await startShare();
  await expect.poll(delivery).toBe('sent');
  await product.mail.stop();
  ok(await user.post(`/orders/${order.id}/shares`, { recipientEmail }));
  await expect.poll(delivery, { timeout: 60_000 }).toBe('failed');
  await product.mail.resume();
});

test('a share revoked while queued sends nothing', async () => {
  const { user, share, recipientEmail, delivery } = await startShare(
    451,
    451,
    451,
  );
  ok(await user.delete(`/shares/${share.id}`));
  await expect.poll(delivery).toBe('failed');
  expect(product.mail.to(recipientEmail)).toEqual([]);
});

test('a correction ends the old links and tells those who may hold them, once each', async () => {
  const {
    user,
    order,
    recipientEmail: neverReached,
    delivery,
  } = await startShare(550);
  await expect.poll(delivery).toBe('failed');
  const expired = await user.share(order);
  await product.advanceClock(8 * DAY);
  const live = await user.share(order);
  await user.share(order, { recipientEmail: live.recipientEmail });
  const revoked = await user.share(order);
  ok(await user.delete(`/shares/${revoked.id}`));

  ok(await product.postResult(order, { outcome: 'positive' }));
  expect((await openLink(local(live.link))).status).toBe(410);
  expect((await user.shares(order)).shares.map(share => share.state)).toEqual([
    'revoked',
    'superseded',
    'superseded',
    'expired',
    'expired',
  ]);
  for (const address of [
    expired.recipientEmail,
    live.recipientEmail,
    user.email,
  ]) {
    expect(
      (await product.mail.next(address, /replaced|corrected/)).text,
    ).not.toMatch(/positive|negative|\/s\//i);
  }

  expect(await pageStatus((await user.share(order)).message)).toBe(200);
  // A restart lets running jobs finish, so a stray notice would have arrived.
  await product.restart();
  expect(
    [live.recipientEmail, revoked.recipientEmail, neverReached].map(
      address => product.mail.to(address, /replaced/).length,
    ),
  ).toEqual([1, 0, 0]);
});
