import { expect, type Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { readData } from '../../src/services/apiClient';
import { connectApi } from './api';

const MAX_REGISTRATION_COUNT = 20;

/** Opens the Resident QR row of a seeded property on an admin's phone. */
export async function openResidentQr(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Setup' }).click();
  for (const name of [/^Properties/, /Alder Creek/, /^Resident QR/]) {
    await page.getByRole('button', { name }).click();
  }
}

/** Decodes the QR code in the pixels of `page`, as a resident's camera would. */
export async function scanQrCode(page: Page): Promise<string> {
  await expect(page.getByRole('img', { name: /^QR code/ })).toBeVisible();
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  const qrCode = jsQR(new Uint8ClampedArray(data), width, height);
  if (!qrCode) {
    throw new Error('the screenshot contains no readable QR code');
  }
  return qrCode.data;
}

/** Works in both languages. */
export async function submitRegistration(
  page: Page,
  phoneNumber: string,
): Promise<void> {
  await page.getByRole('textbox', { name: /Unit number|unidad/ }).fill('204');
  await page
    .getByRole('textbox', { name: /Mobile number|celular/ })
    .fill(phoneNumber);
  await page.getByRole('checkbox').check();
  await page.getByRole('button').click();
}

/** Takes the public form through each of its states, at a new property with its own rate limit. */
export async function visitResidentFormStates(
  page: Page,
  language: string,
  onState: (stateName: string) => Promise<void>,
): Promise<void> {
  const api = await connectApi('admin');
  const { id } = await readData(
    api.POST('/properties', {
      body: {
        name: 'Peña Court',
        address: '12 Peña Ct, Dallas, TX',
        timezone: 'America/Chicago',
        lat: 32.78,
        lng: -96.8,
      },
    }),
  );
  const params = { path: { id } };
  const { registrationUrl } = await readData(
    api.GET('/properties/{id}/resident-summary', { params }),
  );
  const formUrl = `${registrationUrl}?lang=${language}`;

  await page.goto(formUrl);
  await onState('form');

  await page.getByRole('button').click();
  await expect(page.getByRole('alert')).toHaveCount(4);
  await onState('form-errors');

  await submitRegistration(page, '602 555 0100');
  await expect(page.getByRole('status')).toBeVisible();
  await onState('form-success');

  for (let count = 1; count < MAX_REGISTRATION_COUNT; count++) {
    // Posted by the browser, because Node may reach localhost from another address.
    await page.evaluate(async url => {
      const fields = { unitNumber: '204', phone: '6025550100', consent: 'on' };
      await fetch(url, { method: 'POST', body: new URLSearchParams(fields) });
    }, formUrl);
  }
  await page.goto(formUrl);
  await submitRegistration(page, '602 555 0101');
  await expect(page.getByRole('alert')).toBeVisible();
  await onState('form-rate-limited');

  await api.POST('/properties/{id}/qr-token', { params });
  await page.goto(formUrl);
  await onState('form-rotated');

  await api.POST('/properties/{id}/archive', { params });
}
