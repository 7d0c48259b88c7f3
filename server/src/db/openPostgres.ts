import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND } from '../core/time';
import { MIGRATIONS } from './database';
import type { OpenDatabase } from './database';

export const openPostgres = (
  connectionString: string,
  log: Logger,
): OpenDatabase => {
  const connection = {
    connectionString,
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
  };
  const pool = new pg.Pool({
    ...connection,
    max: 10,
    idleTimeoutMillis: 300 * SECOND,
    // A frozen process must not keep its row locks.
    idle_in_transaction_session_timeout: 30 * SECOND,
  });
  // Without listeners, a database restart would crash the process.
  pool.on('error', () => {});
  pool.on('connect', client =>
    client.on('error', err => log.warn({ err }, 'database connection lost')),
  );
  const over = (client: pg.Pool | pg.PoolClient) =>
    drizzle({ client, casing: 'snake_case' });
  const withClient = async <Result>(
    work: (client: pg.PoolClient) => Promise<Result>,
    discard = false,
  ): Promise<Result> => {
    const client = await pool.connect();
    try {
      return await work(client);
    } finally {
      client.release(discard);
    }
  };

  const db = over(pool);
  // Drizzle never releases a connection whose BEGIN fails, so restarts would drain the pool.
  db.transaction = (work, config) =>
    withClient(client => over(client).transaction(work, config));

  return {
    db,
    queueOptions: { ...connection, max: 4 },
    setUp: more =>
      // Discarding the connection is what releases the lock.
      withClient(async client => {
        await client.query("select pg_advisory_lock(hashtext('set-up'))");
        await migrate(over(client), MIGRATIONS);
        await more();
      }, true),
    close: () => pool.end(),
  };
};
