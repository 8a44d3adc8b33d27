import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/deployment/**'],
    globalSetup: 'test/support/globalSetup.ts',
    // The default leaves one core idle. Four workers stay within PostgreSQL's default connection limit.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    // Each test file has its own database and server, so files can share loaded modules.
    isolate: false,
  },
});
