import { createHmac } from 'node:crypto';
import type { MiddlewareHandler } from 'hono';
import { timingSafeEqual } from 'hono/utils/buffer';
import { ApiError } from '../../errors.ts';
import type { AppEnvironment } from '../../http/environment.ts';

const TIMESTAMP_HEADER = 'X-Sms-Timestamp';
const SIGNATURE_HEADER = 'X-Sms-Signature';
const TIMESTAMP_TOLERANCE_SECONDS = 300;

function calculateSignature(
  secret: string,
  timestamp: string,
  body: string,
): string {
  return createHmac('sha256', secret)
    .update(`${timestamp}.${body}`)
    .digest('hex');
}

/** Returns the headers with which a gateway posts `body` at `time`. */
export function signWebhook(
  secret: string,
  body: string,
  time: Date,
): Record<string, string> {
  const timestamp = String(Math.floor(time.getTime() / 1000));
  return {
    'Content-Type': 'application/json',
    [TIMESTAMP_HEADER]: timestamp,
    [SIGNATURE_HEADER]: calculateSignature(secret, timestamp, body),
  };
}

export const verifyWebhookSignature: MiddlewareHandler<AppEnvironment> = async (
  { req: request, var: { dependencies } },
  next,
) => {
  const secret = dependencies.config.smsWebhookSecret;
  if (!secret) {
    throw new ApiError('sms_not_configured', 'SMS_WEBHOOK_SECRET is not set');
  }
  // Checked before the body is read, because `limitBodySize` does not limit multipart.
  if (!request.header('Content-Type')?.startsWith('application/json')) {
    throw new ApiError(
      'unsupported_media_type',
      'Content-Type must be application/json',
    );
  }
  const timestamp = request.header(TIMESTAMP_HEADER) ?? '';
  const expectedSignature = calculateSignature(
    secret,
    timestamp,
    await request.text(),
  );
  if (
    !(await timingSafeEqual(
      expectedSignature,
      request.header(SIGNATURE_HEADER) ?? '',
    ))
  ) {
    throw new ApiError(
      'invalid_signature',
      `${SIGNATURE_HEADER} does not match the timestamp and body`,
    );
  }
  const ageSeconds =
    dependencies.clock.now().getTime() / 1000 - Number(timestamp);
  if (
    Number.isNaN(ageSeconds) ||
    Math.abs(ageSeconds) > TIMESTAMP_TOLERANCE_SECONDS
  ) {
    throw new ApiError(
      'invalid_signature',
      `${TIMESTAMP_HEADER} must be Unix seconds within ${TIMESTAMP_TOLERANCE_SECONDS} s of the server's time`,
    );
  }
  await next();
};
