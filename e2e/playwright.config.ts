import { defineConfig } from '@playwright/test';
import path from 'node:path';

import {
  findChromium,
  getTestDatabaseUrl,
  PREVIEW_PORT,
  PREVIEW_URL,
  ROOT_DIRECTORY,
  SERVER_PORT,
  SERVER_URL,
} from './support/environment';

/** Thursday at 8:42 PM in the seeded company's time zone. The clocks run on from there. */
const START_TIME = '2027-01-08T02:42:00Z';
const VITE_OPTIONS = '--config dev/preview/vite.config.mjs --logLevel error';

const webServerOptions = {
  timeout: 180_000,
  reuseExistingServer: Boolean(process.env.E2E_REUSE_SERVERS),
  env: {
    PORT: String(SERVER_PORT),
    PREVIEW_PORT: String(PREVIEW_PORT),
    DATABASE_URL: getTestDatabaseUrl(),
    MEDIA_DIRECTORY: path.join(ROOT_DIRECTORY, 'test-results/media'),
  },
};

export default defineConfig({
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  // All tests share one database.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: SERVER_URL,
    actionTimeout: 15_000,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // The browser contacts only the servers of these tests.
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--no-pings',
        '--no-proxy-server',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'screenshots', testMatch: '*.ts' },
  ],
  webServer: [
    {
      ...webServerOptions,
      name: 'server',
      cwd: path.join(ROOT_DIRECTORY, 'server'),
      command: `npx tsx dev/main.ts --reset --start-time ${START_TIME}`,
      url: `${SERVER_URL}/health`,
    },
    {
      ...webServerOptions,
      name: 'preview',
      cwd: ROOT_DIRECTORY,
      command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS}`,
      url: PREVIEW_URL,
    },
  ],
});
