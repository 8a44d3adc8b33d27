import type { IncomingHttpHeaders } from 'node:http';
import { z } from '@hono/zod-openapi';
import { instantInputSchema } from './schemas.ts';
import { parseInput } from './validation.ts';

const MAX_HEADER_LENGTH = 200;

/** The headers that the app sends with every queued write. */
const deviceHeadersSchema = z.object({
  'x-device-time': instantInputSchema
    .optional()
    .describe('Device clock when the request was sent, in ISO 8601'),
  'x-app-version': z.string().max(MAX_HEADER_LENGTH).optional(),
  'x-device-model': z.string().max(MAX_HEADER_LENGTH).optional(),
});

/** Describes the headers without Hono's validator, which copies every header of the request. */
export const DEVICE_HEADER_PARAMETERS = Object.entries(
  deviceHeadersSchema.shape,
).map(
  ([name, { description }]) =>
    ({ name, description, in: 'header', schema: { type: 'string' } }) as const,
);

export interface DeviceInfo {
  sentAt: Date | null;
  appVersion: string | null;
  deviceModel: string | null;
}

export function readDeviceInfo(
  requestHeaders: IncomingHttpHeaders,
): DeviceInfo {
  const headers = parseInput(deviceHeadersSchema, requestHeaders);
  return {
    sentAt: headers['x-device-time'] ?? null,
    appVersion: headers['x-app-version'] ?? null,
    deviceModel: headers['x-device-model'] ?? null,
  };
}

/** For a write that comes from the portal. */
export const NO_DEVICE_INFO = readDeviceInfo({});

/** Corrects `deviceTime` by the clock skew of this request. The result is never after `receivedAt`. */
export function convertToServerTime(
  deviceTime: Date,
  { sentAt }: DeviceInfo,
  receivedAt: Date,
): Date {
  const ageMs = (sentAt ?? receivedAt).getTime() - deviceTime.getTime();
  return new Date(receivedAt.getTime() - Math.max(ageMs, 0));
}
