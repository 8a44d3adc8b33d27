import { existsSync } from 'node:fs';
import path from 'node:path';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/nightround';
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** The tests use this port and the next three. */
export const SERVER_PORT = Number(process.env.E2E_PORT ?? 3100);
export const PREVIEW_PORT = SERVER_PORT + 1;
export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const DEV_TOOLS_URL = `http://127.0.0.1:${SERVER_PORT + 2}`;

/** Returns the URL of a database for the browser tests, on the server of `DATABASE_URL`. */
export function getTestDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname += `_e2e_${SERVER_PORT}`;
  return url.href;
}

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    process.env.PATH?.split(path.delimiter)
      .flatMap(directory =>
        CHROMIUM_NAMES.map(name => path.join(directory, name)),
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}
