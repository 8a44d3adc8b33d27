import type { Page } from '@playwright/test';

import { readData } from '../../src/services/apiClient';
import type { Credentials } from '../../src/types/api';
import {
  createUniqueEmail,
  runCreateCompany,
  submitNewPassword,
  waitForMailLink,
} from './accounts';
import { connectApi } from './api';
import {
  lookUpUnit,
  openSection,
  openSeededProperty,
  signInToPortal,
  submitSignInForm,
} from './portal';

type StateInspector = (name: string) => Promise<void>;

/** Drives `page` through some states of the portal and calls `inspectState` in each. */
type StateSequence = (
  page: Page,
  inspectState: StateInspector,
) => Promise<void>;

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

function openFirstIssue(page: Page): Promise<void> {
  return page
    .getByRole('link', { name: /^Violation/ })
    .first()
    .click();
}

/** Takes a new company's admin through the invitation and a password reset. */
async function visitAccountPages(
  page: Page,
  inspectState: StateInspector,
): Promise<Credentials> {
  const email = createUniqueEmail('jordan');
  const invitationLink = await runCreateCompany(email);
  await page.goto(invitationLink);
  await inspectState('invitation');
  await submitNewPassword(page, invitationLink);
  await inspectState('account-ready');
  await page.goto(invitationLink);
  await inspectState('link-expired');

  await page.goto('/portal/forgot-password');
  await page.getByLabel('Email').fill(email);
  await inspectState('forgot-password');
  await clickButton(page, 'Send reset link');
  await inspectState('reset-link-sent');
  const resetLink = await waitForMailLink(email, /password/);
  await page.goto(resetLink);
  await inspectState('reset-password');
  return { email, password: await submitNewPassword(page, resetLink) };
}

/** Every page and state of the portal, for the screenshots and the accessibility test. */
export const PORTAL_STATE_SEQUENCES: Record<string, StateSequence> = {
  async 'sign-in'(page, inspectState) {
    await page.goto('/portal');
    await inspectState('sign-in');
    await submitSignInForm(page, 'porter');
    await inspectState('sign-in-refused');
    await submitSignInForm(page, 'manager');
    await page.goto('/portal/unknown');
    await inspectState('not-found');
  },

  async overview(page, inspectState) {
    await openSeededProperty(page);
    await inspectState('overview');
    await clickButton(page, /^Account/);
    await inspectState('account-menu');
    await page.goto('/portal');
    await page.getByRole('link', { name: 'The Marlowe' }).click();
    await inspectState('overview-scheduled');
    await page.getByRole('link', { name: 'Wednesday, Jan 6' }).click();
    await inspectState('overview-finished');
    await openSection(page, 'Nightly reports');
    await inspectState('reports');
  },

  async issues(page, inspectState) {
    await openSeededProperty(page);
    await openSection(page, 'Issues');
    await page.getByLabel('Select all').check();
    await inspectState('issues');
    await openFirstIssue(page);
    await inspectState('issue');
    await openSection(page, 'Issues');
    await page.getByText('Filters').click();
    await page.getByLabel('Unit', { exact: true }).fill('9999');
    await clickButton(page, 'Apply');
    await inspectState('issues-no-match');
  },

  async 'photo archive'(page, inspectState) {
    await openSeededProperty(page);
    await openSection(page, 'Photo archive');
    await inspectState('photos');
    await clickButton(page, /^Open photo/);
    await inspectState('photo-viewer');
    await page.keyboard.press('Escape');
    await openSection(page, 'Overview');
    await page.getByRole('link', { name: /^Building 4/ }).click();
    await inspectState('photos-building');
    await lookUpUnit(page, '202');
    await page.getByRole('link', { name: 'Building 2' }).click();
    await page
      .getByLabel('Note for the porter')
      .fill('The resident says that one bag is still outside.');
    await clickButton(page, 'Request a return visit');
    await inspectState('unit');
    await clickButton(page, 'Withdraw request');
    await page.getByText('Request withdrawn').waitFor();
    await lookUpUnit(page, '9999');
    await inspectState('lookup-no-match');
  },

  async messages(page, inspectState) {
    await openSeededProperty(page);
    await openSection(page, 'Photo archive');
    await clickButton(page, /^Open photo/);
    await page.getByRole('link', { name: 'Message about this pickup' }).click();
    await inspectState('messages-with-link');
    await page.getByRole('link', { name: 'Remove link' }).click();
    await inspectState('messages');
    await clickButton(page, 'Send');
    await inspectState('messages-invalid');
  },

  async compliance(page, inspectState) {
    await openSeededProperty(page);
    await openSection(page, 'Compliance');
    await inspectState('compliance');
    await page.getByLabel('From').fill('2020-01-01');
    await clickButton(page, 'Apply');
    await inspectState('compliance-invalid');
  },

  async admin(page, inspectState) {
    await signInToPortal(page, 'admin');
    await inspectState('properties');
    await lookUpUnit(page, '204');
    await inspectState('lookup');
    await clickButton(page, /^Property/);
    await inspectState('property-menu');
    await page.getByRole('link', { name: 'Alder Creek', exact: true }).click();
    await openSection(page, 'Issues');
    await openFirstIssue(page);
    await inspectState('issue-admin');
    await openSection(page, 'Nightly reports');
    await inspectState('reports-admin');
  },

  async 'new company'(page, inspectState) {
    const admin = await visitAccountPages(page, inspectState);
    const api = await connectApi(admin);
    await api.PUT('/company/branding', {
      body: { primaryColor: '#3B82F6', accentColor: '#34D27B' },
    });
    await signInToPortal(page, admin);
    await inspectState('empty-properties');
    const property = await readData(
      api.POST('/properties', {
        body: {
          name: 'The Residences at Cañada Ridge Lakeshore Commons, Phase II',
          address: '12000 Cañada Ridge Pkwy',
          lat: 32.7,
          lng: -96.8,
        },
      }),
    );
    await page.goto(`/portal/properties/${property.id}`);
    await inspectState('empty-overview');
    for (const section of [
      'issues',
      'reports',
      'photos',
      'compliance',
      'messages',
    ]) {
      await page.goto(`/portal/properties/${property.id}/${section}`);
      await inspectState(`empty-${section}`);
    }
  },
};
