import type { Page } from '@playwright/test';

import { readData } from '../../src/services/apiClient';
import type { Credentials, RequestBody } from '../../src/types/api';
import {
  createCompanyAdmin,
  createUniqueEmail,
  submitNewPassword,
  waitForMailLink,
} from './accounts';
import { connectApi } from './api';
import { drawSampleLogo } from './setup';

export const SITE_COORDINATES = { lat: 32.81, lng: -96.75 };
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export interface BrandedCompany {
  admin: Credentials;
  manager: Credentials;
  porter: Credentials;
  propertyId: string;
}

async function addUser(
  page: Page,
  admin: Credentials,
  invitation: RequestBody<'post', '/invitations'>,
): Promise<Credentials> {
  const api = await connectApi(admin);
  await api.POST('/invitations', { body: invitation });
  const { email } = invitation;
  const link = await waitForMailLink(email, /Lakeside Valet/);
  return { email, password: await submitNewPassword(page, link) };
}

async function applyBranding(page: Page, admin: Credentials): Promise<void> {
  const api = await connectApi(admin);
  await api.PUT('/company/branding', {
    body: { primaryColor: '#34D27B', accentColor: '#F9A8D4' },
  });
  const formData = new FormData();
  const logo = new Uint8Array(await drawSampleLogo(page));
  formData.append('file', new File([logo], 'logo.png', { type: 'image/png' }));
  await api.POST('/company/logo', {
    body: { file: 'logo.png' },
    bodySerializer: () => formData,
  });
}

/** Creates a company with a logo, its own colors, a user of each role and a six-unit route on every night. */
export async function createBrandedCompany(
  page: Page,
): Promise<BrandedCompany> {
  const admin = await createCompanyAdmin(page);
  await applyBranding(page, admin);
  const api = await connectApi(admin);
  const { id: propertyId } = await readData(
    api.POST('/properties', {
      body: {
        ...SITE_COORDINATES,
        name: 'Peñasco Villas',
        address: '40 Peñasco Ln, Dallas, TX',
        accessNotes: 'Gate 2580',
      },
    }),
  );
  const manager = await addUser(page, admin, {
    email: createUniqueEmail('renee'),
    displayName: 'Renée Dubois',
    role: 'manager',
    propertyIds: [propertyId],
  });
  const porter = await addUser(page, admin, {
    email: createUniqueEmail('rosa'),
    displayName: 'Rosa Jiménez',
    role: 'porter',
    language: 'es',
  });

  const params = { path: { id: propertyId } };
  const building = await readData(
    api.POST('/properties/{id}/buildings', {
      params,
      body: {
        label: 'A',
        unitNumbers: ['101', '102', '103', '201', '202', '203'],
      },
    }),
  );
  const porterUser = await readData((await connectApi(porter)).GET('/me'));
  await api.POST('/properties/{id}/routes', {
    params,
    body: {
      name: 'Evening route',
      buildingOrder: [building.id],
      serviceDays: WEEKDAYS,
      windowStart: '20:30',
      windowEnd: '23:30',
      defaultPorters: WEEKDAYS.map(weekday => ({
        weekday,
        porterIds: [porterUser.id],
      })),
    },
  });
  return { admin, manager, porter, propertyId };
}
