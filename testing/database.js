import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { queryPostgres } from './product.js';

/** Runs `use(query)` on a product's database. The embedded one has a single owner, so its server is stopped meanwhile. */
export const withDatabase = async (product, use) => {
  const { DATABASE_URL, DATA_DIR } = product.settings;
  if (DATABASE_URL) {
    return use((text, values) => queryPostgres(DATABASE_URL, text, values));
  }
  await product.process().stop();
  const embedded = await PGlite.create(join(DATA_DIR, 'database'));
  try {
    return await use(
      async (text, values) => (await embedded.query(text, values)).rows,
    );
  } finally {
    await embedded.close();
    await product.restart();
  }
};

/** Every row of every table, the job queue's included, as text by table name. */
export const dumpDatabase = product =>
  withDatabase(product, async query => {
    const tables = await query(
      "select schemaname || '.' || tablename as name from pg_tables where schemaname in ('public', 'pgboss')",
    );
    const dump = {};
    for (const { name } of tables) {
      dump[name] = (await query(`select t::text as text from ${name} t`))
        .map(row => row.text)
        .join('\n');
    }
    return dump;
  });
