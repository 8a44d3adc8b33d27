import { createJpeg } from '../../support/photos.ts';
import { SERVICE_DATE, START_TIME } from '../../support/testServer.ts';
import { PREVIOUS_DATE } from './tenant.ts';

/** The client-generated id of a record that a request creates. */
export const NEW_ID = '5b0d6c1e-7a52-4c0b-9f43-2e8a1d6b7c90';

export const JPEG = await createJpeg();

/** `cursor` is not sent, but is listed so that a test can replace it. */
export const PAGE_QUERY = { limit: 20, cursor: undefined };

export const DATE_QUERY = { date: SERVICE_DATE };

export const RANGE_QUERY = { startDate: PREVIOUS_DATE, endDate: SERVICE_DATE };

export const DEVICE_HEADERS = {
  'x-device-time': START_TIME,
  'x-app-version': '1.0.0',
};
