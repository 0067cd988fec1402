import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,tests}/**/*.test.ts'],
    globalSetup: 'tests/support/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 20 } },
    // Each worker has a pool of 10 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 4,
  },
});
