// Run once at each release: keeps a small database, and what the API said of it, under releases/.
import { readFileSync, writeFileSync } from 'node:fs';
import { EMPLOYER, ok, openLink } from '../../testing/client.js';
import { eventually } from '../../testing/eventually.js';
import { postgresTool, startCluster } from '../../testing/postgres.js';
import { startProduct } from '../../testing/product.js';
import { readAccount } from './readAccount.js';

const { version } = JSON.parse(readFileSync('package.json'));
const cluster = await startCluster();
const product = await startProduct({
  env: { DATABASE_URL: cluster.url, MAIL_RETRY_SECONDS: '3600' },
});
try {
  const user = await product.signIn('owner@example.com');
  const cancelled = await user.order();
  await product.mail.next(user.email, /passport/);
  ok(await user.post(`/orders/${cancelled.id}/cancel`));
  const order = await user.orderWithResult({
    subject: 'employee',
    employer: EMPLOYER,
    driver: { fullName: 'Zoë Sample', licenseNumber: '007' },
  });
  const release = { basis: 'written_consent', consentDate: '2026-01-04' };
  const superseded = await user.share(order, { release });
  await product.advance(order, 'result_ready');
  const live = await user.share(order, { release, note: 'Für the file 🚚' });
  await openLink(live.link);
  const revoked = await user.share(order, { release });
  ok(await user.delete(`/shares/${revoked.id}`));

  const queuedFor = 'queued@example.com';
  product.mail.misbehave(queuedFor, 451);
  ok(
    await user.post(`/orders/${order.id}/shares`, {
      recipientEmail: queuedFor,
      release,
    }),
  );
  await eventually(
    () => product.mail.attemptsTo(queuedFor),
    'the refused attempt',
  );
  await product.restart();

  const pathOf = share => new URL(share.link).pathname;
  const facts = {
    takenAt: new Date(),
    email: user.email,
    token: user.token,
    queuedFor,
    livePath: pathOf(live),
    deadPaths: [superseded, revoked].map(pathOf),
    account: await readAccount(user),
  };
  await product.process().stop();
  // Older versions of psql do not know the \restrict lines.
  const dump = postgresTool('pg_dump', [
    '--no-owner',
    '--exclude-table-data=pgboss.instance',
    cluster.url,
  ])
    .toString()
    .replace(/^\\(un)?restrict .*$/gm, '');
  writeFileSync(`server/test/releases/${version}.sql`, dump);
  writeFileSync(
    `server/test/releases/${version}.json`,
    `${JSON.stringify(facts, null, 2)}\n`,
  );
} finally {
  await product.stop();
  cluster.remove();
}
