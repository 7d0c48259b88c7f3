import { expect, test } from 'vitest';
import {
  DRIVER,
  newEmail,
  ok,
  request,
  SECRETS,
} from '../../../testing/client.js';
import { dumpDatabase, withDatabase } from '../../../testing/database.js';
import { codeIn } from '../../../testing/mailbox.js';
import { useProduct } from '../../../testing/useProduct.js';

const product = useProduct();

test('nothing private reaches the log or a job, even when the database and SMTP fail', async () => {
  const user = await product.signIn();
  ok(await user.get('/sites?lat=32.78761&lng=-96.79942'));
  const order = await user.orderWithResult();
  const recipientEmail = newEmail('recipient');
  product.mail.misbehave(recipientEmail, 451);
  const { link } = await user.share(order, { recipientEmail });
  const signed = (await request('POST', link)).headers.location;
  await request('GET', signed);
  await request('GET', link.replace('/s/', '/no-such-route/'));
  await request('GET', `${link}%zz`);

  // Now the insert fails with an error that quotes the whole row, in the request and in its job.
  await withDatabase(product, query =>
    query('alter table drivers add constraint refuse check (false) not valid'),
  );
  expect((await user.pay(await user.purchase())).status).toBe(503);
  await expect.poll(product.logs, { timeout: 60_000 }).toContain('job failed');

  const jobs = (await dumpDatabase(product))['pgboss.job'];
  expect(product.logs()).toContain('"constraint":"refuse"');
  expect(product.logs()).toContain('"route":"/s/*"');
  expect(jobs).toContain('settlePayment');
  const secrets = [
    user.token,
    user.email,
    recipientEmail,
    link.slice(-32),
    signed.slice(-40),
    '32.78761',
    '96.79942',
    ...Object.values(SECRETS),
    DRIVER.fullName,
    DRIVER.dateOfBirth,
    DRIVER.licenseNumber,
  ];
  expect(
    secrets.filter(secret => (product.logs() + jobs).includes(secret)),
  ).toEqual([]);
  expect(product.logs()).not.toMatch(
    new RegExp(
      `\\b${codeIn(product.mail.to(user.email, /code/)[0])}\\b(?!,"hostname)`,
    ),
  );
});
