import { newEmail } from '../testing/client.js';
import { codeIn } from '../testing/mailbox.js';
import { expect, test } from './support/test';

test('check 1: the emailed code leads to an empty My orders, also after a restart', async ({
  app,
}) => {
  await app.launch();
  await app.signIn(newEmail());
  await app.sees('No orders yet');
  await app.coldStart();
  await app.sees('No orders yet');
});

test('check 2: a wrong code shows an error and makes no session', async ({
  app,
}) => {
  await app.launch();
  const code = await app.requestCode(newEmail());
  await app.fill({ '6-digit code': code === '000000' ? '000001' : '000000' });
  await app.sees(/That code is wrong/);
  expect(
    await app.page.evaluate(() => localStorage.getItem('sessionVault.token')),
  ).toBeNull();
  await app.coldStart();
  await expect(app.button('Send code')).toBeVisible();
});

test('an expired code says so, and a new one can be had after 60 s', async ({
  app,
  product,
}) => {
  const email = newEmail();
  await app.page.clock.install();
  await app.launch();
  const code = await app.requestCode(email);
  await expect(app.button(/^Send a new code in \d+ s$/)).toBeDisabled();
  await product.advanceClock(601);
  await app.fill({ '6-digit code': code });
  await app.sees('That code has expired. Send a new one.');

  await app.page.clock.fastForward(61_000);
  await app.press('Send a new code');
  const fresh = codeIn(await product.mail.next(email, /sign-in code/));
  await app.sees('A new code is on its way.');
  await app.fill({ '6-digit code': ` ${fresh.slice(0, 3)} ${fresh.slice(3)}` });
  await app.sees('No orders yet');
});

test('going back and asking again within a minute returns to the same code', async ({
  app,
}) => {
  await app.launch();
  const code = await app.requestCode(newEmail());
  await app.press('Use another email');
  await app.press('Send code');
  await app.fill({ '6-digit code': code });
  await app.sees('No orders yet');
});

test('signing in offline says so and keeps the address', async ({
  app,
  context,
}) => {
  const email = newEmail();
  await app.launch();
  await app.fill({ Email: email });
  await context.setOffline(true);
  await app.press('Send code');
  await app.sees("You're offline. Connect and try again.");
  await expect(app.field('Email')).toHaveValue(email);
});
