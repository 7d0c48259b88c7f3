import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { createClient, SECRETS } from './client.js';
import { startMailbox } from './mailbox.js';
import { startServerProcess } from './serverProcess.js';

export const freePort = async () => {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
};

export const queryPostgres = async (connectionString, text, values) => {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return client
    .query(text, values)
    .then(result => result.rows)
    .finally(() => client.end());
};

export const createDatabase = async clusterUrl => {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await queryPostgres(clusterUrl, `create database ${name}`);
  return new URL(`/${name}`, clusterUrl).href;
};

/**
 * The built server (`node scripts/build.js`) in its own process, with a new
 * database, a real SMTP server as `mail`, and all of createClient's helpers.
 * The database is embedded unless TEST_POSTGRES_URL names a cluster.
 */
export const startProduct = async ({ env, ...options } = {}) => {
  const mail = await startMailbox();
  const dataDir = mkdtempSync(join(tmpdir(), 'drug-test-ordering-'));
  const cluster = process.env.TEST_POSTGRES_URL;
  const settings = {
    ...SECRETS,
    PORT: await freePort(),
    DATA_DIR: dataDir,
    DATABASE_URL:
      env?.DATABASE_URL ?? (cluster && (await createDatabase(cluster))),
    SMTP_URL: mail.url,
    MAIL_RETRY_SECONDS: '0.2',
    LOG_LEVEL: 'info',
    ...env,
  };
  const runs = [await startServerProcess(settings, options)];
  const { url } = runs[0];

  return {
    ...createClient(url, mail),
    url,
    mail,
    settings,
    process: () => runs.at(-1),
    logs: () => runs.map(run => run.output()).join(''),
    /** Stops the server if it runs, then starts it on the same port and data. */
    restart: async signal => {
      await runs.at(-1).stop(signal);
      runs.push(await startServerProcess(settings, options));
    },
    stop: async () => {
      await runs.at(-1).stop('SIGKILL');
      await mail.stop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
};
