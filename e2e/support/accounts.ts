import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, type Page } from '@playwright/test';

import type { Credentials } from '../../src/types/api';
import { getServerTime } from './api';
import {
  getTestDatabaseUrl,
  ROOT_DIRECTORY,
  SERVER_PORT,
  SERVER_URL,
} from './environment';
import { waitForMail } from './mail';

export function createUniqueEmail(name: string): string {
  return `${name}.${randomUUID().slice(0, 6)}@lakeside.example`;
}

export function extractLink(text: string): string {
  const link = text.match(/http\S+/)?.[0];
  if (!link) {
    throw new Error(`text contains no link: ${text}`);
  }
  return link;
}

/** Runs the `create-company` command and returns the invitation link that it prints. */
export async function runCreateCompany(adminEmail: string): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [
      '--import=tsx',
      '--import=../e2e/support/setSystemTime.mjs',
      'src/commands/createCompany.ts',
      '--name=Lakeside Valet',
      '--timezone=America/Chicago',
      '--admin-name=Jordan Blake',
      `--admin-email=${adminEmail}`,
    ],
    {
      cwd: path.join(ROOT_DIRECTORY, 'server'),
      env: {
        ...process.env,
        SYSTEM_TIME: await getServerTime(),
        DATABASE_URL: getTestDatabaseUrl(),
        PUBLIC_URL: SERVER_URL,
        SIGNING_SECRET: randomUUID(),
        MEDIA_DIRECTORY: tmpdir(),
        SMTP_URL: `smtp://127.0.0.1:${SERVER_PORT + 3}`,
        MAIL_FROM: 'service@lakeside.example',
      },
    },
  );
  return extractLink(stdout);
}

/** Completes the page of an invitation or reset link and returns the chosen password. */
export async function submitNewPassword(
  page: Page,
  link: string,
): Promise<string> {
  const password = randomUUID();
  await page.goto(link);
  await page.getByLabel('New password').fill(password);
  await page.getByLabel('Repeat the password').fill(password);
  await page.getByRole('button').click();
  await expect(page.getByRole('status')).toContainText(/sign in as/i);
  return password;
}

/** Creates an empty company, "Lakeside Valet", and returns the credentials of its admin. */
export async function createCompanyAdmin(page: Page): Promise<Credentials> {
  const email = createUniqueEmail('jordan');
  return {
    email,
    password: await submitNewPassword(page, await runCreateCompany(email)),
  };
}

/** Returns the link in the newest mail to `email` whose subject matches. */
export async function waitForMailLink(
  email: string,
  subject: RegExp,
): Promise<string> {
  return extractLink((await waitForMail(email, subject)).text);
}
