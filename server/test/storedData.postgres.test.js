import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { ok, openLink } from '../../testing/client.js';
import { linkIn } from '../../testing/mailbox.js';
import { postgresTool } from '../../testing/postgres.js';
import {
  createDatabase,
  queryPostgres,
  startProduct,
} from '../../testing/product.js';
import { hashOf, readAccount } from './readAccount.js';

const RELEASES = join(import.meta.dirname, 'releases');
const versions = readdirSync(RELEASES).flatMap(
  name => name.match(/^.*(?=\.sql$)/) ?? [],
);

const serve = async DATABASE_URL => {
  const product = await startProduct({ env: { DATABASE_URL } });
  onTestFinished(product.stop);
  return product;
};

test.each(versions)('the database of release %s opens whole', async version => {
  const facts = JSON.parse(readFileSync(join(RELEASES, `${version}.json`)));
  const url = await createDatabase(process.env.TEST_POSTGRES_URL);
  postgresTool('psql', [
    '-q',
    '-v',
    'ON_ERROR_STOP=1',
    '-f',
    join(RELEASES, `${version}.sql`),
    url,
  ]);
  // Back to the day of the dump, when its links were live. Queued jobs wait until the account has been read.
  await queryPostgres(
    url,
    'insert into sandbox_clock (offset_ms) values ($1)',
    [Date.parse(facts.takenAt) - Date.now()],
  );
  const runJobsAfter = delay =>
    queryPostgres(
      url,
      "update pgboss.job set start_after = now() + $1, keep_until = now() + '1 day' where state = 'created'",
      [delay],
    );
  await runJobsAfter('1 hour');

  const product = await serve(url);
  const user = product.asUser(facts.email, facts.token);
  expect(await readAccount(user)).toMatchObject(facts.account);
  const { sha256 } = facts.account.orders[0].resultPdf;
  expect(hashOf((await openLink(product.url + facts.livePath)).bytes)).toBe(
    sha256,
  );
  for (const path of facts.deadPaths) {
    expect((await openLink(product.url + path)).status).toBe(410);
  }

  await runJobsAfter('0 seconds');
  expect(
    hashOf(
      (await openLink(linkIn(await product.mail.next(facts.queuedFor)))).bytes,
    ),
  ).toBe(sha256);
  expect((await user.order()).status).toBe('passport_ready');
});

test('a backup of a running server restores as docs/operating.md says', async () => {
  const original = await serve(
    await createDatabase(process.env.TEST_POSTGRES_URL),
  );
  const user = await original.signIn();
  const order = await user.orderWithResult();
  const share = await user.share(order);
  await expect
    .poll(async () => (await readAccount(user)).orders[0])
    .toMatchObject({
      shares: [{ delivery: 'sent' }],
      detail: { passport: { emailedAt: expect.any(String) } },
    });
  const backup = postgresTool('pg_dump', [
    '--format=custom',
    original.settings.DATABASE_URL,
  ]);

  const url = await createDatabase(process.env.TEST_POSTGRES_URL);
  postgresTool(
    'pg_restore',
    ['--no-owner', '--exit-on-error', '--dbname', url],
    { input: backup },
  );
  const restored = await serve(url);
  const sameUser = restored.asUser(user.email, user.token);
  const link = share.link.replace(original.url, restored.url);
  expect(await readAccount(sameUser)).toEqual(await readAccount(user));
  expect((await openLink(link)).bytes).toEqual(order.pdf);
  ok(await sameUser.pay(await sameUser.purchase()));

  // The documented step that keeps a restore from undoing a revoke.
  await queryPostgres(
    url,
    'update shares set revoked_at = now() where revoked_at is null and expires_at > now()',
  );
  expect((await openLink(link)).status).toBe(410);
});
