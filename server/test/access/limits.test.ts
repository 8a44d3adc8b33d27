import { describe, expect, it } from 'vitest';
import { addServiceDays } from '../../src/domain/serviceDates.ts';
import { buildUploadForm, createJpeg } from '../support/photos.ts';
import { createScenario } from '../support/scenarios.ts';
import type { TestResponse } from '../support/testClient.ts';
import { SERVICE_DATE, startSharedTestServer } from '../support/testServer.ts';

const MEGABYTE = 1024 * 1024;

const server = await startSharedTestServer();
const { admin, property } = await createScenario(server);
const jpeg = await createJpeg();
const previewPath = `/properties/${property.id}/unit-imports/preview`;

function uploadPaddedFile(
  path: string,
  content: Buffer,
  byteCount: number,
): Promise<TestResponse> {
  const file = Buffer.alloc(byteCount, ' ');
  content.copy(file);
  return admin.client.post(path, buildUploadForm(file));
}

function postJsonBody(byteCount: number): Promise<TestResponse> {
  const refreshToken = 'x'.repeat(byteCount - '{"refreshToken":""}'.length);
  return server.client.post('/auth/logout', { refreshToken });
}

function previewUnits(unitCount: number): Promise<TestResponse> {
  const rows = [
    'Unit',
    ...Array.from({ length: unitCount }, (_, index) => index + 1),
  ];
  return admin.client.post(
    previewPath,
    buildUploadForm(Buffer.from(rows.join('\n'))),
  );
}

function getDateRange(path: string, dayCount: number): Promise<TestResponse> {
  return admin.client.get(
    `${path}?startDate=${addServiceDays(SERVICE_DATE, 1 - dayCount)}&endDate=${SERVICE_DATE}`,
  );
}

interface Limit {
  name: string;
  maximum: number;
  expectedText: string;
  sendRequest: (size: number) => Promise<TestResponse>;
}

const LIMITS: Limit[] = [
  {
    name: 'photo size',
    maximum: 10 * MEGABYTE,
    expectedText: '10 MB',
    sendRequest: size => uploadPaddedFile('/media', jpeg, size),
  },
  {
    name: 'logo size',
    maximum: 2 * MEGABYTE,
    expectedText: '2 MB',
    sendRequest: size => uploadPaddedFile('/company/logo', jpeg, size),
  },
  {
    name: 'JSON body size',
    maximum: MEGABYTE,
    expectedText: '1 MB',
    sendRequest: postJsonBody,
  },
  {
    name: 'unit list size',
    maximum: 10 * MEGABYTE,
    expectedText: '10 MB',
    sendRequest: size =>
      uploadPaddedFile(previewPath, Buffer.from('Unit\n101\n'), size),
  },
  {
    name: 'unit list length',
    maximum: 20_000,
    expectedText: '20000 units',
    sendRequest: previewUnits,
  },
  {
    name: 'analytics range',
    maximum: 366,
    expectedText: '366 days',
    sendRequest: size => getDateRange('/analytics', size),
  },
  {
    name: 'schedule range',
    maximum: 366,
    expectedText: '366 days',
    sendRequest: size => getDateRange('/schedule/days', size),
  },
];

describe.each(LIMITS)('$name', ({ maximum, expectedText, sendRequest }) => {
  it('accepts the maximum', async () => {
    const response = await sendRequest(maximum);

    expect(response.status).toBeLessThan(300);
  });

  it('refuses one more and names the limit', async () => {
    const response = await sendRequest(maximum + 1);

    expect(response.body.message).toContain(expectedText);
  });
});

it('refuses a multipart body, which has no JSON size limit, on a JSON route', async () => {
  const response = await server.client.post(
    '/auth/login',
    buildUploadForm(jpeg),
  );

  expect(response.body.code).toBe('unsupported_media_type');
});
