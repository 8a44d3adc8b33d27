import { expect, type Page } from '@playwright/test';

import { getCredentials, type Account } from './api';

export const PORTAL_VIEWPORTS = {
  desktop: { width: 1536, height: 960 },
  phone: { width: 360, height: 740 },
};

export async function submitSignInForm(
  page: Page,
  account: Account,
): Promise<void> {
  const { email, password } = getCredentials(account);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function signInToPortal(
  page: Page,
  account: Account,
): Promise<void> {
  await page.goto('/portal/sign-in');
  await submitSignInForm(page, account);
  await expect(page.getByRole('button', { name: /^Account/ })).toBeVisible();
}

export async function openSection(page: Page, name: string): Promise<void> {
  await page
    .getByRole('navigation', { name: 'Property', exact: true })
    .getByRole('link', { name })
    .click();
}

export async function lookUpUnit(
  page: Page,
  unitNumber: string,
): Promise<void> {
  const searchBox = page.getByRole('searchbox', { name: 'Look up a unit' });
  await searchBox.fill(unitNumber);
  await searchBox.press('Enter');
}

/** Signs in and opens the overview of the first seeded property. */
export async function openSeededProperty(
  page: Page,
  account: Account = 'manager',
): Promise<void> {
  await signInToPortal(page, account);
  await page.getByRole('link', { name: 'Alder Creek' }).click();
}
