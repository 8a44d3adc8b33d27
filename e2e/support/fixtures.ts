import { test as base, expect, type BrowserContext } from '@playwright/test';

import type { Account } from './api';
import {
  REGULAR_VIEWPORT,
  startPhone,
  type Phone,
  type PhoneOptions,
} from './phone';

interface Fixtures {
  /** Opens a new phone, signed in if `account` is given. A console error on it fails the test. */
  openPhone(account?: Account, options?: PhoneOptions): Promise<Phone>;
}

function recordErrors(context: BrowserContext, errorMessages: string[]): void {
  context.on('weberror', event => errorMessages.push(String(event.error())));
  context.on('console', message => {
    // Chromium logs every refused request, including those that the app handles.
    const isRequestLog = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isRequestLog) {
      errorMessages.push(message.text());
    }
  });
}

export const test = base.extend<Fixtures>({
  async openPhone({ browser }, provideFixture) {
    const contexts: BrowserContext[] = [];
    const errorMessages: string[] = [];

    await provideFixture(async (account, options) => {
      const context = await browser.newContext({
        viewport: REGULAR_VIEWPORT,
        reducedMotion: 'reduce',
      });
      contexts.push(context);
      recordErrors(context, errorMessages);
      const phone = await startPhone(await context.newPage(), options);
      if (account) {
        await phone.signIn(account);
      }
      return phone;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(errorMessages, 'console errors').toEqual([]);
  },
});
