import { expect } from '@playwright/test';

import { DEV_TOOLS_URL } from './environment';

interface Mail {
  id: number;
  to: string;
  subject: string;
  text: string;
  htmlPath: string;
  attachmentNames: string[];
}

async function findMail(
  email: string,
  subject: RegExp,
): Promise<Mail | undefined> {
  const response = await fetch(`${DEV_TOOLS_URL}/mail.json`);
  const mails: Mail[] = await response.json();
  return mails.find(mail => mail.to === email && subject.test(mail.subject));
}

/** Returns the newest mail to `email` whose subject matches. */
export async function waitForMail(
  email: string,
  subject: RegExp,
): Promise<Mail> {
  await expect.poll(() => findMail(email, subject)).toBeDefined();
  const mail = await findMail(email, subject);
  if (!mail) {
    throw new Error(`no mail to ${email} matches ${subject}`);
  }
  return mail;
}
