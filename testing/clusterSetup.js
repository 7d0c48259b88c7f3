import { startCluster } from './postgres.js';

/** Vitest's global set-up for the PostgreSQL run. */
export default async () => {
  const cluster = await startCluster();
  process.env.TEST_POSTGRES_URL = cluster.url;
  return cluster.remove;
};
