import { defineConfig } from 'vitest/config';

// `--mode postgres` runs the server's tests on PostgreSQL, and adds those that need it.
export default defineConfig(({ mode }) => ({
  test: {
    ...(mode === 'postgres'
      ? {
          include: ['server/**/*.test.{js,ts}'],
          globalSetup: 'testing/clusterSetup.js',
        }
      : {
          include: ['{contract,server,scripts}/**/*.test.{js,ts}'],
          exclude: ['**/*.postgres.test.js'],
        }),
    testTimeout: 120_000,
    hookTimeout: 150_000,
    expect: { poll: { timeout: 30_000 } },
  },
}));
