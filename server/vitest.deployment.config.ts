import { defineConfig } from 'vitest/config';

/** Tests of the production build. They kill processes and may restart PostgreSQL, so they run alone. */
export default defineConfig({
  test: {
    include: ['test/deployment/*.test.ts'],
    globalSetup: 'test/deployment/buildRelease.ts',
    fileParallelism: false,
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 90_000 } },
  },
});
